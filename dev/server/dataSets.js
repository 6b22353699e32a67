import { writeFormatVersion } from '../../migrations/formatVersion.js';
import { migrateProject } from '../../migrations/migrateProject.js';
import { resetEmulatorData } from '../seed/emulatorBackend.js';
import { seedDemoRecords, seedDemoSearchIndex } from '../seed/seedDemoData.js';
import { listDemoProductInputs } from '../seed/seedProducts.js';
import { seedUser } from '../seed/seedUsers.js';
import { TEST_LOGINS } from '../seed/testLogins.js';
import { logProgress } from './progress.js';

const SEED_MARKER_PATH = 'DevServer/seed';
const DEFERRED_SEED_MARKER_PATH = 'DevServer/deferredSeed';

async function seedEmptyCompany(backend) {
  await writeFormatVersion(backend);
  await seedUser(backend, { ...TEST_LOGINS.admin, region: '', priceListIds: [] });
}

/**
 * prepare is optional work that fills a cache while the emulators start.
 * seedDeferred is optional work that runs once the app is usable.
 */
export const DATA_SETS = {
  demo: {
    directory: 'dev/.data/demo',
    logins: Object.values(TEST_LOGINS),
    prepare: listDemoProductInputs,
    seed: seedDemoRecords,
    seedDeferred: seedDemoSearchIndex,
  },
  empty: {
    directory: 'dev/.data/empty',
    logins: [TEST_LOGINS.admin],
    seed: seedEmptyCompany,
  },
};

/** The marker is written last and exported with the data, so an interrupted seed is redone. */
export async function seedOrMigrate(dataSet, backend, backendOptions) {
  const markerReference = backend.firestore.doc(SEED_MARKER_PATH);
  if ((await markerReference.get()).exists) {
    logProgress(`Restored the data in ${dataSet.directory}`);
    await migrateProject(backend);
    return;
  }
  await resetEmulatorData(backendOptions);
  await dataSet.seed({ ...backend, onProgress: logProgress });
  await markerReference.set({ completedAt: new Date() });
}

export async function seedDeferredIfIncomplete(dataSet, backend) {
  const markerReference = backend.firestore.doc(DEFERRED_SEED_MARKER_PATH);
  if ((await markerReference.get()).exists) return;
  await dataSet.seedDeferred?.({ ...backend, onProgress: logProgress });
  await markerReference.set({ completedAt: new Date() });
}
