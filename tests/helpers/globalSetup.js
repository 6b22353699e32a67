import { startEmulators } from '../../dev/emulators.js';
import stopEmulators from './globalTeardown.js';
import {
  ADMIN_SDK_VARIABLES,
  areEmulatorsRunning,
  getMediaDirectory,
  getWorkerBasePort,
} from './testEnvironment.js';

async function startMissingEmulators(basePort) {
  if (await areEmulatorsRunning(basePort)) return null;
  return startEmulators({ basePort, mediaDirectory: getMediaDirectory(basePort) });
}

/** Starts an emulator set for each Jest worker, and reuses that of `npm run test:emulators`. */
export default async function setUpEmulators({ maxWorkers = 1 } = {}) {
  const basePorts = Array.from({ length: maxWorkers }, (_, workerIndex) => getWorkerBasePort(workerIndex));
  const results = await Promise.allSettled(basePorts.map(startMissingEmulators));
  globalThis.testEmulatorSets = results.flatMap(({ value }) => value ?? []);

  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    // Jest skips globalTeardown when globalSetup throws.
    await stopEmulators();
    throw failure.reason;
  }
  Object.assign(process.env, ADMIN_SDK_VARIABLES);
}
