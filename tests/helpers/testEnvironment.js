import { EMULATOR_PROJECT_ID, getEmulatorPorts } from '../../dev/emulatorAddresses.js';

export const TEST_BASE_PORT = Number(process.env.TEST_EMULATOR_PORT ?? 9500);
export const TEST_PORTS = getEmulatorPorts(TEST_BASE_PORT);
export const TEST_MEDIA_DIRECTORY = `dev/.cache/test-media-${TEST_BASE_PORT}`;

/** The variables that point the Admin SDK at the test emulators. */
export const ADMIN_SDK_VARIABLES = {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${TEST_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${TEST_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
