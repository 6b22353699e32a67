import { buildFileName } from '../../domain/media/fileNames.js';
import { buildQuotePdfPath } from '../../domain/media/mediaPaths.js';
import { loadCompanySettings } from '../company/loadCompanySettings.js';
import { loadDocumentImages } from '../documents/loadDocumentImages.js';
import { readRecord } from '../readRecords.js';
import { requireOwnerOrSuperAdmin } from '../requests/requireOwner.js';
import { ensureQuoteNumber } from './assignQuoteNumber.js';
import { loadQuote } from './loadQuote.js';
import { replaceQuotePdf } from './replaceQuotePdf.js';
import { verifyQuote } from './verifyQuote.js';

async function loadQuoteRecords(context, quoteId) {
  const quote = await loadQuote(context, quoteId);
  requireOwnerOrSuperAdmin(context.caller, 'Quote', quote);
  const [lead, salesperson] = await Promise.all([
    readRecord(context, 'Lead', quote.leadId),
    readRecord(context, 'User', quote.ownerId),
  ]);
  return { quote, lead, salesperson, ...(await verifyQuote(context, quote)) };
}

export async function exportQuotePdf(context, { quoteId }) {
  const { firestore, mediaStore } = context;
  const [records, company] = await Promise.all([
    // One snapshot, so that a concurrent save cannot pair old totals with new lines.
    firestore.runTransaction((transaction) => loadQuoteRecords({ ...context, transaction }, quoteId), {
      readOnly: true,
    }),
    loadCompanySettings(context),
  ]);
  const number = await ensureQuoteNumber(context, quoteId, company.timeZone);
  const quote = { ...records.quote, number };

  const images = await loadDocumentImages(mediaStore, company, records.lines);
  // Imported on first use, so that other functions start without loading pdfkit.
  const { renderQuotePdf } = await import('./renderQuotePdf.js');
  const bytes = await renderQuotePdf({ ...records, ...images, quote, company });
  const { url } = await mediaStore.put({ bytes, contentType: 'application/pdf' }, buildQuotePdfPath(quote));
  await replaceQuotePdf(context, quote, url);
  return { url, fileName: buildFileName(`${number} ${quote.clientName}`, 'pdf') };
}
