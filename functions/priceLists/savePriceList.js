import { HttpsError } from 'firebase-functions/https';
import { formatNumber } from '../../domain/common/formatting.js';
import { MAX_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { getCompanySettings } from '../company/companySettings.js';
import { findRecord } from '../records.js';
import { buildPriceListDocument } from './buildPriceListDocument.js';

export function mergePrices(prices, priceChanges) {
  const entries = Object.entries({ ...prices, ...priceChanges }).filter(([, price]) => price !== null);
  if (entries.length > MAX_PRODUCT_COUNT) {
    throw new HttpsError(
      'invalid-argument',
      `priceCount ${entries.length} exceeds MAX_PRODUCT_COUNT ${MAX_PRODUCT_COUNT}`,
      {
        userMessage: `A price list can have up to ${formatNumber(MAX_PRODUCT_COUNT, 'en')} prices.`,
      },
    );
  }
  return Object.fromEntries(entries);
}

/** Creates or edits a list. priceChanges maps a product ID to its new price, or to null to remove the price. */
export async function savePriceList({ firestore }, { id, priceChanges, ...details }) {
  await firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const { timeZone } = await getCompanySettings(context);
    const storedPriceList = await findRecord(context, 'PriceList', id);
    const prices = mergePrices(storedPriceList?.prices, priceChanges);
    const fields = buildPriceListDocument({ ...details, prices }, timeZone);
    transaction.set(firestore.collection('PriceList').doc(id), fields);
  });
  return { id };
}
