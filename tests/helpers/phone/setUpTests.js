import './failOnConsoleOutput.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore/lite';
import { setUpTests } from 'react-native-reanimated';
import { closeApp } from './app.js';
import { resetBackend } from './backend.js';
import { resetPhoneTime } from './clock.js';
import { createFileSystem, deleteFileSystem } from './fileSystem.js';
import { unreleasedImageObjects } from './imageManipulator.js';
import { failRequests, setAirplaneMode, setBackendReachable, waitForPendingRequests } from './network.js';
import { resetNotifications } from './notifications.js';

setUpTests();
// The timeout covers the first call of a function, which starts the emulator's worker.
configure({ asyncUtilTimeout: 30_000 });
// The SDK logs each denied or failed request, which the app handles.
setLogLevel('silent');

beforeEach(async () => {
  // Real responses update the app at any time, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // A request of the previous test could otherwise write to the emulators or the phone after the reset.
  await waitForPendingRequests();
  await resetBackend();
  jest.clearAllMocks();
  setAirplaneMode(false);
  failRequests(null);
  createFileSystem();
  resetNotifications();
  resetPhoneTime();
  unreleasedImageObjects.clear();
  await AsyncStorage.clear();
});

afterEach(async () => {
  setBackendReachable(false);
  await closeApp();
  deleteFileSystem();
});

afterAll(waitForPendingRequests);
