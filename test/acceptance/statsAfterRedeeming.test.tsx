import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, selectOption } from '@/test/support/actions/userActions';
import { renderApp } from '@/test/support/renderApp';

async function addAndRedeemCoupon(amountText) {
  await pressButton('Add coupon');
  await pressButton('Manual');
  await selectOption('Lidl');
  await enterText('Amount', amountText);
  await pressButton('Save');
  await pressButton(/^Lidl,/);
  await pressButton('Mark redeemed');
  await pressButton('Back');
}

test('check 7: Stats shows the savings and the first badge after two redemptions', async () => {
  await renderApp();

  await addAndRedeemCoupon('5.00');
  await addAndRedeemCoupon('2.50');
  await openTab('Stats');

  expect(screen.getByLabelText(/^Recovered/)).toHaveTextContent(/7\.50 zł/);
  expect(screen.getByLabelText('15 bottles')).toBeOnTheScreen();
  expect(screen.getByLabelText('1.2 kg CO₂ saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('First coupon, Unlocked on 9 Jan 2027')).toBeOnTheScreen();
});
