import { parseArgs } from 'node:util';
import { logProgress } from './progress.js';
import { runDevServer } from './runDevServer.js';

const shutdownController = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => shutdownController.abort());
}
shutdownController.signal.addEventListener('abort', () => logProgress('Stopping'));
// Writes fail once the terminal is closed, which must not prevent the data export.
process.stdout.on('error', () => shutdownController.abort());

try {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean', default: false }, empty: { type: 'boolean', default: false } },
  });
  await runDevServer({ isLanEnabled: values.lan, isEmpty: values.empty, signal: shutdownController.signal });
} catch (error) {
  if (!shutdownController.signal.aborted) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
// An interrupted seed would keep rendering images and retrying against the stopped emulators.
process.exit();
