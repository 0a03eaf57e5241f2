import { resetState, resumeApp } from '@/store/actions';
import {
  addCoupon,
  commitDelete,
  editCoupon,
  redeemCoupon,
  requestDelete,
  undoRedemption,
} from '@/store/coupons/couponActions';
import { createAppStore } from '@/store/createAppStore';
import { loadStoredState } from '@/store/persistence/loadStoredState';
import { updateSettings } from '@/store/settingsSlice';
import { createTestServices } from '@/test/support/createTestServices';
import { createCoupon } from '@/test/support/data/createCoupon';
import { readStoredState } from '@/test/support/readStoredState';

const coupon = createCoupon({ expiryDate: '2027-01-16' });

async function dispatchAndSettle(store, ...actions) {
  actions.forEach((action) => store.dispatch(action));
  await jest.advanceTimersByTimeAsync(0);
}

async function launchStore(services) {
  const store = createAppStore(services);
  await dispatchAndSettle(store, loadStoredState());
  return store;
}

async function createLaunchedStore(options = { coupons: [coupon] }) {
  const services = await createTestServices(options);
  return { services, notifier: services.notifier, store: await launchStore(services) };
}

test.each([
  ['a redemption', redeemCoupon(coupon.id)],
  ['a committed delete', commitDelete(coupon.id)],
  ['a reset', resetState()],
])('cancels the reminders after %s', async (_description, action) => {
  const { store, notifier } = await createLaunchedStore();

  await dispatchAndSettle(store, action);

  expect(await notifier.getPendingReminders()).toEqual([]);
});

test.each([
  ['a delete that is still pending', [requestDelete(coupon.id)]],
  ['a redemption that is undone at once', [redeemCoupon(coupon.id), undoRedemption(coupon.id)]],
])('keeps the reminders after %s', async (_description, actions) => {
  const { store, notifier } = await createLaunchedStore();

  await dispatchAndSettle(store, ...actions);

  expect(await notifier.getPendingReminders()).toHaveLength(3);
});

test.each([
  [
    'reminder time',
    updateSettings({ reminderHour: 20 }),
    { triggerTime: new Date(2027, 0, 9, 20) },
  ],
  ['language', updateSettings({ language: 'pl' }), { body: 'Wykorzystaj go do 16.01.2027.' }],
  [
    'amount',
    editCoupon(coupon.id, { amountGrosze: 900 }),
    { title: expect.stringContaining('9.00') },
  ],
])('reschedules after a change of the %s', async (_description, action, expectedReminder) => {
  const { store, notifier } = await createLaunchedStore();

  await dispatchAndSettle(store, action);

  expect(await notifier.getPendingReminders()).toMatchObject([expectedReminder, {}, {}]);
});

test('records the notification ids on the coupon without changing updatedAt', async () => {
  const { store, notifier } = await createLaunchedStore();
  const notificationIds = (await notifier.getPendingReminders()).map(({ id }) => id);

  expect(store.getState().coupons).toEqual([{ ...coupon, notificationIds }]);
});

test('schedules every reminder again at launch', async () => {
  const { services, notifier } = await createLaunchedStore();
  jest.spyOn(notifier, 'scheduleReminder');

  await launchStore(services);

  expect(notifier.scheduleReminder).toHaveBeenCalledTimes(3);
});

test.each([
  ['unchanged', 'notRequired', 0],
  ['changed', 'enabled', 3],
])(
  'on resume with an %s exact-alarm status (%s), schedules %i reminders',
  async (_description, exactAlarmStatus, expectedCount) => {
    const { store, notifier } = await createLaunchedStore();
    jest.spyOn(notifier, 'scheduleReminder');

    notifier.exactAlarmStatus = exactAlarmStatus;
    await dispatchAndSettle(store, resumeApp());

    expect(notifier.scheduleReminder).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ['keeps', 'on its day', new Date(2027, 0, 9, 18, 20), 3],
  ['cancels', 'on the next day', new Date(2027, 0, 10, 8), 2],
])('%s an overdue alarm at a launch %s', async (_verb, _description, launchTime, expectedCount) => {
  const { services, notifier } = await createLaunchedStore();

  jest.setSystemTime(launchTime);
  await launchStore(services);

  expect(await notifier.getPendingReminders()).toHaveLength(expectedCount);
});

test('cancels the overdue alarm of a redeemed coupon', async () => {
  const { store, notifier } = await createLaunchedStore();

  jest.setSystemTime(new Date(2027, 0, 9, 18, 20));
  await dispatchAndSettle(store, redeemCoupon(coupon.id));

  expect(await notifier.getPendingReminders()).toEqual([]);
});

test('keeps the reminders while the stored state is unreadable', async () => {
  const { services, notifier } = await createLaunchedStore();
  services.storage.valuesByKey.set('state/1/chunk/0', '[{');

  await dispatchAndSettle(await launchStore(services), resumeApp());

  expect(await notifier.getPendingReminders()).toHaveLength(3);
});

test('does not ask for the permission at launch', async () => {
  const { notifier } = await createLaunchedStore({ permissionStatus: 'undetermined' });

  expect(notifier.permission.promptCount).toBe(0);
});

test('schedules the first saved coupon after the user grants the permission', async () => {
  const { store, notifier } = await createLaunchedStore({ permissionStatus: 'undetermined' });

  await dispatchAndSettle(store, addCoupon(coupon.id, coupon));

  expect(await notifier.getPendingReminders()).toHaveLength(3);
});

test('saves a coupon whose reminders cannot be scheduled', async () => {
  const { store, services, notifier } = await createLaunchedStore({});
  jest.spyOn(notifier, 'scheduleReminder').mockRejectedValue(new Error('Alarm limit reached'));

  await dispatchAndSettle(store, addCoupon(coupon.id, coupon));

  expect((await readStoredState(services.storage)).coupons).toHaveLength(1);
});
