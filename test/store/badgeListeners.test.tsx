import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { applyBackup, resetState } from '@/store/actions';
import {
  commitDelete,
  editCoupon,
  redeemCoupon,
  requestDelete,
  undoRedemption,
} from '@/store/coupons/couponActions';
import { createAppStore } from '@/store/createAppStore';
import { loadStoredState } from '@/store/persistence/loadStoredState';
import { createTestServices } from '@/test/support/createTestServices';
import { createCoupon } from '@/test/support/data/createCoupon';
import {
  createExpiredCoupon,
  createRedemption,
  createRedemptions,
} from '@/test/support/data/historyCoupons';
import { TEST_NOW } from '@/test/support/testClock';

async function getStateAfterActions(coupons, actions = []) {
  const store = createAppStore(await createTestServices({ coupons }));
  await store.dispatch(loadStoredState());
  actions.forEach((action) => store.dispatch(action));
  return store.getState();
}

const FIRST_COUPON = createRedemption('2026-10-05');
const SECOND_COUPON = createRedemption('2026-12-05');
const FIRST_BADGE = {
  id: 'firstCoupon',
  unlockedAt: FIRST_COUPON.redeemedAt,
  unlockingCouponId: FIRST_COUPON.id,
};

test('a load unlocks earned badges at their historical time, with no celebration', async () => {
  const state = await getStateAfterActions([FIRST_COUPON]);

  expect(state).toMatchObject({ badges: [FIRST_BADGE], celebrations: [] });
});

test('an import unlocks earned badges at their historical time, with no celebration', async () => {
  const backup = { coupons: [FIRST_COUPON], settings: DEFAULT_SETTINGS, badges: [] };

  const state = await getStateAfterActions([], [applyBackup(backup)]);

  expect(state).toMatchObject({ badges: [FIRST_BADGE], celebrations: [] });
});

test('a coupon that expires in the launch sweep keeps noLossMonth locked', async () => {
  const staleCoupon = createCoupon({ issueDate: '2026-11-20', expiryDate: '2026-12-20' });

  const { badges } = await getStateAfterActions([
    ...createRedemptions(3, '2026-12-05'),
    staleCoupon,
  ]);

  expect(badges.map((badge) => badge.id)).toEqual(['firstCoupon']);
});

test('a backdated redemption is recorded as the one that unlocked the badge', async () => {
  const expiredCoupon = createExpiredCoupon('2026-06-01');
  const coupons = [expiredCoupon, ...createRedemptions(9, '2026-12-05')];

  const { badges } = await getStateAfterActions(coupons, [redeemCoupon(expiredCoupon.id)]);

  expect(badges).toContainEqual({
    id: 'tenCoupons',
    unlockedAt: TEST_NOW.toISOString(),
    unlockingCouponId: expiredCoupon.id,
  });
});

test('moving the last expiry date out of the month earns noLossMonth', async () => {
  const activeCoupon = createCoupon({ expiryDate: '2027-01-20' });
  const coupons = [...createRedemptions(3, '2027-01-05'), activeCoupon];

  const { celebrations } = await getStateAfterActions(coupons, [
    editCoupon(activeCoupon.id, { expiryDate: '2027-02-20' }),
  ]);

  expect(celebrations.map((badge) => badge.id)).toEqual(['noLossMonth']);
});

test('a pending delete unlocks nothing', async () => {
  const expiredCoupon = createExpiredCoupon('2027-01-02');
  const coupons = [...createRedemptions(3, '2027-01-05'), expiredCoupon];

  const { badges } = await getStateAfterActions(coupons, [requestDelete(expiredCoupon.id)]);

  expect(badges.map((badge) => badge.id)).toEqual(['firstCoupon']);
});

test('a badge stays unlocked after its coupon is deleted', async () => {
  const { badges } = await getStateAfterActions([FIRST_COUPON], [commitDelete(FIRST_COUPON.id)]);

  expect(badges).toEqual([FIRST_BADGE]);
});

test('a badge stays unlocked after another redemption is undone', async () => {
  const { badges } = await getStateAfterActions(
    [FIRST_COUPON, SECOND_COUPON],
    [commitDelete(FIRST_COUPON.id), undoRedemption(SECOND_COUPON.id)],
  );

  expect(badges).toEqual([FIRST_BADGE]);
});

test('undoing the unlocking redemption removes the badge and its celebration', async () => {
  const coupon = createCoupon();

  const state = await getStateAfterActions(
    [coupon],
    [redeemCoupon(coupon.id), undoRedemption(coupon.id)],
  );

  expect(state).toMatchObject({ badges: [], celebrations: [] });
});

test('after that undo, a badge that other redemptions earn is dated by them', async () => {
  const { badges } = await getStateAfterActions(
    [FIRST_COUPON, SECOND_COUPON],
    [undoRedemption(FIRST_COUPON.id)],
  );

  expect(badges).toMatchObject([{ id: 'firstCoupon', unlockedAt: SECOND_COUPON.redeemedAt }]);
});

test('a reset removes badges and celebrations', async () => {
  const coupon = createCoupon();

  const state = await getStateAfterActions([coupon], [redeemCoupon(coupon.id), resetState()]);

  expect(state).toMatchObject({ badges: [], celebrations: [] });
});
