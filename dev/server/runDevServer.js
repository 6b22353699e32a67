import { mkdir } from 'node:fs/promises';
import pTimeout from 'p-timeout';
import { DEV_BASE_PORT, getEmulatorPorts } from '../emulatorAddresses.js';
import { LOOPBACK_HOST, startEmulators } from '../emulators.js';
import { connectEmulatorBackend } from '../seed/emulatorBackend.js';
import { DATA_SETS, seedDeferredIfIncomplete, seedOrMigrate } from './dataSets.js';
import { compilePreviewBundle, EXPO_PORT, startExpoServer } from './expoServer.js';
import { formatInstructions } from './instructions.js';
import { getLanAddress } from './lanAddress.js';
import { assertPortsAvailable, assertProgramsInstalled } from './prerequisites.js';
import { logProgress } from './progress.js';

function rejectOnAbort(promise, signal) {
  return pTimeout(promise, { milliseconds: Infinity, signal });
}

async function waitForExit(serverName, server) {
  const [exitCode, signalName] = await server.exitPromise;
  if (exitCode !== 0) throw new Error(`${serverName} exited with ${signalName ?? `code ${exitCode}`}.`);
}

/** Returns the backend once it holds dataSet. */
async function prepareBackend(dataSet, { emulatorsPromise, backendOptions }) {
  await Promise.all([emulatorsPromise, dataSet.prepare?.(logProgress)]);
  const backend = connectEmulatorBackend(backendOptions);
  await seedOrMigrate(dataSet, backend, backendOptions);
  return backend;
}

/** Runs the emulators and Expo until signal aborts or either exits, then stops both. */
export async function runDevServer({ isLanEnabled, isEmpty, signal }) {
  assertProgramsInstalled();
  await assertPortsAvailable([EXPO_PORT, ...Object.values(getEmulatorPorts(DEV_BASE_PORT))]);
  const host = isLanEnabled ? getLanAddress() : LOOPBACK_HOST;
  const dataSet = isEmpty ? DATA_SETS.empty : DATA_SETS.demo;
  const backendOptions = { basePort: DEV_BASE_PORT, mediaDirectory: `${dataSet.directory}/media` };
  await mkdir(dataSet.directory, { recursive: true });

  logProgress('Starting the Firebase emulators');
  // Detached, because a second Ctrl-C would make the CLI skip the data export.
  const emulatorsPromise = startEmulators({
    ...backendOptions,
    exportDirectory: `${dataSet.directory}/firebase`,
    isLanEnabled,
    isDetached: true,
  });
  // The first compilation takes as long as the first seed, so they run concurrently.
  logProgress('Starting Expo and compiling the app');
  const expoServer = startExpoServer({ host, isLanEnabled });
  // In a terminal Expo reads Ctrl-C as a key press and exits, so no signal arrives here.
  const exitPromise = Promise.race([
    waitForExit('Expo', expoServer),
    emulatorsPromise.then((emulators) => waitForExit('The Firebase CLI', emulators)),
  ]);

  async function serveApp() {
    const [backend, isCompiled] = await Promise.all([
      prepareBackend(dataSet, { emulatorsPromise, backendOptions }),
      compilePreviewBundle(signal),
    ]);
    logProgress(
      isCompiled ? 'Tilecase is ready' : 'The app failed to compile. Fix the error above and reload.',
    );
    console.log(formatInstructions({ host, isLanEnabled, logins: dataSet.logins }));
    await seedDeferredIfIncomplete(dataSet, backend);
    await exitPromise;
  }

  try {
    await rejectOnAbort(Promise.race([serveApp(), exitPromise]), signal);
  } finally {
    await expoServer.stop();
    // A CLI that is interrupted during start-up can leave its Java process running.
    const emulators = await emulatorsPromise;
    logProgress(`Saving data to ${dataSet.directory}`);
    await emulators.stop();
  }
}
