import * as Haptics from 'expo-haptics';

export const nativeHaptics = {
  playImpact: () => Haptics.impactAsync(),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
