import path from 'node:path';
import { runExpoCli } from '../../scripts/expoCli.js';

/** One directory per basePort, so runs against different emulators do not overwrite each other's export. */
export function getPreviewDirectory(basePort) {
  return path.resolve(`dev/.cache/preview-${basePort}`);
}

/** Exports dev/index.js for the browser. --dev keeps React's warnings. */
export function exportPreview(basePort) {
  return runExpoCli(['export', '--platform', 'web', '--dev', '--output-dir', getPreviewDirectory(basePort)], {
    cwd: 'dev',
    // Jest sets NODE_ENV to 'test', which changes Babel's output.
    env: { NODE_ENV: 'development' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
