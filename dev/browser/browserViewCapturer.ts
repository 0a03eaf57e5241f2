import { toPng } from 'html-to-image';

import type { ViewCapturer } from '@/types/services/viewCapturer';

export const browserViewCapturer: ViewCapturer = {
  capturePng: (view, { width, height }) =>
    // In react-native-web, the ref of a View is its DOM element.
    toPng(view as unknown as HTMLElement, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
      skipFonts: true,
    }),
};
