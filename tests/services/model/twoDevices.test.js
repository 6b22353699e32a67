// MODEL_SEED_COUNT=20 runs more sequences than the suite has time for.
import { openPhone, seedCompany } from '../../helpers/services/index.js';
import { COLLECTION_ADAPTERS } from './collectionAdapters.js';
import { runModel } from './runModel.js';

const SEED_NUMBERS = Array.from(
  { length: Number(process.env.MODEL_SEED_COUNT ?? 1) },
  (_, index) => index + 1,
);

async function runOnTwoPhones(adapter, seed) {
  const user = await seedCompany({ role: 'super_admin' });
  await adapter.seedRecord();
  const phones = await Promise.all([openPhone(user), openPhone(user)]);
  return runModel({ adapter, phones, seed });
}

/** Returns the violations followed by the steps that led to them, or '' when there are none. */
function formatViolations({ violations, steps }) {
  return violations.length === 0
    ? ''
    : [...violations, ...steps.map((step) => JSON.stringify(step))].join('\n');
}

describe.each(Object.entries(COLLECTION_ADAPTERS))('%s', (collectionName, adapter) => {
  test.each(SEED_NUMBERS)(
    'loses no edit to delayed, lost or repeated requests (seed %i)',
    async (seedNumber) => {
      const result = await runOnTwoPhones(adapter, `${collectionName} ${seedNumber}`);

      expect(formatViolations(result)).toBe('');
      expect(result.savedCount).toBeGreaterThan(0);
    },
  );
});

test('the model detects a client that writes its stale fields over the newest version', async () => {
  const { findRecord, saveValues } = COLLECTION_ADAPTERS.Lead;
  const overwritingAdapter = {
    ...COLLECTION_ADAPTERS.Lead,
    saveValues: async (phone, record, values) => saveValues(phone, await findRecord(phone.services), values),
  };

  const { violations } = await runOnTwoPhones(overwritingAdapter, 'Lead 1');

  expect(violations).toContainEqual(expect.stringContaining('which its author had not seen'));
});
