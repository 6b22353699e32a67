import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import {
  buildFinancialYear,
  getFinancialPeriod,
  getPreviousFinancialYear,
} from '../../domain/orders/financialYear.js';
import { getCompanySettings } from '../company/companySettings.js';
import { findRecords } from '../records.js';
import { requireDashboardAccess } from '../requests/requireOwner.js';
import { getUsersById } from '../users/getUsersById.js';
import { getMonth } from './figureDocuments.js';
import { summarizeFigures } from './summarizeFigures.js';

const TOP_TILE_FIELDS = ['name', 'code', 'brand', 'sizeMm', 'finish', 'thumbnailUrl'];

function listFinancialYears(currentFy, earliestFy = currentFy) {
  const startYear = parseInt(currentFy, 10);
  const yearCount = Math.max(1, startYear - parseInt(earliestFy, 10) + 1);
  return Array.from({ length: yearCount }, (_, index) => buildFinancialYear(startYear - index));
}

async function listFigures(query) {
  const { docs } = await query.get();
  return docs.map((snapshot) => ({ ...snapshot.data(), collectionName: snapshot.ref.parent.id }));
}

async function addTopTileProducts(context, summary) {
  const productIds = new Set(
    Object.values(summary.topTiles)
      .flat(2)
      .map(({ productId }) => productId),
  );
  const products = await findRecords(context, 'Product', [...productIds], { fieldMask: TOP_TILE_FIELDS });
  const productsById = Object.fromEntries(
    products.filter(Boolean).map(({ id, ...product }) => [id, product]),
  );
  return { ...summary, topTiles: { ...summary.topTiles, productsById } };
}

/** instant (a Date) sets currentDate. comparisonDate is a year earlier, and ends the comparable periods. */
export async function getYearFigures(context, { fy, instant }) {
  const { firestore } = context;
  const collection = firestore.collection('SalesFigures');
  const previousQuery = collection.where('fy', '==', getPreviousFinancialYear(fy));
  const [{ timeZone }, usersById, [earliestRecord], ...recordLists] = await Promise.all([
    getCompanySettings(context),
    getUsersById(context),
    listFigures(collection.orderBy('fy').limit(1).select('fy')),
    listFigures(collection.where('fy', '==', fy)),
    listFigures(previousQuery.select('fy', 'month', 'currency', 'groupings.days')),
    listFigures(firestore.collection('ProductFigures').where('fy', '==', fy)),
  ]);
  const currentDate = getCalendarDate(instant, timeZone);
  const comparisonDate = format(subYears(parseISO(currentDate), 1), 'yyyy-MM-dd');
  const summaries = summarizeFigures(recordLists.flat(), { fy, comparisonDate, usersById });
  return {
    currentDate,
    comparisonDate,
    financialYears: listFinancialYears(getFinancialPeriod(currentDate).fy, earliestRecord?.fy),
    currencies: await Promise.all(summaries.map((summary) => addTopTileProducts(context, summary))),
  };
}

/** Returns the caller's totals for the current month, per currency in which they have any. */
export async function getOwnSalesFigures(context) {
  const { timeZone } = await getCompanySettings(context);
  const month = getMonth(getCalendarDate(new Date(), timeZone));
  const query = context.firestore.collection('SalesFigures').where('month', '==', month);
  const records = await listFigures(query.select('currency', 'groupings.executives'));
  const currencies = records.flatMap(({ currency, groupings }) =>
    groupings.executives
      .filter(({ executiveId }) => executiveId === context.caller.id)
      .map(({ revenue, orders, quotes }) => ({ currency, revenue, orders, quotes })),
  );
  return { month, currencies };
}

export function getSalesFigures(context, { fy }) {
  requireDashboardAccess(context.caller);
  return getYearFigures(context, { fy, instant: new Date() });
}
