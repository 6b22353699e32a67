import { EMULATOR_PROJECT_ID, getEmulatorPorts } from '../../dev/emulatorAddresses.js';

const FIRST_BASE_PORT = Number(process.env.TEST_EMULATOR_PORT ?? 9500);
const PORTS_PER_WORKER = 10;

// A project of its own, so that the rules tests' writes trigger no function.
export const RULES_PROJECT_ID = 'demo-tilecase-rules';

export function getWorkerBasePort(workerIndex) {
  return FIRST_BASE_PORT + workerIndex * PORTS_PER_WORKER;
}

export function getMediaDirectory(basePort) {
  return `dev/.cache/test-media-${basePort}`;
}

export function areEmulatorsRunning(basePort) {
  // The hub can close a kept-alive socket while Jest's start-up blocks the event loop, failing the next call.
  const headers = { Connection: 'close' };
  return fetch(`http://127.0.0.1:${getEmulatorPorts(basePort).hub}/emulators`, { headers }).then(
    (response) => response.ok,
    () => false,
  );
}

// JEST_WORKER_ID starts at 1, and is unset outside a test.
export const TEST_BASE_PORT = getWorkerBasePort(Number(process.env.JEST_WORKER_ID ?? 1) - 1);
export const TEST_PORTS = getEmulatorPorts(TEST_BASE_PORT);
export const TEST_MEDIA_DIRECTORY = getMediaDirectory(TEST_BASE_PORT);

/** The variables that point the Admin SDK at the test emulators. */
export const ADMIN_SDK_VARIABLES = {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${TEST_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${TEST_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
