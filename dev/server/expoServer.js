import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { spawnExpoCli } from '../../scripts/expoCli.js';
import { DEV_BASE_PORT } from '../emulatorAddresses.js';

export const EXPO_PORT = 8081;
export const PREVIEW_URL = `http://127.0.0.1:${EXPO_PORT}`;

const POLL_INTERVAL_MS = 250;

/** Serves dev/index.js for Android, iOS and the browser. Returns { stop, exitPromise }. */
export function startExpoServer({ host, isLanEnabled }) {
  const expoProcess = spawnExpoCli(
    ['start', 'dev', '--port', String(EXPO_PORT), isLanEnabled ? '--lan' : '--localhost'],
    {
      // Expo Go on an iPhone needs a signed-in CLI, and an offline CLI ignores its account.
      allowsNetwork: isLanEnabled,
      env: {
        EXPO_PUBLIC_EMULATOR_BASE_PORT: String(DEV_BASE_PORT),
        EXPO_PUBLIC_EMULATOR_HOST: host,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // Expo otherwise advertises even a loopback server on the network.
        EXPO_UNSTABLE_BONJOUR: String(isLanEnabled),
        // A larger young generation shortens Babel's garbage collection during the first compilation.
        NODE_OPTIONS: process.env.NODE_OPTIONS ?? '--max-semi-space-size=64',
      },
    },
  );
  const exitPromise = once(expoProcess, 'exit');

  return {
    exitPromise,
    async stop() {
      expoProcess.kill('SIGTERM');
      await exitPromise;
    },
  };
}

async function waitForPreviewHtml(signal) {
  try {
    const response = await fetch(PREVIEW_URL, { signal });
    return await response.text();
  } catch {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
    return waitForPreviewHtml(signal);
  }
}

/**
 * Metro compiles a bundle on its first request, during which a browser would show a blank page.
 * Returns whether the bundle compiled.
 */
export async function compilePreviewBundle(signal) {
  const [, bundlePath] = (await waitForPreviewHtml(signal)).match(/<script src="([^"]+)"/) ?? [];
  if (!bundlePath) return false;
  const response = await fetch(new URL(bundlePath, PREVIEW_URL), { signal });
  await response.body.cancel();
  return response.ok;
}
