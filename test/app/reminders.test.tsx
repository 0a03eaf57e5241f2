import { act, screen } from '@testing-library/react-native';

import { changeAppState } from '@/test/support/actions/systemEvents';
import { openTab, pressButton } from '@/test/support/actions/userActions';
import { createTestServices } from '@/test/support/createTestServices';
import { createCoupon } from '@/test/support/data/createCoupon';
import { launchApp, renderApp } from '@/test/support/renderApp';

test('shows the notice while notifications are denied', async () => {
  await renderApp({ coupons: [createCoupon()], permissionStatus: 'denied' });

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
});

test('shows no notice without active coupons', async () => {
  await renderApp({ permissionStatus: 'denied' });

  expect(screen.queryByText('Reminders are off')).toBeNull();
});

test('removes the notice after the user grants the permission in the system settings', async () => {
  await renderApp({ coupons: [createCoupon()], permissionStatus: 'denied' });

  await pressButton('Turn on');
  await changeAppState('active');

  expect(screen.queryByText('Reminders are off')).toBeNull();
});

test('schedules a failed reminder when the user retries', async () => {
  const services = await createTestServices({ coupons: [createCoupon()] });
  jest
    .spyOn(services.notifier, 'scheduleReminder')
    .mockRejectedValueOnce(new Error('Alarm limit reached'));
  await launchApp(services);

  await pressButton('Retry');

  expect(await services.notifier.getPendingReminders()).toHaveLength(3);
});

test('opens the coupon of a pressed reminder', async () => {
  const coupon = createCoupon();
  const { notifier } = await renderApp({ coupons: [coupon] });

  await act(async () => notifier.pressReminder(coupon.id));

  expect(screen.getByRole('button', { name: 'Show at till' })).toBeOnTheScreen();
});

test('opens the coupon of the reminder that launched the app', async () => {
  const coupon = createCoupon();
  const services = await createTestServices({ coupons: [coupon] });
  services.notifier.pressReminder(coupon.id);

  await launchApp(services);

  expect(screen.getByRole('button', { name: 'Show at till' })).toBeOnTheScreen();
});

test('opens the Wallet for a merged reminder', async () => {
  const { notifier } = await renderApp();
  await openTab('Stats');

  await act(async () => notifier.pressReminder(null));

  expect(screen.getByRole('tab', { name: 'Wallet' })).toBeSelected();
});

test('explains a pressed reminder whose coupon was deleted', async () => {
  const { notifier } = await renderApp();

  await act(async () => notifier.pressReminder('deleted-coupon'));

  expect(screen.getByText('This coupon is no longer in your wallet')).toBeOnTheScreen();
});
