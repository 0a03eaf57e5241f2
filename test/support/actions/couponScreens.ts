import { fireEvent, screen } from '@testing-library/react-native';

import { getStoreName } from '@/domain/coupon/couponIdentity';
import { advanceClock } from '@/test/support/actions/systemEvents';
import { pressButton, selectOption } from '@/test/support/actions/userActions';
import { readStoredState } from '@/test/support/readStoredState';
import { renderApp } from '@/test/support/renderApp';

const FILTER_LABELS = { expired: 'Expired', redeemed: 'Redeemed' };

/** Launches the app and opens Coupon detail of `coupons[0]`, which must be its store's first card. */
export async function renderCouponDetail(coupons, options = {}) {
  const services = await renderApp({ coupons, ...options });
  const [coupon] = coupons;
  if (coupon.status !== 'active') await selectOption(FILTER_LABELS[coupon.status]);
  const [card] = screen.getAllByRole('button', { name: new RegExp(`^${getStoreName(coupon)}, `) });
  fireEvent.press(card);
  await advanceClock(0);
  return services;
}

export async function renderTill(coupons) {
  const services = await renderCouponDetail(coupons);
  await pressButton('Show at till');
  return services;
}

export async function readStoredStatuses(storage) {
  const { coupons } = await readStoredState(storage);
  return coupons.map((coupon) => coupon.status);
}

export function queryBarcodeSymbol() {
  return screen.queryByRole('img', { name: 'Code to scan' });
}
