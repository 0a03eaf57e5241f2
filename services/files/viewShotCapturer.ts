import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapturer } from '@/types/services/viewCapturer';

export const viewShotCapturer: ViewCapturer = {
  async capturePng(view, { width, height }) {
    // captureRef takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const pathOrUri = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    // iOS returns a path without a scheme.
    return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
  },
};
