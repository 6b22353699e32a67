import path from 'node:path';
import { runExpoCli } from '../../scripts/expoCli.js';

/** One directory per basePort, so runs against different emulators do not overwrite each other's export. */
export function getPreviewDirectory(basePort) {
  return path.resolve(`dev/.cache/preview-${basePort}`);
}

/** Exports dev/index.js for the browser. React's warnings need --dev and unminified component names. */
export function exportPreview(basePort) {
  return runExpoCli(
    ['export', '--platform', 'web', '--dev', '--no-minify', '--output-dir', getPreviewDirectory(basePort)],
    {
      cwd: 'dev',
      // Jest sets NODE_ENV to 'test', which changes Babel's output.
      env: { NODE_ENV: 'development' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
