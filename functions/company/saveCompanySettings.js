import { COMPANY_SETTINGS_PATH } from '../../domain/company/companySettings.js';
import { calculateValidityRange } from '../priceLists/buildPriceListDocument.js';
import { requireVersion } from '../requests/versions.js';
import { getCompanySettings } from './companySettings.js';

async function updateValidityRanges({ firestore, transaction }, timeZone) {
  const { docs } = await transaction.get(firestore.collection('PriceList').select('validFrom', 'validTo'));
  for (const snapshot of docs) {
    transaction.update(snapshot.ref, calculateValidityRange(snapshot.data(), timeZone));
  }
}

/** Returns the saved settings. A replaced logo's file stays, because sent quotes print it. */
export function saveCompanySettings({ firestore }, { expectedVersion, changes }) {
  return firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const storedSettings = await getCompanySettings(context);
    requireVersion('CompanySettings', storedSettings, expectedVersion);
    const settings = { ...storedSettings, ...changes, version: expectedVersion + 1 };
    if (settings.timeZone !== storedSettings.timeZone) await updateValidityRanges(context, settings.timeZone);
    transaction.set(firestore.doc(COMPANY_SETTINGS_PATH), settings);
    return settings;
  });
}
