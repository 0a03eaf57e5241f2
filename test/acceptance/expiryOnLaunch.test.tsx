import { screen } from '@testing-library/react-native';

import { openTab, selectOption } from '@/test/support/actions/userActions';
import { createCoupon } from '@/test/support/data/createCoupon';
import { renderApp } from '@/test/support/renderApp';

const COUPON = createCoupon({
  status: 'active',
  issueDate: '2026-12-09',
  expiryDate: '2027-01-08',
});

function queryCard() {
  return screen.queryByRole('button', { name: /^Lidl, 3.50/ });
}

test('check 8: a coupon that expired yesterday is listed under Expired after launch', async () => {
  await renderApp({ coupons: [COUPON] });
  expect(queryCard()).toBeNull();

  await selectOption('Expired');

  expect(queryCard()).toBeOnTheScreen();
});

test('check 8: a coupon that expired yesterday is counted in "lost to expiry"', async () => {
  await renderApp({ coupons: [COUPON] });

  await openTab('Stats');

  expect(screen.getByLabelText('3.50 zł lost to expiry')).toHaveTextContent(/3\.50 zł/);
});
