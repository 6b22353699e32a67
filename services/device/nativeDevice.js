import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Linking } from 'react-native';
import { nativeDatePicker } from './nativeDatePicker.js';
import { nativeFiles } from './nativeFiles.js';
import { nativeHaptics } from './nativeHaptics.js';
import { nativeImages } from './nativeImages.js';
import { nativePickers } from './nativePickers.js';
import { nativeReminders } from './nativeReminders.js';

export const nativeDevice = {
  getAuthPersistence: () => getReactNativePersistence(AsyncStorage),
  openSettings: () => Linking.openSettings(),
  datePicker: nativeDatePicker,
  files: nativeFiles,
  haptics: nativeHaptics,
  images: nativeImages,
  pickers: nativePickers,
  reminders: nativeReminders,
};
