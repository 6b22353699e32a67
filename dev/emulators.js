import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { EMULATOR_PROJECT_ID, getEmulatorPorts } from './emulatorAddresses.js';

const LOOPBACK_HOST = '127.0.0.1';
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

/** Starts the Auth, Firestore and Functions emulators from the project root. Returns { stop }. */
export async function startEmulators({ basePort, mediaDirectory, host = LOOPBACK_HOST, cliArguments = [] }) {
  const ports = getEmulatorPorts(basePort);
  const configPath = `.firebase.${basePort}.json`;
  const logPath = `dev/.cache/emulators-${basePort}.log`;
  await writeEmulatorConfig(configPath, ports, host);
  await mkdir(path.dirname(logPath), { recursive: true });

  const cliProcess = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
      `--config=${configPath}`,
      // One worker serves every function; otherwise each concurrent request starts a 150 MB process.
      `--inspect-functions=${ports.inspector}`,
      ...cliArguments,
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        FAKE_MEDIA_DIRECTORY: path.resolve(mediaDirectory),
      },
    },
  );
  const logStream = createWriteStream(logPath);
  cliProcess.stdout.pipe(logStream);
  cliProcess.stderr.pipe(logStream);
  await waitUntilReady(cliProcess, logPath).finally(() => rm(configPath));
  const exitPromise = once(cliProcess, 'exit');

  return {
    async stop() {
      cliProcess.kill('SIGINT');
      await exitPromise;
    },
  };
}
