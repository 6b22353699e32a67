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

export async function downloadExport(functionName, data, user) {
  const { url } = await callFunction(functionName, data, user);
  const response = await fetchMedia(url, user);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}: ${await response.text()}`);
  return Buffer.from(await response.arrayBuffer());
}

export function downloadQuotePdf(user) {
  return downloadExport('exportQuotePdf', { quoteId: 'quote-1' }, user);
}

export function downloadOrderPdf(orderId, user) {
  return downloadExport('exportOrderPdf', { orderId }, user);
}
