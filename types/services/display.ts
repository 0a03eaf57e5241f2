/** Calls take effect in call order, can be repeated, and never reject. */
export interface Display {
  maximizeBrightness: () => Promise<void>;
  /** Returns to the level from before `maximizeBrightness`. */
  restoreBrightness: () => Promise<void>;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
}
