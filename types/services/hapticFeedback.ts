export interface HapticFeedback {
  signalSuccess: () => void;
  signalSelection: () => void;
}
