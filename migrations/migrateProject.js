import { FORMAT_VERSION } from '../domain/common/dataFormat.js';
import { FORMAT_2_STEPS } from './format2.js';
import { getStoredFormatVersion, writeFormatVersion } from './formatVersion.js';

/**
 * Upgrades the stored data to FORMAT_VERSION, which it records last. onProgress receives one message per step.
 * The steps also run on a migrated project, where they complete any record that lacks a field.
 */
export async function migrateProject(context, onProgress = () => {}) {
  const storedVersion = await getStoredFormatVersion(context);
  if (storedVersion > FORMAT_VERSION) {
    throw new RangeError(
      `Stored format ${storedVersion} is newer than FORMAT_VERSION ${FORMAT_VERSION}; use a later release`,
    );
  }
  for (const { description, run } of FORMAT_2_STEPS) {
    onProgress(description);
    await run(context);
  }
  await writeFormatVersion(context);
}
