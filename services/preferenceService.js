import AsyncStorage from '@react-native-async-storage/async-storage';

const APPEARANCE_KEY = 'tilecase.appearance';
const ASKED_FOR_REMINDERS_KEY = 'tilecase.askedForReminders';

export const preferenceService = {
  getAppearance: async () => (await AsyncStorage.getItem(APPEARANCE_KEY)) ?? 'system',
  saveAppearance: (appearance) => AsyncStorage.setItem(APPEARANCE_KEY, appearance),
  hasAskedForReminders: async () => (await AsyncStorage.getItem(ASKED_FOR_REMINDERS_KEY)) !== null,
  recordAskedForReminders: () => AsyncStorage.setItem(ASKED_FOR_REMINDERS_KEY, 'true'),
};
