import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { parseConfig } from './config/parseConfig.js';
import { createServices } from './services/createServices.js';
import { nativeDevice } from './services/device/nativeDevice.js';
import { initializeFirebase } from './services/initializeFirebase.js';

const { firebaseOptions, functionsOrigin, functionsRegion } = parseConfig({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  region: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
});
const firebase = initializeFirebase({
  options: firebaseOptions,
  functionsRegion,
  authPersistence: nativeDevice.getAuthPersistence(),
});
const services = createServices({
  firebase,
  functionsOrigin,
  device: nativeDevice,
  reportError: console.error,
});

registerRootComponent(() => <App services={services} />);
