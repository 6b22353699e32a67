import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { DEFAULT_FUNCTIONS_REGION } from '../domain/common/functionsRegion.js';
import { createServices } from '../services/createServices.js';
import { initializeFirebase } from '../services/initializeFirebase.js';
import { EMULATOR_PROJECT_ID } from './emulatorAddresses.js';

/** Returns the app's services, connected to the emulators at host and ports. */
export function createEmulatorServices({ host, ports, device, reportError, appName, timeouts }) {
  const firebase = initializeFirebase({
    options: { apiKey: 'emulator-api-key', projectId: EMULATOR_PROJECT_ID },
    authPersistence: device.getAuthPersistence(),
    appName,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  const functionsOrigin = `http://${host}:${ports.functions}/${EMULATOR_PROJECT_ID}/${DEFAULT_FUNCTIONS_REGION}`;

  return createServices({ firebase, functionsOrigin, device, reportError, timeouts });
}
