import * as Haptics from 'expo-haptics';

import type { HapticsAdapter } from '../types';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export const haptics: HapticsAdapter = {
  playSelection: () => void Haptics.selectionAsync(),
  playImpact: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  playNotification: (type) => void Haptics.notificationAsync(NOTIFICATION_TYPES[type]),
};
