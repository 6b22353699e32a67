import './focusRing.css';
import './hiddenScreens.css';
import './measureLayout.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { nativeImages } from '../../services/device/nativeImages.js';
import { nativeNetwork } from '../../services/device/nativeNetwork.js';
import { nativePickers } from '../../services/device/nativePickers.js';
import { BrowserDatePicker } from './BrowserDatePicker.js';
import { browserFiles } from './browserFiles.js';

const noop = () => {};
const asyncNoop = async () => {};

/** The device adapters for the browser preview. Expo's pickers and image manipulator work there unchanged. */
export const browserDevice = {
  blockBackButton: () => noop,
  setAppearance: noop,
  getAuthPersistence: () => browserLocalPersistence,
  openSettings: () => window.alert('Allow the camera in this site’s browser settings.'),
  datePicker: { InlinePicker: BrowserDatePicker },
  files: browserFiles,
  haptics: { playImpact: noop, playSuccess: noop },
  images: nativeImages,
  network: nativeNetwork,
  pickers: nativePickers,
  reminders: {
    requestPermission: asyncNoop,
    replaceAll: asyncNoop,
    clearAll: asyncNoop,
    subscribeToTaps: () => noop,
  },
  storage: AsyncStorage,
};
