import { mkdir } from 'node:fs/promises';
import setUpEmulators from '../../tests/helpers/globalSetup.js';
import stopEmulators from '../../tests/helpers/globalTeardown.js';
import { TEST_BASE_PORT, TEST_MEDIA_DIRECTORY } from '../../tests/helpers/testEnvironment.js';
import { launchBrowser } from '../preview/browser.js';
import { exportPreview } from '../preview/exportPreview.js';
import { servePreview } from '../preview/servePreview.js';
import { connectEmulatorBackend, resetEmulatorData } from '../seed/emulatorBackend.js';
import { seedDemoData } from '../seed/seedDemoData.js';
import { logProgress } from '../server/progress.js';
import { listScenarios } from './listScenarios.js';
import { parseOptions } from './options.js';
import { createScenarioRunner } from './scenarioRunner.js';

async function prepareBackend() {
  const backendOptions = { basePort: TEST_BASE_PORT, mediaDirectory: TEST_MEDIA_DIRECTORY };
  const backend = connectEmulatorBackend(backendOptions);
  await resetEmulatorData(backendOptions);
  await seedDemoData({ ...backend, onProgress: logProgress });
  return backend;
}

async function runScenarios(scenarios, runnerOptions) {
  const browser = await launchBrowser();
  const previewServer = await servePreview(TEST_BASE_PORT);
  const runScenario = createScenarioRunner({ ...runnerOptions, browser, previewUrl: previewServer.url });
  const failedNames = [];
  try {
    for (const scenario of scenarios) {
      const errorMessages = new Set(await runScenario(scenario));
      logProgress(`${errorMessages.size === 0 ? 'PASS' : 'FAIL'} ${scenario.name}`);
      errorMessages.forEach((message) => console.error(`  ${message}`));
      if (errorMessages.size > 0) failedNames.push(scenario.name);
    }
  } finally {
    await Promise.all([browser.close(), previewServer.stop()]);
  }
  if (failedNames.length > 0) throw new Error(`Failed scenarios: ${failedNames.join(', ')}`);
}

try {
  const { namePattern, ...runnerOptions } = parseOptions();
  const scenarios = await listScenarios(namePattern);
  await mkdir(runnerOptions.outputDirectory, { recursive: true });
  logProgress('Preparing the emulators and the browser preview');
  await setUpEmulators();
  const [backend] = await Promise.all([prepareBackend(), exportPreview(TEST_BASE_PORT)]);
  await runScenarios(scenarios, { ...runnerOptions, backend });
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await stopEmulators();
}
// A seed that outlives a failed export would keep retrying against the stopped emulators.
process.exit();
