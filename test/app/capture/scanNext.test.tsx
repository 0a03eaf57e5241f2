import { screen } from '@testing-library/react-native';

import { queryHeading, scanSample } from '@/test/support/actions/captureActions';
import { advanceClock } from '@/test/support/actions/systemEvents';
import { pressButton } from '@/test/support/actions/userActions';
import { renderApp } from '@/test/support/renderApp';

beforeEach(async () => {
  await renderApp();
  await scanSample('Lidl');
  await pressButton('Save and scan next');
});

test('ignores the saved voucher while it stays in view', async () => {
  await pressButton('Lidl');

  expect(queryHeading('You already have this coupon')).toBeNull();
});

test('reports the saved voucher as a duplicate when it returns into view', async () => {
  await advanceClock(2000);

  await pressButton('Lidl');

  expect(queryHeading('You already have this coupon')).toBeOnTheScreen();
});

test('removes the toast of the saved voucher from the next form', async () => {
  expect(screen.getByText(/^Added Lidl coupon/)).toBeOnTheScreen();

  await pressButton('Biedronka');

  expect(screen.queryByText(/^Added Lidl coupon/)).toBeNull();
});
