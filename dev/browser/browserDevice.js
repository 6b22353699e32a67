import { browserLocalPersistence } from 'firebase/auth';
import { BrowserDatePicker } from './BrowserDatePicker.js';
import { browserFiles } from './browserFiles.js';

/** Stand-ins for the native adapters that do not work in the browser preview. */
export const browserDevice = {
  getAuthPersistence: () => browserLocalPersistence,
  datePicker: { InlinePicker: BrowserDatePicker },
  files: browserFiles,
  haptics: { playSuccess() {} },
};
