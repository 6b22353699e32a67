import {
  callFunction,
  fetchMedia,
  resetBackend,
  seedCompanySettings,
  seedDocuments,
  seedUser,
} from './backend.js';
import { buildLead, buildProduct } from './builders.js';

/** Resets the backend and seeds the records that the builders' default quote refers to. Returns its owner. */
export async function seedQuotePrerequisites() {
  await resetBackend();
  await Promise.all([
    seedCompanySettings(),
    seedDocuments('Product', [buildProduct()]),
    seedDocuments('Lead', [buildLead()]),
  ]);
  return seedUser();
}

export async function downloadQuotePdf(user) {
  const { url } = await callFunction('exportQuotePdf', { quoteId: 'quote-1' }, user);
  const response = await fetchMedia(url, user);
  return Buffer.from(await response.arrayBuffer());
}
