import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { EMULATOR_PROJECT_ID, getEmulatorPorts } from './emulatorAddresses.js';

export const LOOPBACK_HOST = '127.0.0.1';
// The CLI binds the Node inspector to the Functions host, and maps only a wildcard host to loopback.
// A specific LAN address here would let anyone on the network run code.
const WILDCARD_HOST = '0.0.0.0';
const READY_MESSAGE = 'All emulators ready';

/** The CLI takes ports only from a config file, and refuses rules outside that file's directory. */
async function writeEmulatorConfig(configPath, ports, host) {
  const config = JSON.parse(await readFile('firebase.dev.json', 'utf8'));
  Object.assign(config.emulators, {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
  });
  await writeFile(configPath, JSON.stringify(config));
}

function waitUntilReady(cliProcess, logPath) {
  return new Promise((resolve, reject) => {
    createInterface({ input: cliProcess.stdout }).on('line', (line) => {
      if (line.includes(READY_MESSAGE)) resolve();
    });
    cliProcess.once('error', reject);
    cliProcess.once('exit', (exitCode) => {
      reject(new Error(`firebase emulators:start exited with code ${exitCode}; see ${logPath}`));
    });
  });
}

/**
 * Starts the Auth, Firestore and Functions emulators from the project root. Returns { stop, exitPromise }.
 * With exportDirectory, data is imported from it on start and exported to it on stop.
 * With isDetached, the terminal's Ctrl-C does not reach the CLI, and the caller must call stop.
 */
export async function startEmulators({
  basePort,
  mediaDirectory,
  exportDirectory,
  isLanEnabled = false,
  isDetached = false,
}) {
  const ports = getEmulatorPorts(basePort);
  const configPath = `.firebase.${basePort}.json`;
  const logPath = `dev/.cache/emulators-${basePort}.log`;
  // The CLI locates the emulators to export through one temporary file per project ID.
  // Sets that shared that file would export each other's data.
  const temporaryDirectory = path.join(os.tmpdir(), `tilecase-${basePort}`);
  await mkdir(temporaryDirectory, { recursive: true });
  await mkdir(path.dirname(logPath), { recursive: true });
  await writeEmulatorConfig(configPath, ports, isLanEnabled ? WILDCARD_HOST : LOOPBACK_HOST);

  const cliProcess = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
      `--config=${configPath}`,
      // One worker serves every function; otherwise each concurrent request starts a 150 MB process.
      `--inspect-functions=${ports.inspector}`,
      ...(exportDirectory ? [`--import=${exportDirectory}`, '--export-on-exit'] : []),
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: isDetached,
      env: {
        ...process.env,
        TMPDIR: temporaryDirectory,
        METADATA_SERVER_DETECTION: 'none',
        FAKE_MEDIA_DIRECTORY: path.resolve(mediaDirectory),
      },
    },
  );
  const logStream = createWriteStream(logPath);
  cliProcess.stdout.pipe(logStream);
  cliProcess.stderr.pipe(logStream);
  await waitUntilReady(cliProcess, logPath).finally(() => rm(configPath));
  const exitPromise = once(cliProcess, 'exit').finally(() =>
    rm(temporaryDirectory, { recursive: true, force: true }),
  );

  return {
    exitPromise,
    async stop() {
      cliProcess.kill('SIGINT');
      await exitPromise;
    },
  };
}
