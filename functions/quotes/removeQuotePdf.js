import { findRecord } from '../records.js';

/** Handles the deletion of a draft. A quote that was created again with its ID may refer to the same path. */
export async function removeQuotePdf({ firestore, mediaStore }, deletedSnapshot) {
  const pdfUrl = deletedSnapshot.get('pdfUrl');
  if (!pdfUrl) return;
  const storedQuote = await findRecord({ firestore }, 'Quote', deletedSnapshot.id);
  if (storedQuote?.pdfUrl !== pdfUrl) await mediaStore.remove(pdfUrl);
}
