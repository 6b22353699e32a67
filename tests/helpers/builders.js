// Each builder returns a record with its id. The default IDs refer to each other, and timestamps are Dates.
import { calculateBrandTotals } from '../../domain/orders/brandTotals.js';
import { addCalendarDays, getCalendarDate } from '../../domain/common/calendarDates.js';
import { buildDerivedOrderFields, DEFAULT_ORDER_FIELDS } from '../../domain/orders/orderFields.js';
import { DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';
import { buildAttachmentPath } from '../../domain/media/mediaPaths.js';
import { calculateLineTotals, calculateQuoteTotals, selectMainLines } from '../../domain/quotes/pricing.js';
import { INITIAL_LINK_FIELDS } from '../../domain/quotes/quoteChains.js';
import { DEFAULT_LINE_FIELDS, DEFAULT_QUOTE_FIELDS } from '../../domain/quotes/quoteFields.js';
import { buildLeadSearchTokens, buildQuoteSearchTokens } from '../../domain/common/searchTokens.js';

export function buildCompanySettings(overrides = {}) {
  return {
    ...DEFAULT_COMPANY_SETTINGS,
    name: 'Stone & Tile Company',
    address: '14 Ceramic Park, Morbi, Gujarat 363642',
    phone: '+91 90000 00100',
    email: 'sales@example.com',
    taxId: '24AAAAA0000A1Z5',
    bankDetails: 'Example Bank, Morbi\nAccount 000123456789',
    quoteTerms: 'Half is payable with the order and the balance before dispatch.',
    taxNote: 'Prices exclude GST.',
    locale: 'en-IN',
    timeZone: 'Asia/Kolkata',
    phoneCountry: 'IN',
    regions: ['West', 'South'],
    channels: ['Retail', 'Architect'],
    leadSources: ['Walk-in', 'Referral'],
    version: 1,
    ...overrides,
  };
}

/** Returns the calendar date dayOffset days from today in the company's time zone. */
export function getCompanyDate(dayOffset) {
  return addCalendarDays(getCalendarDate(new Date(), buildCompanySettings().timeZone), dayOffset);
}

export function buildUser({ id = 'user-1', ...overrides } = {}) {
  return {
    id,
    name: 'Asha Mehta',
    email: `${id}@example.com`,
    phone: null,
    role: 'executive',
    region: 'West',
    priceListIds: ['price-list-1'],
    active: true,
    minAuthTime: 0,
    monthlyTarget: null,
    version: 1,
    ...overrides,
  };
}

export function buildProduct(overrides = {}) {
  return {
    id: 'product-1',
    code: 'AU-1001',
    name: 'Statuario Gold',
    brand: 'Aurelia',
    finish: 'Polished',
    sizeMm: { w: 600, h: 1200 },
    colour: 'White',
    imageUrls: [],
    nonFaceImageUrls: [],
    tags: [],
    thumbnailUrl: null,
    boxCoverageM2: '1.44',
    piecesPerBox: 2,
    weightKgPerBox: null,
    active: true,
    version: 1,
    ...overrides,
  };
}

/** Pass the result through buildPriceListDocument to store it. */
export function buildPriceList(overrides = {}) {
  return {
    id: 'price-list-1',
    name: 'Retail',
    currency: 'INR',
    prices: { 'product-1': '1000.00' },
    isArchived: false,
    validFrom: '2020-01-01',
    validTo: null,
    adjustmentIds: [],
    version: 1,
    ...overrides,
  };
}

export function buildLead(overrides = {}) {
  const lead = {
    id: 'lead-1',
    ownerId: 'user-1',
    name: 'Banyan Design Studio',
    company: null,
    phone: null,
    email: null,
    siteAddress: null,
    source: 'Referral',
    channel: 'Architect',
    region: 'West',
    status: 'new',
    lossReason: null,
    lostAt: overrides.status === 'lost' ? new Date() : null,
    lastContactAt: null,
    openQuotes: {},
    version: 1,
    createdAt: new Date(),
    updatedAt: new Date(),
    ...overrides,
  };
  return { searchTokens: buildLeadSearchTokens(lead), ...lead };
}

export function buildActivity(overrides = {}) {
  return {
    id: 'activity-1',
    ownerId: 'user-1',
    leadId: 'lead-1',
    type: 'call',
    at: new Date(),
    notes: 'Budget agreed for three rooms.',
    outcome: null,
    version: 1,
    ...overrides,
  };
}

/** doneAt follows from done unless overridden. */
export function buildTask({ done = false, ...overrides } = {}) {
  return {
    id: 'task-1',
    ownerId: 'user-1',
    leadId: 'lead-1',
    leadName: 'Banyan Design Studio',
    quoteId: null,
    title: 'Drop off the zellige sample',
    dueAt: new Date('2099-06-15T10:30:00Z'),
    done,
    doneAt: done ? new Date() : null,
    version: 1,
    ...overrides,
  };
}

/** url follows from ownerId and id, and parentId from leadId, unless overridden. */
export function buildAttachment(overrides = {}) {
  const attachment = {
    id: 'attachment-1',
    ownerId: 'user-1',
    leadId: 'lead-1',
    parentType: 'lead',
    kind: 'document',
    fileName: 'Floor plan.pdf',
    sizeBytes: 2048,
    uploadedAt: new Date(),
    ...overrides,
  };
  const url = buildAttachmentPath(attachment.ownerId, attachment.id);
  return { url, parentId: attachment.leadId, ...attachment };
}

export function buildDeck(overrides = {}) {
  return {
    id: 'deck-1',
    ownerId: 'user-1',
    leadId: 'lead-1',
    clientName: 'Banyan Design Studio',
    title: 'Lakeview villa selection',
    items: [{ productId: 'product-1', note: '', position: 0 }],
    priceListId: null,
    version: 1,
    updatedAt: new Date(),
    ...overrides,
  };
}

/** measurement, boxes and lineTotal follow from the other fields unless overridden. */
export function buildQuoteLine({ areaM2 = '20', ...overrides } = {}) {
  const line = {
    id: 'line-1',
    ownerId: 'user-1',
    quoteId: 'quote-1',
    productId: 'product-1',
    priceListId: 'price-list-1',
    unitPrice: '1000.00',
    previousUnitPrice: null,
    roomName: '',
    measurement: { unit: 'm2', area: areaM2, surfaces: [] },
    areaM2,
    wastePct: '10',
    discountPct: '0',
    boxCoverageM2: '1.44',
    piecesPerBox: 2,
    ...DEFAULT_LINE_FIELDS,
    ...overrides,
  };
  return { ...calculateLineTotals(line), ...line };
}

/** lines is not a stored field: it sets lineIds, previewProductIds, and the totals unless overridden. */
export function buildQuote({
  lines = [buildQuoteLine()],
  discountPct = '0',
  status = 'draft',
  ...overrides
} = {}) {
  const quote = {
    id: 'quote-1',
    ownerId: 'user-1',
    leadId: 'lead-1',
    clientName: 'Banyan Design Studio',
    clientCompany: null,
    siteName: 'Lake House',
    priceListId: 'price-list-1',
    currency: 'INR',
    status,
    // A draft that is valid for over a year cannot be printed or sent.
    validUntil: status === 'draft' ? getCompanyDate(30) : '2099-06-15',
    discountPct,
    taxLabel: null,
    taxRatePct: null,
    ...DEFAULT_QUOTE_FIELDS,
    lineIds: lines.map(({ id }) => id),
    previewProductIds: [...new Set(selectMainLines(lines).map(({ productId }) => productId))].slice(0, 4),
    version: 1,
    saveId: 'save-1',
    createdAt: new Date(),
    updatedAt: new Date(),
    rootQuoteId: null,
    sentAt: null,
    approvedAt: null,
    rejectedAt: null,
    rejectionReason: null,
    number: null,
    pdfUrl: null,
    orderId: null,
    orderedAt: null,
    ...INITIAL_LINK_FIELDS,
    ...overrides,
  };
  const { subtotal, total, amountPayable } = calculateQuoteTotals({ ...quote, lines });
  return {
    ...(status !== 'draft' && { totalMinorUnits: Number((overrides.total ?? total).replace('.', '')) }),
    subtotal,
    total,
    amountPayable,
    searchTokens: buildQuoteSearchTokens(quote),
    ...quote,
  };
}

/** A line without a product gets the default one. The totals follow from lines unless overridden. */
export function buildOrder({
  lines = [buildQuoteLine()],
  discountPct = '0',
  confirmedAt = new Date(),
  region = 'West',
  channel = 'Architect',
  ...overrides
} = {}) {
  const { subtotal, total, previewProductIds } = buildQuote({ lines, discountPct });
  const { amountPayable } = buildQuote({ ...overrides, lines, discountPct });
  const orderLines = lines.map((line) => ({ product: buildProduct({ id: line.productId }), ...line }));
  const order = {
    id: 'order-1',
    number: 'SO-2627-0001',
    status: 'confirmed',
    quoteId: 'quote-1',
    quoteNumber: 'Q-2627-0001',
    ownerId: 'user-1',
    leadId: 'lead-1',
    clientName: 'Banyan Design Studio',
    siteName: 'Lake House',
    currency: 'INR',
    region,
    channel,
    figureDimensions: { region, channel },
    lines: orderLines,
    alternatives: [],
    previewProductIds,
    discountPct,
    subtotal,
    total,
    taxLabel: null,
    taxRatePct: null,
    ...DEFAULT_QUOTE_FIELDS,
    amountPayable,
    brandTotals: calculateBrandTotals({ lines: orderLines, total }),
    confirmedAt,
    confirmedOn: getCalendarDate(confirmedAt, buildCompanySettings().timeZone),
    cancelledAt: null,
    cancellationReason: null,
    documentUrl: null,
    ...DEFAULT_ORDER_FIELDS,
    version: 1,
    ...overrides,
  };
  return { ...buildDerivedOrderFields(order), ...order };
}
