import { COMPANY_SETTINGS_PATH, DEFAULT_COMPANY_SETTINGS } from '../../domain/companySettings.js';

export async function loadCompanySettings({ firestore }) {
  const snapshot = await firestore.doc(COMPANY_SETTINGS_PATH).get();
  return { ...DEFAULT_COMPANY_SETTINGS, ...snapshot.data() };
}
