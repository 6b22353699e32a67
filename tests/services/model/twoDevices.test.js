// MODEL_SEED_COUNT=20 runs more sequences than the suite has time for.
import { openPhone, seedCompany } from '../../helpers/services/index.js';
import { COLLECTION_ADAPTERS } from './collectionAdapters.js';
import { LIFECYCLE_ADAPTERS } from './lifecycleAdapters.js';
import { runLifecycleModel } from './runLifecycleModel.js';
import { runModel } from './runModel.js';

const SEED_NUMBERS = Array.from(
  { length: Number(process.env.MODEL_SEED_COUNT ?? 1) },
  (_, index) => index + 1,
);

async function runOnTwoPhones(runSteps, adapter, seed) {
  const user = await seedCompany({ role: 'super_admin' });
  await adapter.seedRecord();
  const phones = await Promise.all([openPhone(user), openPhone(user)]);
  return runSteps({ adapter, phones, seed });
}

/** Returns the violations followed by the steps that led to them, or '' when there are none. */
function formatViolations({ violations, steps }) {
  return violations.length === 0
    ? ''
    : [...violations, ...steps.map((step) => JSON.stringify(step))].join('\n');
}

describe.each([
  ...Object.entries(COLLECTION_ADAPTERS).map((entry) => [...entry, runModel]),
  ...Object.entries(LIFECYCLE_ADAPTERS).map((entry) => [...entry, runLifecycleModel]),
])('%s', (collectionName, adapter, runSteps) => {
  test.each(SEED_NUMBERS)(
    'loses no edit to delayed, lost or repeated requests (seed %i)',
    async (seedNumber) => {
      const result = await runOnTwoPhones(runSteps, adapter, `${collectionName} ${seedNumber}`);

      expect(formatViolations(result)).toBe('');
      expect(result.savedCount).toBeGreaterThan(0);
    },
  );
});

test('a second cancellation with another reason is not acknowledged', async () => {
  const adapterName = 'Quote status and Order';

  const result = await runOnTwoPhones(runLifecycleModel, LIFECYCLE_ADAPTERS[adapterName], `${adapterName} 5`);

  expect(formatViolations(result)).toBe('');
  expect(result.steps).toContainEqual(
    expect.objectContaining({ endpoint: 'cancelOrder', outcome: 'stale-version' }),
  );
});

test('the model detects a client that writes its stale fields over the newest version', async () => {
  const { findRecord, saveValues } = COLLECTION_ADAPTERS.Lead;
  const overwritingAdapter = {
    ...COLLECTION_ADAPTERS.Lead,
    saveValues: async (phone, record, values) => saveValues(phone, await findRecord(phone.services), values),
  };

  const { violations } = await runOnTwoPhones(runModel, overwritingAdapter, 'Lead 1');

  expect(violations).toContainEqual(expect.stringContaining('which its author had not seen'));
});
