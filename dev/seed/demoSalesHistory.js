import createRandomGenerator from 'alea';
import { countDaysBetween } from '../../domain/common/calendarDates.js';
import { getFinancialPeriod } from '../../domain/orders/financialYear.js';
import { buildLine } from './buildLine.js';
import { DEMO_SALESPEOPLE } from './demoSalespeople.js';
import { getRelativeDate } from './relativeDates.js';

const PREVIOUS_YEAR_COUNT = 2;
const FIRST_YEAR_QUOTES_PER_DAY = 0.33;
const ANNUAL_GROWTH_FACTOR = 1.17;
// Sales fall in the monsoon (Q2) and peak in the festive season (Q3).
const SEASONAL_FACTORS = { 1: 0.95, 2: 0.75, 3: 1.25, 4: 1.05 };
// Repeating these statuses converts 40% of the quotes in any period.
const STATUS_CYCLE = ['approved', 'sent', 'approved', 'rejected', 'sent'];
// Every status change of a quote this old is in the past.
const MIN_AGE_DAYS = 4;
const VALIDITY_DAYS = 15;
// Coprime with the sum of the quote weights, so consecutive quotes reach every salesperson.
const OWNER_STRIDE = 7;

const CHANNELS = [
  { channel: 'Project', nameSuffix: 'Developers', priceListId: 'project', discountPct: '6', areaM2: 620 },
  { channel: 'Dealer', nameSuffix: 'Tile Mart', priceListId: 'dealer', discountPct: '4', areaM2: 500 },
  { channel: 'Architect', nameSuffix: 'Architects', priceListId: 'retail', discountPct: '5', areaM2: 300 },
  { channel: 'Retail', nameSuffix: 'Residence', priceListId: 'retail', discountPct: '0', areaM2: 170 },
];
const CLIENT_SURNAMES = ['Gokhale', 'Krishnan', 'Ahuja', 'Sen', 'Parekh', 'Hegde', 'Bedi', 'Patnaik'];
const LOST_CLIENT_SURNAMES = [
  'Thakkar',
  'Nambiar',
  'Chawla',
  'Ghosh',
  'Sathe',
  'Kamath',
  'Dhillon',
  'Mishra',
];
const LOST_LEAD_COUNT = 28;
// A repeated reason is more frequent.
const LOSS_REASON_CYCLE = [
  'Price too high',
  'Chose a competitor',
  'Project postponed',
  'Price too high',
  'Design not available',
  'Chose a competitor',
  'Price too high',
  'No response',
  'Project postponed',
  'Price too high',
  'Chose a competitor',
  'Delivery too slow',
  'Price too high',
];
const SITE_NAMES = [
  'Ground floor',
  'Upper floors',
  'New wing',
  'Renovation',
  'Entrance and lobby',
  'Terrace',
];

function calculateHistoryDays() {
  const currentDate = getRelativeDate(0);
  const startYear = parseInt(getFinancialPeriod(currentDate).fy, 10) - PREVIOUS_YEAR_COUNT;
  return countDaysBetween(`${startYear}-04-01`, currentDate);
}

function buildLeadId(ownerId, channel) {
  return `${ownerId}-${channel.toLowerCase()}`;
}

/** Returns one repeat client per salesperson and channel. */
export function generateHistoryLeads() {
  return DEMO_SALESPEOPLE.flatMap(({ profile }, index) =>
    CHANNELS.map(({ channel, nameSuffix }) => ({
      id: buildLeadId(profile.uid, channel),
      ownerId: profile.uid,
      name: `${CLIENT_SURNAMES[index]} ${nameSuffix}`,
      phone: null,
      email: null,
      source: 'Referral',
      channel,
      region: profile.region,
      ageDays: calculateHistoryDays(),
    })),
  );
}

const getLossReason = (index) => LOSS_REASON_CYCLE[index % LOSS_REASON_CYCLE.length];

/** Returns enquiries that were lost before a quote, one every two weeks. */
export function generateLostLeads() {
  return Array.from({ length: LOST_LEAD_COUNT }, (_, index) => {
    const ownerIndex = index % DEMO_SALESPEOPLE.length;
    const { uid: ownerId, region } = DEMO_SALESPEOPLE[ownerIndex].profile;
    const { channel, nameSuffix } = CHANNELS[Math.floor(index / DEMO_SALESPEOPLE.length)];
    return {
      id: `demo-lost-lead-${index + 1}`,
      ownerId,
      name: `${LOST_CLIENT_SURNAMES[ownerIndex]} ${nameSuffix}`,
      phone: null,
      email: null,
      source: 'Website',
      channel,
      region,
      status: 'lost',
      lossReason: getLossReason(index),
      ageDays: 12 + index * 14,
      lostAfterDays: 10,
    };
  });
}

/** Recent quotes are this many times more frequent and smaller, so that most people have a sale this month. */
const getFrequencyFactor = (ageDays) => (ageDays < 25 ? 5 : 1);

function listQuoteAges() {
  const historyDays = calculateHistoryDays();
  const quoteAges = [];
  let ageDays = historyDays;
  while (ageDays >= MIN_AGE_DAYS) {
    quoteAges.push(Math.round(ageDays));
    const { quarter } = getFinancialPeriod(getRelativeDate(-quoteAges.at(-1)));
    const growthFactor = ANNUAL_GROWTH_FACTOR ** ((historyDays - ageDays) / 365);
    ageDays -=
      1 /
      (FIRST_YEAR_QUOTES_PER_DAY * growthFactor * SEASONAL_FACTORS[quarter] * getFrequencyFactor(ageDays));
  }
  return quoteAges;
}

/** Returns demo quotes of productIds for this financial year and the two before, oldest first. */
export function generateHistoryQuotes(productIds) {
  const getRandomNumber = createRandomGenerator('sales-history');
  const sampleItem = (items) => items[Math.floor(getRandomNumber() * items.length)];
  // Squaring makes the first products the best sellers.
  const sampleProductId = () => productIds[Math.floor(getRandomNumber() ** 2 * productIds.length)];
  const ownerIds = DEMO_SALESPEOPLE.flatMap(({ profile, quoteWeight }) =>
    Array(quoteWeight).fill(profile.uid),
  );

  return listQuoteAges().map((ageDays, index) => {
    const { channel, priceListId, discountPct, areaM2 } = CHANNELS[index % CHANNELS.length];
    const lineCount = sampleItem([2, 2, 3]);
    const sampleArea = () =>
      String(Math.round((areaM2 / lineCount / getFrequencyFactor(ageDays)) * (0.75 + getRandomNumber() / 2)));
    const status = STATUS_CYCLE[index % STATUS_CYCLE.length];
    return {
      id: `demo-history-quote-${index + 1}`,
      leadId: buildLeadId(ownerIds[(index * OWNER_STRIDE) % ownerIds.length], channel),
      siteName: sampleItem(SITE_NAMES),
      priceListId,
      discountPct,
      status,
      rejectionReason: status === 'rejected' ? getLossReason(index) : null,
      ageDays,
      remainingDays: VALIDITY_DAYS - ageDays,
      lines: Array.from({ length: lineCount }, () => buildLine(sampleProductId(), '', sampleArea())),
    };
  });
}
