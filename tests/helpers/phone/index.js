export { screen, waitFor, within } from '@testing-library/react-native';
export * from '../builders.js';
export { launchApp, renderApp, restartApp } from './app.js';
export * from './backend.js';
export { pickDate } from './datePicker.js';
export { cancelDirectoryPicker, listCachedFileNames, pickedDirectory } from './fileSystem.js';
export * from './interactions.js';
export { setAirplaneMode, setBackendReachable } from './network.js';
export * from './quoteEditor.js';
