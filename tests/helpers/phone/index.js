export { screen, waitFor, within } from '@testing-library/react-native';
export * from '../builders.js';
export * from './admin.js';
export { closeApp, launchApp, renderApp, restartApp } from './app.js';
export * from './backend.js';
export { configureCamera } from './camera.js';
export { setPhoneTime } from './clock.js';
export * from './crm.js';
export * from './dashboard.js';
export { pickDate } from './datePicker.js';
export * from './decks.js';
export { dragRow } from './dragGesture.js';
export * from '../faultProxy.js';
export { cancelDirectoryPicker, listCachedFileNames, pickedDirectory } from './fileSystem.js';
export { unreleasedImageObjects } from './imageManipulator.js';
export * from './interactions.js';
export {
  failRequests,
  listQueryLimits,
  listUploadPaths,
  OFFLINE_TITLE,
  setAirplaneMode,
  setBackendReachable,
} from './network.js';
export * from './notifications.js';
export * from './pickers.js';
export * from './quoteEditor.js';
