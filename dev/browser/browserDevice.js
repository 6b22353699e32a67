import { browserLocalPersistence } from 'firebase/auth';
import { nativeImages } from '../../services/device/nativeImages.js';
import { nativePickers } from '../../services/device/nativePickers.js';
import { BrowserDatePicker } from './BrowserDatePicker.js';
import { browserFiles } from './browserFiles.js';

const doNothing = () => {};

/** The device adapters for the browser preview. Expo's pickers and image manipulator work there unchanged. */
export const browserDevice = {
  blockBackButton: () => doNothing,
  setAppearance: doNothing,
  getAuthPersistence: () => browserLocalPersistence,
  openSettings: () => window.alert('Allow the camera in this site’s browser settings.'),
  datePicker: { InlinePicker: BrowserDatePicker },
  files: browserFiles,
  haptics: { playImpact: doNothing, playSuccess: doNothing },
  images: nativeImages,
  pickers: nativePickers,
  reminders: {
    requestPermission: doNothing,
    replaceAll: doNothing,
    clearAll: doNothing,
    subscribeToTaps: () => doNothing,
  },
};
