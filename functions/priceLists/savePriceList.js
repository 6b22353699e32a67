import { HttpsError } from 'firebase-functions/https';
import { calculatePrices } from '../../domain/catalogue/priceChanges.js';
import { isUnitPrice, priceListDetailsSchema } from '../../domain/catalogue/priceListSchemas.js';
import { formatNumber } from '../../domain/common/formatting.js';
import { MAX_PRODUCT_COUNT, MAX_UNIT_PRICE } from '../../domain/common/limits.js';
import { foldText } from '../../domain/common/textInput.js';
import { getCompanySettings } from '../company/companySettings.js';
import { findRecord, getRecord, listRecords } from '../records.js';
import { requireVersion } from '../requests/versions.js';
import { writeRevisedRecords } from '../revisions.js';
import { buildPriceListDocument } from './buildPriceListDocument.js';
import { MAX_ADJUSTMENT_COUNT } from './priceListFields.js';

export function assertPriceCount(prices) {
  const priceCount = Object.keys(prices).length;
  if (priceCount <= MAX_PRODUCT_COUNT) return;
  throw new HttpsError(
    'invalid-argument',
    `priceCount ${priceCount} exceeds MAX_PRODUCT_COUNT ${MAX_PRODUCT_COUNT}`,
    {
      userMessage: `A price list can have up to ${formatNumber(MAX_PRODUCT_COUNT, 'en')} prices.`,
    },
  );
}

function assertPricesInRange(prices) {
  const excessivePrice = Object.values(prices).find((unitPrice) => !isUnitPrice(unitPrice));
  if (!excessivePrice) return;
  throw new HttpsError(
    'invalid-argument',
    `unitPrice ${excessivePrice} exceeds MAX_UNIT_PRICE ${MAX_UNIT_PRICE}`,
    {
      userMessage: 'This rise would make a price too large.',
    },
  );
}

export function getPriceList(context, priceListId) {
  return getRecord(context, 'PriceList', priceListId, 'This price list no longer exists. Choose another.');
}

const normalizeName = (name) => foldText(name).trim().replace(/\s+/g, ' ').toLowerCase();

async function assertUniqueName(context, { id, name }) {
  const query = context.firestore.collection('PriceList').select('name', 'isArchived');
  const duplicate = (await listRecords(context, query)).find(
    (priceList) => priceList.id !== id && normalizeName(priceList.name) === normalizeName(name),
  );
  if (!duplicate) return;
  const subject = duplicate.isArchived ? 'An archived price list' : 'Another price list';
  throw new HttpsError('already-exists', `PriceList ${duplicate.id} already has the name ${name}`, {
    userMessage: `${subject} is called ${duplicate.name}. Choose another name.`,
  });
}

async function buildNewPriceList(context, sourceId) {
  if (sourceId === null) return { prices: {}, adjustmentIds: [] };
  const { prices, adjustmentIds } = await getPriceList(context, sourceId);
  return { prices, adjustmentIds };
}

function applyPriceEdits(priceList, { adjustments, priceChanges }) {
  const prices = calculatePrices(priceList, { adjustments, priceChanges });
  assertPriceCount(prices);
  if (adjustments.length > 0) assertPricesInRange(prices);
  const adjustmentIds = new Set([...priceList.adjustmentIds, ...adjustments.map(({ id }) => id)]);
  return { prices, adjustmentIds: [...adjustmentIds].slice(-MAX_ADJUSTMENT_COUNT) };
}

/**
 * Creates or edits a list, and returns it without its validity range. changes holds its name, currency, dates and isArchived.
 * A new list starts from the stored prices of sourceId, unless that is null.
 */
export function savePriceList({ firestore }, request) {
  const { id, expectedVersion, changes } = request;

  return firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const { timeZone } = await getCompanySettings(context);
    const storedList = await findRecord(context, 'PriceList', id);
    requireVersion('PriceList', storedList, expectedVersion);
    const baseList = storedList ?? (await buildNewPriceList(context, request.sourceId));
    const { name, currency, validFrom, validTo, isArchived = false } = { ...baseList, ...changes };
    const details = { name, currency, validFrom, validTo, isArchived };
    // Each of two admins can change one date validly, and a new list can lack a field.
    await priceListDetailsSchema.validate(details, { strict: true });
    // Format 1 allowed equal names, and such lists stay editable.
    if (name !== storedList?.name) await assertUniqueName(context, { id, name });

    const priceList = { ...details, ...applyPriceEdits(baseList, request), id, version: expectedVersion + 1 };
    writeRevisedRecords(context, 'PriceList', [{ ...buildPriceListDocument(priceList, timeZone), id }]);
    return priceList;
  });
}
