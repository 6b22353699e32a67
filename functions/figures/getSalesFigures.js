import { HttpsError } from 'firebase-functions/https';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import {
  buildFinancialYear,
  getFinancialPeriod,
  getPreviousFinancialYear,
} from '../../domain/orders/financialYear.js';
import { canViewDashboard } from '../../domain/company/roles.js';
import { getCompanySettings } from '../company/companySettings.js';
import { findRecords } from '../records.js';
import { listRows, summarizeFigures } from './summarizeFigures.js';

function listFinancialYears(currentFy, earliestFy = currentFy) {
  const startYear = parseInt(currentFy, 10);
  const yearCount = Math.max(1, startYear - parseInt(earliestFy, 10) + 1);
  return Array.from({ length: yearCount }, (_, index) => buildFinancialYear(startYear - index));
}

async function listFigures(query) {
  const { docs } = await query.get();
  return docs.map((snapshot) => snapshot.data());
}

async function findUserNamesById(context, records) {
  const userIds = new Set(listRows(records, 'executives').map((row) => row.executiveId));
  const users = await findRecords(context, 'User', [...userIds], { fieldMask: ['name'] });
  return new Map(users.filter(Boolean).map(({ id, name }) => [id, name]));
}

/** instant (a Date) sets the current financial year and the cutoff date of comparableQuarters. */
export async function getYearFigures(context, { fy, instant }) {
  const collection = context.firestore.collection('SalesFigures');
  const previousFy = getPreviousFinancialYear(fy);
  const [{ timeZone }, records, previousRecords, [earliestRecord]] = await Promise.all([
    getCompanySettings(context),
    listFigures(collection.where('fy', '==', fy)),
    listFigures(
      collection.where('fy', '==', previousFy).select('fy', 'quarter', 'currency', 'groupings.days'),
    ),
    listFigures(collection.orderBy('fy').limit(1).select('fy')),
  ]);
  const currentDate = getCalendarDate(instant, timeZone);
  const userNamesById = await findUserNamesById(context, records);
  return {
    financialYears: listFinancialYears(getFinancialPeriod(currentDate).fy, earliestRecord?.fy),
    currencies: summarizeFigures([...records, ...previousRecords], { fy, currentDate, userNamesById }),
  };
}

export function getSalesFigures(context, { fy }) {
  if (!canViewDashboard(context.caller)) {
    throw new HttpsError('permission-denied', `Role ${context.caller.role} cannot read SalesFigures`, {
      userMessage: 'Only partners and super admins can see the dashboard.',
    });
  }
  return getYearFigures(context, { fy, instant: new Date() });
}
