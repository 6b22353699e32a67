import { HttpsError } from 'firebase-functions/https';
import { removeObsoleteFile } from '../media/files.js';
import { findRecord } from '../records.js';

/** Sets pdfUrl unless a draft was saved, sent or deleted during the export, then removes the unreferenced file. */
export async function replaceQuotePdf({ firestore, mediaStore }, quote, url) {
  const { isCurrent, previousUrl } = await firestore.runTransaction(async (transaction) => {
    const storedQuote = await findRecord({ firestore, transaction }, 'Quote', quote.id);
    const isCurrent = quote.status !== 'draft' || storedQuote?.version === quote.version;
    if (isCurrent) transaction.update(firestore.collection('Quote').doc(quote.id), { pdfUrl: url });
    return { isCurrent, previousUrl: storedQuote?.pdfUrl };
  });

  const unreferencedUrl = isCurrent ? previousUrl : url;
  if (unreferencedUrl && previousUrl !== url) await removeObsoleteFile(mediaStore, unreferencedUrl);
  if (!isCurrent) {
    throw new HttpsError('aborted', `Quote ${quote.id} changed from version ${quote.version} during export`, {
      userMessage: 'This quote has just changed. Generate the PDF again.',
    });
  }
}
