import { calculateBrandTotals } from '../../domain/orders/brandTotals.js';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { DEFAULT_ORDER_FIELDS } from '../../domain/orders/orderFields.js';
import { selectMainLines } from '../../domain/quotes/pricing.js';
import { getFigureDimensions } from '../figures/figureEntries.js';
import { escapeBrandKey } from './brandKeys.js';

/**
 * Returns every Order field but number and those of buildDerivedOrderFields. lines are those of the QuoteSnapshot;
 * lead and company are current.
 */
export function buildOrderDocument({ quote, lines, lead, company, confirmedAt }) {
  const orderLines = selectMainLines(lines);
  const brandEntries = Object.entries(calculateBrandTotals({ lines: orderLines, total: quote.total }));
  return {
    ...DEFAULT_ORDER_FIELDS,
    status: 'confirmed',
    version: 1,
    quoteId: quote.id,
    quoteNumber: quote.number,
    ownerId: quote.ownerId,
    leadId: quote.leadId,
    clientName: quote.clientName,
    siteName: quote.siteName,
    currency: quote.currency,
    region: lead.region,
    channel: lead.channel,
    figureDimensions: getFigureDimensions(lead, company),
    lines: orderLines,
    alternatives: lines.filter((line) => !orderLines.includes(line)),
    rooms: quote.rooms,
    extras: quote.extras,
    note: quote.note,
    previewProductIds: quote.previewProductIds,
    discountPct: quote.discountPct,
    subtotal: quote.subtotal,
    total: quote.total,
    taxLabel: quote.taxLabel,
    taxRatePct: quote.taxRatePct,
    isRoundOffEnabled: quote.isRoundOffEnabled,
    amountPayable: quote.amountPayable,
    brandTotals: Object.fromEntries(brandEntries.map(([brand, amount]) => [escapeBrandKey(brand), amount])),
    confirmedAt,
    confirmedOn: getCalendarDate(confirmedAt, company.timeZone),
    cancelledAt: null,
    cancellationReason: null,
    documentUrl: null,
  };
}
