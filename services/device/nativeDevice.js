import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Appearance, BackHandler, Linking } from 'react-native';
import { nativeDatePicker } from './nativeDatePicker.js';
import { nativeFiles } from './nativeFiles.js';
import { nativeHaptics } from './nativeHaptics.js';
import { nativeImages } from './nativeImages.js';
import { nativeNetwork } from './nativeNetwork.js';
import { nativePickers } from './nativePickers.js';
import { nativeReminders } from './nativeReminders.js';

/** Ignores Android's back button until the returned function is called. */
function blockBackButton() {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => subscription.remove();
}

/** Applies appearance ('system', 'light' or 'dark') to native dialogs, pickers and the share sheet. */
function setAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

export const nativeDevice = {
  blockBackButton,
  setAppearance,
  getAuthPersistence: () => getReactNativePersistence(AsyncStorage),
  openSettings: () => Linking.openSettings(),
  datePicker: nativeDatePicker,
  files: nativeFiles,
  haptics: nativeHaptics,
  images: nativeImages,
  network: nativeNetwork,
  pickers: nativePickers,
  reminders: nativeReminders,
  storage: AsyncStorage,
};
