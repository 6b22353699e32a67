import { buildFileName } from '../../domain/media/fileNames.js';
import { buildQuotePdfPath } from '../../domain/media/mediaPaths.js';
import { getDocumentImages } from '../documents/documentImages.js';
import { getQuote } from '../records.js';
import { requireOwnerOrSuperAdmin } from '../requests/requireOwner.js';
import { requireVersion } from '../requests/versions.js';
import { ensureQuoteNumber } from './assignQuoteNumber.js';
import { listSentVersions } from './quoteChains.js';
import { buildQuoteSnapshot, getQuoteSnapshot } from './quoteSnapshots.js';
import { replaceQuotePdf } from './replaceQuotePdf.js';
import { verifyDraft } from './verifyDraft.js';
import { verifyFigures } from './verifyQuote.js';

/** Returns { quote, snapshot } with what draft would print if it were sent now. */
async function getDraftContent(context, draft) {
  const records = await verifyDraft(context, draft, new Date());
  const replacedNumber = (await listSentVersions(context, draft)).at(-1)?.number;
  const quote = { ...draft, clientName: records.lead.name };
  return { quote, snapshot: buildQuoteSnapshot({ ...records, quote, replacedNumber }) };
}

/** Returns { quote, snapshot }. One transaction keeps a concurrent save from pairing old totals with new lines. */
function getQuoteContent({ firestore, caller }, { quoteId, expectedVersion }) {
  async function readContent(transaction) {
    const context = { firestore, transaction };
    const quote = await getQuote(context, quoteId);
    requireOwnerOrSuperAdmin(caller, 'Quote', quote);
    if (quote.status !== 'draft') return { quote, snapshot: await getQuoteSnapshot(context, quoteId) };
    if (expectedVersion !== undefined) requireVersion('Quote', quote, expectedVersion);
    return getDraftContent(context, quote);
  }
  return firestore.runTransaction(readContent, { readOnly: true });
}

/** Without input.expectedVersion, a draft is printed as it is stored. */
export async function exportQuotePdf(context, input) {
  const { mediaStore } = context;
  const { quote: storedQuote, snapshot } = await getQuoteContent(context, input);
  const totals = verifyFigures(storedQuote, snapshot.lines);
  const number = await ensureQuoteNumber(context, storedQuote.id, snapshot.company.timeZone);
  const quote = { ...storedQuote, number };

  const images = await getDocumentImages(mediaStore, snapshot.company, snapshot.lines);
  // Imported on first use, so that other functions start without loading pdfkit.
  const { renderQuotePdf } = await import('./renderQuotePdf.js');
  const bytes = await renderQuotePdf({ ...snapshot, ...images, quote, totals });
  const mediaPath = buildQuotePdfPath({ ...quote, version: snapshot.quoteVersion });
  const { url } = await mediaStore.put({ bytes, contentType: 'application/pdf' }, mediaPath);
  await replaceQuotePdf(context, quote, url);
  return { url, fileName: buildFileName(`${number} ${quote.clientName}`, 'pdf') };
}
