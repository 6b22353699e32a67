import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Returns the CLI's process. It calls Expo's servers only with allowsNetwork, and sends no telemetry. */
export function spawnExpoCli(cliArguments, { cwd, env, stdio = 'inherit', allowsNetwork = false } = {}) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd,
    stdio,
    env: { ...process.env, ...(!allowsNetwork && { EXPO_OFFLINE: '1' }), EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function runExpoCli(cliArguments, options) {
  const [exitCode] = await once(spawnExpoCli(cliArguments, options), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${cliArguments.join(' ')} exited with code ${exitCode}`);
}
