import { getCalendarDate } from '../../../domain/common/calendarDates.js';
import { buildQuoteSearchTokens } from '../../../domain/common/searchTokens.js';
import { calculateBrandTotals } from '../../../domain/orders/brandTotals.js';
import { buildDerivedOrderFields, DEFAULT_ORDER_FIELDS } from '../../../domain/orders/orderFields.js';
import {
  calculateLineTotals,
  calculateQuoteTotals,
  selectMainLines,
} from '../../../domain/quotes/pricing.js';
import { INITIAL_LINK_FIELDS } from '../../../domain/quotes/quoteChains.js';
import { DEFAULT_LINE_FIELDS, DEFAULT_QUOTE_FIELDS } from '../../../domain/quotes/quoteFields.js';
import { buildProduct } from './catalogue.js';
import { buildCompanySettings, getCompanyDate } from './company.js';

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
