import type { Display } from '@/types/services/display';

const SYSTEM_BRIGHTNESS = 0.4;

interface FakeDisplay extends Display {
  brightness: number;
  isKeptAwake: boolean;
}

export function createFakeDisplay(): FakeDisplay {
  const display: FakeDisplay = {
    brightness: SYSTEM_BRIGHTNESS,
    isKeptAwake: false,
    async maximizeBrightness() {
      display.brightness = 1;
    },
    async restoreBrightness() {
      display.brightness = SYSTEM_BRIGHTNESS;
    },
    async setKeepAwake(isEnabled) {
      display.isKeptAwake = isEnabled;
    },
  };
  return display;
}
