import { HttpsError } from 'firebase-functions/https';
import { COMPANY_SETTINGS_PATH } from '../../domain/company/companySettings.js';
import { parsePhoto } from '../media/parsePhoto.js';
import { removeObsoleteFile } from '../media/files.js';
import { calculateValidityRange } from '../priceLists/buildPriceListDocument.js';
import { getCompanySettings } from './companySettings.js';
import { saveCompanyLogo } from './saveCompanyLogo.js';

function requireStoredLogoUrl(storedSettings, logoUrl) {
  if (logoUrl === null || logoUrl === storedSettings.logoUrl) return logoUrl;
  throw new HttpsError('failed-precondition', `logoUrl ${logoUrl} is neither null nor the stored value`, {
    userMessage: 'The logo has changed. Open the company settings again.',
  });
}

async function updateValidityRanges({ firestore, transaction }, timeZone) {
  const { docs } = await transaction.get(firestore.collection('PriceList').select('validFrom', 'validTo'));
  for (const snapshot of docs) {
    transaction.update(snapshot.ref, calculateValidityRange(snapshot.data(), timeZone));
  }
}

/** Replaces the settings and returns { logoUrl }. logoBase64 takes precedence over settings.logoUrl. */
export async function saveCompanySettings({ firestore, mediaStore }, { settings, logoBase64 }) {
  const newLogoUrl = logoBase64 && (await saveCompanyLogo({ mediaStore }, await parsePhoto(logoBase64)));

  const { logoUrl, previousLogoUrl } = await firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const storedSettings = await getCompanySettings(context);
    const logoUrl = newLogoUrl ?? requireStoredLogoUrl(storedSettings, settings.logoUrl);
    if (settings.timeZone !== storedSettings.timeZone) await updateValidityRanges(context, settings.timeZone);
    transaction.set(firestore.doc(COMPANY_SETTINGS_PATH), { ...settings, logoUrl });
    return { logoUrl, previousLogoUrl: storedSettings.logoUrl };
  });

  if (previousLogoUrl && previousLogoUrl !== logoUrl) {
    await removeObsoleteFile(mediaStore, previousLogoUrl);
  }
  return { logoUrl };
}
