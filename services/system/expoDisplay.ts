import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { Display } from '@/types/services/display';
import { createSerialQueue } from '@/utils/taskQueue';

const MAX_BRIGHTNESS = 1;
const KEEP_AWAKE_TAG = 'till';

type BrightnessControl = Omit<Display, 'setKeepAwake'>;

// Android overrides the level of the app's window. Setting the previous level would keep the
// override, so the window would stop following the system setting.
const ANDROID_BRIGHTNESS_CONTROL: BrightnessControl = {
  maximizeBrightness: () => setBrightnessAsync(MAX_BRIGHTNESS),
  restoreBrightness: () => restoreSystemBrightnessAsync(),
};

// iOS changes the level of the whole screen and has no call that restores it.
function createIosBrightnessControl(): BrightnessControl {
  let previousBrightness: number | null = null;
  return {
    async maximizeBrightness() {
      previousBrightness ??= await getBrightnessAsync();
      await setBrightnessAsync(MAX_BRIGHTNESS);
    },
    async restoreBrightness() {
      if (previousBrightness === null) return;
      await setBrightnessAsync(previousBrightness);
      previousBrightness = null;
    },
  };
}

export function createExpoDisplay(): Display {
  const { maximizeBrightness, restoreBrightness } =
    Platform.OS === 'ios' ? createIosBrightnessControl() : ANDROID_BRIGHTNESS_CONTROL;
  // Without the queue, a fast close and reopen reads MAX_BRIGHTNESS as the previous level.
  const enqueueTask = createSerialQueue();

  function runDisplayTask(task: () => Promise<void>): Promise<void> {
    // Android rejects when the activity is destroyed, which also discards its window settings.
    return enqueueTask(task).catch(() => undefined);
  }

  return {
    maximizeBrightness: () => runDisplayTask(maximizeBrightness),
    restoreBrightness: () => runDisplayTask(restoreBrightness),
    setKeepAwake: (isEnabled) =>
      runDisplayTask(() =>
        isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      ),
  };
}
