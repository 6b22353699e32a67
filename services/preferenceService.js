import AsyncStorage from '@react-native-async-storage/async-storage';

const APPEARANCE_KEY = 'tilecase.appearance';

export const preferenceService = {
  loadAppearance: async () => (await AsyncStorage.getItem(APPEARANCE_KEY)) ?? 'system',
  saveAppearance: (appearance) => AsyncStorage.setItem(APPEARANCE_KEY, appearance),
};
