import { randomUUID } from 'node:crypto';

const REFIT_GROWTH_FACTOR = 1.5;
// Longer than the job's timeout. After it, a job that keeps failing no longer blocks a new request.
const REFIT_EXPIRY_MS = 15 * 60 * 1000;

export function buildPendingRefit() {
  return { id: randomUUID(), expiresAtMs: Date.now() + REFIT_EXPIRY_MS };
}

export function isRefitRunning(pendingRefit) {
  return pendingRefit?.expiresAtMs > Date.now();
}

/** entryCount includes superseded entries, so repeated image changes also cause a refit, which drops them. */
function isRefitDue(generation, descriptorVersion) {
  return (
    generation?.descriptorVersion !== descriptorVersion ||
    generation.entryCount > generation.fittedProductCount * REFIT_GROWTH_FACTOR
  );
}

/** Creates the job's trigger document in context.transaction. Returns the manifest's next pendingRefit. */
export function requestRefitIfDue(
  { firestore, transaction },
  { generation, pendingRefit },
  descriptorVersion,
) {
  if (isRefitRunning(pendingRefit) || !isRefitDue(generation, descriptorVersion)) return pendingRefit;
  const refit = buildPendingRefit();
  transaction.create(firestore.collection('SearchRefitRequest').doc(refit.id), {});
  return refit;
}
