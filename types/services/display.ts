export interface Display {
  maximizeBrightness: () => Promise<void>;
  restoreBrightness: () => Promise<void>;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
}
