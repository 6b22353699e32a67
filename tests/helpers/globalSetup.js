import { startEmulators } from '../../dev/emulators.js';
import { ADMIN_SDK_VARIABLES, TEST_BASE_PORT, TEST_MEDIA_DIRECTORY, TEST_PORTS } from './testEnvironment.js';

function areEmulatorsRunning() {
  return fetch(`http://127.0.0.1:${TEST_PORTS.hub}/emulators`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Reuses the emulators of `npm run test:emulators` when they are running. */
export default async function setUpEmulators() {
  Object.assign(process.env, ADMIN_SDK_VARIABLES);
  if (await areEmulatorsRunning()) return;
  globalThis.testEmulators = await startEmulators({
    basePort: TEST_BASE_PORT,
    mediaDirectory: TEST_MEDIA_DIRECTORY,
  });
}
