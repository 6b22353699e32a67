import { addDays } from 'date-fns/addDays';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { formatDocumentNumber, getFinancialPeriod } from '../../domain/orders/financialYear.js';
import { getCompanySettings } from '../../functions/company/companySettings.js';
import { buildOrderDocument } from '../../functions/orders/buildOrderDocument.js';
import { buildQuoteSnapshot } from '../../functions/quotes/quoteSnapshots.js';
import { generateHistoryLeads, generateHistoryQuotes, generateLostLeads } from './demoSalesHistory.js';
import { DEMO_SALESPEOPLE } from './demoSalespeople.js';
import { applyOrderProgress } from './orderProgress.js';
import { DEMO_TIME_ZONE, getRelativeInstant } from './relativeDates.js';
import { buildLead } from './seedLeads.js';
import { buildQuoteRecords, getDemoRecord } from './seedQuotes.js';
import { seedUser } from './seedUsers.js';
import { writeDocuments } from './writeDocuments.js';

const PRICE_LIST_IDS = ['retail', 'dealer', 'project'];
const APPROVAL_TO_ORDER_DAYS = 1;

/** Increments sequenceNumbers (a Map by Counter ID) in memory, because a transaction per number is slow. */
function allocateNumber(sequenceNumbers, prefix, instant) {
  const { fy } = getFinancialPeriod(getCalendarDate(instant, DEMO_TIME_ZONE));
  const counterId = `${prefix}-${fy}`;
  const sequenceNumber = (sequenceNumbers.get(counterId) ?? 0) + 1;
  sequenceNumbers.set(counterId, sequenceNumber);
  return formatDocumentNumber({ prefix, fy, sequenceNumber });
}

/** Returns { quote, lines, snapshot }, and the order of an approved demoQuote. */
function buildSale(demoQuote, seededRecords, sequenceNumbers) {
  const { company, leads, products } = seededRecords;
  const number = allocateNumber(sequenceNumbers, 'Q', getRelativeInstant(-demoQuote.ageDays));
  const { quote, lines } = buildQuoteRecords({ ...demoQuote, number }, seededRecords);
  const lead = getDemoRecord(leads, quote.leadId);
  const snapshot = buildQuoteSnapshot({
    quote,
    lines: lines.map((line) => ({ ...line, product: getDemoRecord(products, line.productId) })),
    company,
    lead,
    owner: DEMO_SALESPEOPLE.find(({ profile }) => profile.uid === quote.ownerId).profile,
  });
  if (quote.status !== 'approved') return { quote, lines, snapshot };

  const orderedAt = addDays(quote.approvedAt, APPROVAL_TO_ORDER_DAYS);
  const order = {
    ...buildOrderDocument({ quote, lines: snapshot.lines, lead, company, confirmedAt: orderedAt }),
    id: `${quote.id}-order`,
    number: allocateNumber(sequenceNumbers, 'SO', orderedAt),
  };
  const orderedQuote = {
    ...quote,
    status: 'ordered',
    orderId: order.id,
    confirmedOrderId: order.id,
    confirmedOrderNumber: order.number,
    orderedAt,
    updatedAt: orderedAt,
  };
  return { quote: orderedQuote, lines, snapshot, order: applyOrderProgress(order, lead) };
}

/** Quotes are created in their final status, so no trigger runs. Rebuild the figures afterwards. */
export async function seedSalesHistory(context, { products, priceLists }) {
  const { firestore } = context;
  const { docs: counterSnapshots } = await firestore.collection('Counter').get();
  const sequenceNumbers = new Map(
    counterSnapshots.map((snapshot) => [snapshot.id, snapshot.get('lastSequenceNumber')]),
  );
  const company = await getCompanySettings(context);
  const leads = generateHistoryLeads().map(buildLead);
  // Every list prices the products of the project list.
  const productIds = Object.keys(getDemoRecord(priceLists, 'project').prices);
  const sales = generateHistoryQuotes(productIds).map((demoQuote) =>
    buildSale(demoQuote, { company, leads, products, priceLists }, sequenceNumbers),
  );
  const orders = sales.flatMap((sale) => sale.order ?? []);
  const wonLeadIds = new Set(orders.map((order) => order.leadId));
  const recordsByCollection = {
    Lead: [
      ...leads.map((lead) => ({ ...lead, status: wonLeadIds.has(lead.id) ? 'won' : 'qualified' })),
      ...generateLostLeads().map(buildLead),
    ],
    Quote: sales.map((sale) => sale.quote),
    QuoteLine: sales.flatMap((sale) => sale.lines),
    QuoteSnapshot: sales.map((sale) => ({ ...sale.snapshot, id: sale.quote.id })),
    Order: orders,
    Counter: [...sequenceNumbers].map(([id, lastSequenceNumber]) => ({ id, lastSequenceNumber })),
  };

  await Promise.all([
    ...DEMO_SALESPEOPLE.map(({ profile }) => seedUser(context, { ...profile, priceListIds: PRICE_LIST_IDS })),
    ...Object.entries(recordsByCollection).map(([name, records]) => writeDocuments(firestore, name, records)),
  ]);
}
