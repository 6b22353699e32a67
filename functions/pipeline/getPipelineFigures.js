// Quotes expire without a write, so these figures are aggregation queries. Each costs one read per 1,000 matches.
import { AggregateField } from 'firebase-admin/firestore';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { getCompanySettings } from '../company/companySettings.js';
import { filterByPeriod } from '../periods.js';
import { requireDashboardAccess } from '../requests/requireOwner.js';
import { convertFromMinorUnits } from './pipelineFields.js';

const OTHER_REASON = 'Other';
const MISSING_REASON = 'Not given';

/** Returns { quoteCount, minorUnits }. */
async function aggregateQuotes(query) {
  const fields = { quoteCount: AggregateField.count(), minorUnits: AggregateField.sum('totalMinorUnits') };
  return (await query.aggregate(fields).get()).data();
}

async function getOpenQuotes(firestore, { currency, currentDate }) {
  const query = firestore
    .collection('Quote')
    .where('currency', '==', currency)
    .where('supersededBy', '==', null)
    .where('confirmedOrderId', '==', null)
    .where('validUntil', '>=', currentDate);
  const [sent, approved] = await Promise.all(
    ['sent', 'approved'].map((status) => aggregateQuotes(query.where('status', '==', status))),
  );
  const buildFigure = (count, minorUnits) => ({ count, value: convertFromMinorUnits(minorUnits) });
  return {
    ...buildFigure(sent.quoteCount + approved.quoteCount, sent.minorUnits + approved.minorUnits),
    sent: buildFigure(sent.quoteCount, sent.minorUnits),
    approved: buildFigure(approved.quoteCount, approved.minorUnits),
  };
}

async function aggregateLosses(leadQuery, quoteQuery) {
  const [leads, quotes] = await Promise.all([leadQuery.count().get(), aggregateQuotes(quoteQuery)]);
  return { leadCount: leads.data().count, ...quotes };
}

function subtractLosses(remaining, row) {
  return {
    leadCount: remaining.leadCount - row.leadCount,
    quoteCount: remaining.quoteCount - row.quoteCount,
    minorUnits: remaining.minorUnits - row.minorUnits,
  };
}

/** A typed reason can name a client, so any that is not in lossReasons counts as OTHER_REASON. */
async function listLosses(firestore, { currency, period, timeZone, lossReasons }) {
  const currencyQuery = firestore.collection('Quote').where('currency', '==', currency);
  const leadQuery = filterByPeriod(firestore.collection('Lead'), 'lostAt', period, timeZone);
  const quoteQuery = filterByPeriod(currencyQuery, 'rejectedAt', period, timeZone);
  const getReasonRow = async (reason) => ({
    reason: reason ?? MISSING_REASON,
    ...(await aggregateLosses(
      leadQuery.where('lossReason', '==', reason),
      quoteQuery.where('rejectionReason', '==', reason),
    )),
  });

  const reasons = lossReasons.filter((reason) => ![OTHER_REASON, MISSING_REASON].includes(reason));
  const [total, ...rows] = await Promise.all([
    aggregateLosses(leadQuery, quoteQuery),
    ...[...reasons, null].map(getReasonRow),
  ]);
  const countLosses = (row) => row.leadCount + row.quoteCount;
  return [...rows, { reason: OTHER_REASON, ...rows.reduce(subtractLosses, total) }]
    .filter((row) => countLosses(row) > 0)
    .sort((first, second) => countLosses(second) - countLosses(first))
    .map(({ minorUnits, ...row }) => ({ ...row, value: convertFromMinorUnits(minorUnits) }));
}

/** Returns today's openQuotes and the losses of period. A lost lead has no currency, so it counts in each. */
export async function getPipelineFigures({ firestore, caller }, { currency, period }) {
  requireDashboardAccess(caller);
  const { timeZone, lossReasons } = await getCompanySettings({ firestore });
  const [openQuotes, losses] = await Promise.all([
    getOpenQuotes(firestore, { currency, currentDate: getCalendarDate(Date.now(), timeZone) }),
    listLosses(firestore, { currency, period, timeZone, lossReasons }),
  ]);
  return { openQuotes, losses };
}
