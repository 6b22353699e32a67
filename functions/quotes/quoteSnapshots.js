// A QuoteSnapshot has the ID of its Quote, and holds all that the quote's documents print from other records.
import { pickFields } from '../../domain/common/changes.js';
import { getCompanySettings } from '../company/companySettings.js';
import { findRecord, getRecord } from '../records.js';

const COMPANY_FIELDS = [
  'name',
  'logoUrl',
  'address',
  'phone',
  'email',
  'taxId',
  'bankDetails',
  'quoteTerms',
  'taxNote',
  'locale',
  'timeZone',
];
const CLIENT_FIELDS = ['company', 'phone', 'email', 'siteAddress'];
const SALESPERSON_FIELDS = ['name', 'phone', 'email'];
const PRODUCT_FIELDS = ['id', 'code', 'name', 'brand', 'finish', 'sizeMm', 'thumbnailUrl', 'weightKgPerBox'];

/** Returns the current { company, lead, owner } of quote. */
export async function getQuoteParties(context, quote) {
  const [company, lead, owner] = await Promise.all([
    getCompanySettings(context),
    findRecord(context, 'Lead', quote.leadId),
    findRecord(context, 'User', quote.ownerId),
  ]);
  return { company, lead, owner };
}

/** Each of lines has its product. Logos and thumbnails are named by content and never removed, so URLs suffice. */
export function buildQuoteSnapshot({ quote, lines, company, lead, owner, replacedNumber = null }) {
  return {
    ownerId: quote.ownerId,
    quoteVersion: quote.version,
    replacedNumber,
    company: pickFields(company, COMPANY_FIELDS),
    client: pickFields(lead, CLIENT_FIELDS),
    salesperson: pickFields(owner, SALESPERSON_FIELDS),
    lines: lines.map((line) => ({ ...line, product: pickFields(line.product, PRODUCT_FIELDS) })),
  };
}

export function getQuoteSnapshot(context, quoteId) {
  return getRecord(context, 'QuoteSnapshot', quoteId, 'The sent copy of this quote wasn’t found.');
}
