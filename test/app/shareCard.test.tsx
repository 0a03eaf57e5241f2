import { screen, within } from '@testing-library/react-native';

import { ShareCardContent } from '@/components/shareCard/ShareCardContent';
import { queryBarcodeSymbol, renderCouponDetail } from '@/test/support/actions/couponScreens';
import { pressButton } from '@/test/support/actions/userActions';
import { createCoupon, createRedeemedCoupon } from '@/test/support/data/createCoupon';

async function renderShareCard(coupon = createCoupon()) {
  const services = await renderCouponDetail([coupon]);
  await pressButton('Share card');
  return services;
}

function getCardQueries() {
  return within(screen.UNSAFE_getByType(ShareCardContent));
}

test('the card shows the store, amount, expiry date and barcode', async () => {
  await renderShareCard();

  for (const expectedText of ['Lidl', '3.50 zł', 'Valid until 08.02.2027']) {
    expect(getCardQueries().getByText(expectedText)).toBeOnTheScreen();
  }
  expect(queryBarcodeSymbol()).toBeOnTheScreen();
});

test('no text on the card follows the system font scale', async () => {
  await renderShareCard();

  const texts = getCardQueries().getAllByText(/./, { includeHiddenElements: true });

  expect(new Set(texts.map((text) => text.props.allowFontScaling))).toEqual(new Set([false]));
});

test.each([
  ['Take the paper coupon to the till.', createCoupon({ code: null, format: 'NONE' })],
  [/too long to show/, createCoupon({ code: 'K'.repeat(200) })],
  ['Redeemed on 09.01.2027', createRedeemedCoupon()],
])('the card tells the recipient %s', async (expectedText, coupon) => {
  await renderShareCard(coupon);

  expect(getCardQueries().getByText(expectedText)).toBeOnTheScreen();
});

test('Send shares a PNG captured at 1080×1350', async () => {
  const { fileExchange, viewCapturer } = await renderShareCard();

  await pressButton('Send');

  expect(viewCapturer.capturePng.mock.lastCall[1]).toEqual({ width: 1080, height: 1350 });
  expect(fileExchange.sharedFiles).toEqual([
    {
      sourceUri: 'file:///cache/capture.png',
      fileName: 'kapsel-coupon-2027-02-08.png',
      mimeType: 'image/png',
    },
  ]);
});

test('ignores Send while a capture is in progress', async () => {
  const { viewCapturer } = await renderShareCard();
  viewCapturer.capturePng.mockReturnValue(new Promise(() => undefined));

  await pressButton('Send');
  await pressButton('Send');

  expect(viewCapturer.capturePng).toHaveBeenCalledTimes(1);
});

test('reports a failed capture and allows a retry', async () => {
  const { fileExchange, viewCapturer } = await renderShareCard();
  viewCapturer.capturePng.mockRejectedValueOnce(new Error('No space left on device'));
  await pressButton('Send');
  expect(screen.getByText(/Couldn’t share the card/)).toBeOnTheScreen();

  await pressButton('Send');

  expect(fileExchange.sharedFiles).toHaveLength(1);
});
