// The real module, loaded by PhoneEnvironment.
jest.mock('./backend.js', () => globalThis.nodeBackend);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  '@react-native-community/datetimepicker',
  () => jest.requireActual('./datePicker.js').datePickerMock,
);

jest.mock('@react-native-community/netinfo', () => jest.requireActual('./network.js').netInfoMock);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

jest.mock('expo-camera', () => jest.requireActual('./camera.js').cameraMock);

jest.mock('expo-document-picker', () => jest.requireActual('./pickers.js').documentPickerMock);

jest.mock('expo-file-system', () => jest.requireActual('./fileSystem.js').fileSystemMock);

jest.mock('expo-font', () => ({ isLoaded: () => true }));

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-image', () => ({
  Image: Object.assign((props) => jest.requireActual('react').createElement('ExpoImage', props), {
    clearDiskCache: jest.fn(async () => true),
    clearMemoryCache: jest.fn(async () => true),
  }),
}));

jest.mock('expo-image-manipulator', () => jest.requireActual('./imageManipulator.js').imageManipulatorMock);

jest.mock('expo-image-picker', () => jest.requireActual('./pickers.js').imagePickerMock);

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) }));

jest.mock('expo-notifications', () => jest.requireActual('./notifications.js').notificationsMock);

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock(
  'react-native-keyboard-controller',
  () => jest.requireActual('./keyboard.js').keyboardControllerMock,
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
