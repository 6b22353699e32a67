import { HttpsError } from 'firebase-functions/https';
import { isPriceListValid } from '../../domain/catalogue/priceLists.js';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { isSuperAdmin } from '../../domain/company/roles.js';
import { findRecord } from '../records.js';

/** Returns the list if it is assigned to the caller and valid today. listLabel names it in the user's message. */
export async function getUsablePriceList(context, priceListId, { timeZone, listLabel }) {
  const { caller } = context;
  if (!isSuperAdmin(caller) && !caller.priceListIds.includes(priceListId)) {
    throw new HttpsError(
      'failed-precondition',
      `PriceList ${priceListId} is not assigned to User ${caller.id}`,
      {
        userMessage: `${listLabel} isn’t assigned to you. Choose another or turn prices off.`,
      },
    );
  }
  const priceList = await findRecord(context, 'PriceList', priceListId);
  const currentDate = getCalendarDate(Date.now(), timeZone);
  if (priceList && isPriceListValid(priceList, currentDate)) return priceList;
  throw new HttpsError(
    'failed-precondition',
    `PriceList ${priceListId} is missing or not valid on ${currentDate}`,
    {
      userMessage: `${listLabel} isn’t valid today. Choose another or turn prices off.`,
    },
  );
}
