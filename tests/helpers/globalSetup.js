import { readFile } from 'node:fs/promises';
import { getEmulatorPorts } from '../../dev/emulatorAddresses.js';
import { startEmulators } from '../../dev/emulators.js';
import stopEmulators from './globalTeardown.js';
import {
  ADMIN_SDK_VARIABLES,
  areEmulatorsRunning,
  getMediaDirectory,
  getWorkerBasePort,
  RULES_PROJECT_ID,
} from './testEnvironment.js';

async function startMissingEmulators(basePort) {
  if (await areEmulatorsRunning(basePort)) return;
  const emulatorSet = await startEmulators({ basePort, mediaDirectory: getMediaDirectory(basePort) });
  globalThis.testEmulatorSets.push(emulatorSet);
}

/** A reused set may predate an edit of the rules. Compiling them takes a second, so it is done once per run. */
async function uploadRules(basePort) {
  const url = `http://127.0.0.1:${getEmulatorPorts(basePort).firestore}/emulator/v1/projects/${RULES_PROJECT_ID}:securityRules`;
  const rules = { files: [{ content: await readFile('firestore.rules', 'utf8') }] };
  const response = await fetch(url, { method: 'PUT', body: JSON.stringify({ rules }) });
  if (!response.ok) {
    throw new Error(`PUT ${url} returned status ${response.status}: ${await response.text()}`);
  }
}

/** Starts an emulator set for each Jest worker, and reuses that of `npm run test:emulators`. */
export default async function setUpEmulators({ maxWorkers = 1 } = {}) {
  const basePorts = Array.from({ length: maxWorkers }, (_, workerIndex) => getWorkerBasePort(workerIndex));
  globalThis.testEmulatorSets = [];
  const results = await Promise.allSettled(
    basePorts.map(async (basePort) => {
      await startMissingEmulators(basePort);
      await uploadRules(basePort);
    }),
  );

  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    // Jest skips globalTeardown when globalSetup throws.
    await stopEmulators();
    throw failure.reason;
  }
  Object.assign(process.env, ADMIN_SDK_VARIABLES);
}
