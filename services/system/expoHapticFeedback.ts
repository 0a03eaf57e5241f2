import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback } from '@/types/services/hapticFeedback';

export const expoHapticFeedback: HapticFeedback = {
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalSelection: () => void selectionAsync(),
};
