import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts the Expo CLI without telemetry or calls to Expo's servers. Returns the child process. */
export function spawnExpoCli(cliArguments, { cwd, env, stdio = 'inherit' } = {}) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd,
    stdio,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function runExpoCli(cliArguments, options) {
  const [exitCode] = await once(spawnExpoCli(cliArguments, options), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${cliArguments.join(' ')} exited with code ${exitCode}`);
}
