import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { viewShotCapturer } from '@/services/files/viewShotCapturer';

jest.mock('react-native', () => ({ Platform: {}, PixelRatio: { get: jest.fn() } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = { nativeTag: 7 };
const PIXEL_SIZE = { width: 1080, height: 1350 };

test.each([
  ['ios', 2, { width: 540, height: 675 }],
  ['ios', 3, { width: 360, height: 450 }],
  ['android', 2.625, PIXEL_SIZE],
])('on %s at a pixel ratio of %d, requests %j', async (platformName, pixelRatio, expectedSize) => {
  Platform.OS = platformName;
  PixelRatio.get.mockReturnValue(pixelRatio);
  captureRef.mockResolvedValue('file:///cache/card.png');

  await viewShotCapturer.capturePng(VIEW, PIXEL_SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(VIEW, {
    format: 'png',
    result: 'tmpfile',
    ...expectedSize,
  });
});

test.each(['/cache/card.png', 'file:///cache/card.png'])(
  'returns a file URI for %s',
  async (nativeResult) => {
    captureRef.mockResolvedValue(nativeResult);

    expect(await viewShotCapturer.capturePng(VIEW, PIXEL_SIZE)).toBe('file:///cache/card.png');
  },
);
