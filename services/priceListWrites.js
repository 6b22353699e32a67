import { convertFromPriceFields, convertToPriceFields } from '../domain/catalogue/priceEdits.js';
import { getRecord } from './records.js';

const EMPTY_REQUEST = { sourceId: null, changes: {}, adjustments: [], priceChanges: {} };

export function createPriceListWrites({ firestore, callBackend, callFunction, saveRecord }) {
  function sendRequest(id, baseRecord, fields) {
    const request = { ...EMPTY_REQUEST, ...fields, id, expectedVersion: baseRecord?.version ?? 0 };
    return callFunction('savePriceList', request, { isLongRunning: true });
  }

  /** Saves the name, currency and dates. A duplicate passes source: { sourceId, adjustments, priceChanges }. */
  function savePriceList({ id, record, values, source }) {
    const writeChanges = (changes, baseRecord) =>
      sendRequest(id, baseRecord, { ...(!baseRecord && source), changes });
    return saveRecord({ collectionName: 'PriceList', id, record, values, writeChanges });
  }

  /** Takes the result of buildPriceSave. */
  function savePrices({ id, record, values, productIds }) {
    async function findStoredRecord() {
      const { version, currency, prices } = await callBackend(() => getRecord(firestore, 'PriceList', id));
      return { version, currency, ...convertToPriceFields(productIds, prices) };
    }

    // An entered price that equals the stored one is sent too, so that no adjustment changes it.
    function writeChanges(changes, baseRecord) {
      const priceChanges = convertFromPriceFields(productIds, { ...baseRecord, ...changes });
      return sendRequest(id, baseRecord, { adjustments: changes.adjustments, priceChanges });
    }

    return saveRecord({
      collectionName: 'PriceList',
      id,
      record,
      values,
      guardedFields: ['currency'],
      findStoredRecord,
      writeChanges,
    });
  }

  return { savePriceList, savePrices };
}
