import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

function parseRequiredOptions(scriptName, optionNames) {
  const options = Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }]));
  const { values } = parseArgs({ options });
  if (optionNames.some((name) => !values[name]?.trim())) {
    const synopsis = optionNames.map((name) => `--${name} <${name}>`).join(' ');
    throw new Error(`Usage: npm run ${scriptName} -- ${synopsis}`);
  }
  return values;
}

/**
 * Runs handler({ auth, firestore }, options) on the Firebase project named by --project, with Application
 * Default Credentials. Every option in optionNames is required. A failure sets exit code 1.
 */
export async function runProjectCommand({ scriptName, optionNames = [] }, handler) {
  try {
    const options = parseRequiredOptions(scriptName, ['project', ...optionNames]);
    const app = initializeApp({ projectId: options.project });
    await handler({ auth: getAuth(app), firestore: getFirestore(app) }, options);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
