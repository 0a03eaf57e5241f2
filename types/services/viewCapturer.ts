import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapturer {
  /** Returns the URI of a temporary PNG of exactly `size` pixels on every pixel ratio. */
  capturePng: (view: View, size: PixelSize) => Promise<string>;
}
