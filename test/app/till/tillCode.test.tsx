import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { Svg } from 'react-native-svg';

import { queryBarcodeSymbol, renderTill } from '@/test/support/actions/couponScreens';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';
import { readStoredState } from '@/test/support/readStoredState';

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () => 'dark',
}));

function getSymbolSize() {
  const { width, height } = queryBarcodeSymbol().findByType(Svg).props;
  return { width, height };
}

function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
}

async function chooseHelpOption(optionName) {
  await pressButton('Till can’t read the code?');
  await pressButton(optionName);
}

test('has dark status bar icons in dark mode until it closes', async () => {
  await renderTill([createCoupon()]);
  expect(getStatusBarStyle()).toBe('dark-content');

  await pressButton('Close');

  expect(getStatusBarStyle()).toBe('light-content');
});

test('the help makes the code narrower', async () => {
  await renderTill([createCoupon()]);
  const initialWidth = getSymbolSize().width;

  await chooseHelpOption('Make the code narrower');

  expect(getSymbolSize().width).toBeLessThan(initialWidth);
});

test('a rotation also applies to the next coupon', async () => {
  await renderTill([createCoupon(), createCoupon()]);
  await chooseHelpOption('Show the code vertically');

  await pressButton('Next coupon');

  const { width, height } = getSymbolSize();
  expect(height).toBeGreaterThan(width);
});

test('the help enlarges the digits', async () => {
  await renderTill([createCoupon({ code: '11112222' })]);

  await chooseHelpOption('Show large digits');

  expect(screen.getByText('1111 2222')).toHaveStyle({ fontSize: 32 });
});

test('the FNC1 switch is stored on the current coupon only', async () => {
  const { storage } = await renderTill([createCoupon(), createCoupon()]);
  await pressButton('Next coupon');

  await chooseHelpOption('Turn FNC1 on');

  const { coupons } = await readStoredState(storage);
  expect(coupons.map((coupon) => coupon.hasLeadingFnc1)).toEqual([false, true]);
});

test('the help offers neither FNC1 nor rotation for a QR code', async () => {
  await renderTill([createCoupon({ format: 'QR' })]);

  await pressButton('Till can’t read the code?');

  expect(screen.getByText(/Hand over the paper coupon/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /FNC1|vertically/ })).toBeNull();
});

test('shows a code that is too long to draw as text and says so', async () => {
  const code = 'K'.repeat(200);

  await renderTill([createCoupon({ code })]);

  expect(screen.getByText(/too long for the screen/)).toBeOnTheScreen();
  expect(screen.getByText(code)).toBeOnTheScreen();
  expect(queryBarcodeSymbol()).toBeNull();
});

test('asks for the paper coupon when there is no code', async () => {
  await renderTill([createCoupon({ code: null, format: 'NONE' })]);

  expect(screen.getByText('Show the paper coupon at the till.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Till can’t read the code?' })).toBeNull();
});

test.each([
  ['Redeemed on 09.01.2027', createRedeemedCoupon()],
  [
    'Was valid until 31.12.2026',
    createCoupon({ status: 'expired', issueDate: '2026-12-01', expiryDate: '2026-12-31' }),
  ],
])('shows the code of an inactive coupon with "%s"', async (expectedText, coupon) => {
  await renderTill([coupon]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(queryBarcodeSymbol()).toBeOnTheScreen();
});
