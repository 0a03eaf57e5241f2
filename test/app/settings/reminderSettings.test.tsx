import { screen } from '@testing-library/react-native';

import { renderSettings } from '@/test/support/actions/settingsActions';
import { changeAppState } from '@/test/support/actions/systemEvents';
import { confirmDateTime, pressButton } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';

test('moves the reminders to the chosen minute', async () => {
  const { notifier } = await renderSettings({ coupons: [createCoupon()] });

  await pressButton('Time');
  await confirmDateTime(new Date(2027, 0, 9, 7, 35));

  const reminders = await notifier.getPendingReminders();
  expect(reminders.map((reminder) => reminder.triggerTime)).toEqual([
    new Date(2027, 1, 1, 7, 35),
    new Date(2027, 1, 6, 7, 35),
    new Date(2027, 1, 7, 7, 35),
  ]);
});

test('shows 02:30 on the day that daylight saving skips it', async () => {
  jest.setSystemTime(new Date(2027, 2, 28, 12));

  await renderSettings({ settings: { reminderHour: 2, reminderMinute: 30 } });

  expect(screen.getByRole('button', { name: 'Time' })).toHaveAccessibilityValue({ text: '02:30' });
});

test('shows granted notifications without a fix button', async () => {
  await renderSettings();

  expect(screen.getByText('On')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Turn on notifications' })).toBeNull();
});

test('shows the system prompt while the permission is undetermined', async () => {
  const { notifier } = await renderSettings({ permissionStatus: 'undetermined' });

  await pressButton('Turn on notifications');

  expect(notifier.permission.promptCount).toBe(1);
  expect(screen.getByText('On')).toBeOnTheScreen();
});

test.each(['Turn on notifications', 'Allow exact alarms'])(
  'removes "%s" after the user returns from granting it in the system settings',
  async (buttonName) => {
    await renderSettings({ permissionStatus: 'denied' });

    await pressButton(buttonName);
    await changeAppState('active');

    expect(screen.queryByRole('button', { name: buttonName })).toBeNull();
  },
);

test('omits exact alarms where the system does not require them', async () => {
  await renderSettings();

  expect(screen.queryByText('Exact alarms')).toBeNull();
});

test('reports system settings that cannot be opened', async () => {
  const { notifier } = await renderSettings({ permissionStatus: 'denied' });
  jest.spyOn(notifier, 'openExactAlarmSettings').mockRejectedValue(new Error('No activity'));

  await pressButton('Allow exact alarms');

  expect(screen.getByText(/^Couldn’t open the phone’s settings/)).toBeOnTheScreen();
});
