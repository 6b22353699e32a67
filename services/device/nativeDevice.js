import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { nativeDatePicker } from './nativeDatePicker.js';
import { nativeFiles } from './nativeFiles.js';
import { nativeHaptics } from './nativeHaptics.js';

export const nativeDevice = {
  getAuthPersistence: () => getReactNativePersistence(AsyncStorage),
  datePicker: nativeDatePicker,
  files: nativeFiles,
  haptics: nativeHaptics,
};
