import * as Haptics from 'expo-haptics';

export const nativeHaptics = {
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
