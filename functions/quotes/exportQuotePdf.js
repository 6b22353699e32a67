import { buildFileName } from '../../domain/media/fileNames.js';
import { buildQuotePdfPath } from '../../domain/media/mediaPaths.js';
import { getCompanySettings } from '../company/companySettings.js';
import { getDocumentImages } from '../documents/documentImages.js';
import { findRecord, getQuote } from '../records.js';
import { requireOwnerOrSuperAdmin } from '../requests/requireOwner.js';
import { ensureQuoteNumber } from './assignQuoteNumber.js';
import { replaceQuotePdf } from './replaceQuotePdf.js';
import { verifyQuote } from './verifyQuote.js';

async function getQuoteRecords(context, quoteId) {
  const quote = await getQuote(context, quoteId);
  requireOwnerOrSuperAdmin(context.caller, 'Quote', quote);
  const [lead, salesperson] = await Promise.all([
    findRecord(context, 'Lead', quote.leadId),
    findRecord(context, 'User', quote.ownerId),
  ]);
  return { quote, lead, salesperson, ...(await verifyQuote(context, quote)) };
}

export async function exportQuotePdf(context, { quoteId }) {
  const { firestore, mediaStore } = context;
  const [records, company] = await Promise.all([
    // One snapshot, so that a concurrent save cannot pair old totals with new lines.
    firestore.runTransaction((transaction) => getQuoteRecords({ ...context, transaction }, quoteId), {
      readOnly: true,
    }),
    getCompanySettings(context),
  ]);
  const number = await ensureQuoteNumber(context, quoteId, company.timeZone);
  const quote = { ...records.quote, number };

  const images = await getDocumentImages(mediaStore, company, records.lines);
  // Imported on first use, so that other functions start without loading pdfkit.
  const { renderQuotePdf } = await import('./renderQuotePdf.js');
  const bytes = await renderQuotePdf({ ...records, ...images, quote, company });
  const { url } = await mediaStore.put({ bytes, contentType: 'application/pdf' }, buildQuotePdfPath(quote));
  await replaceQuotePdf(context, quote, url);
  return { url, fileName: buildFileName(`${number} ${quote.clientName}`, 'pdf') };
}
