import { COMPANY_SETTINGS_PATH, DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';

/** Reads in context.transaction if set. */
export async function getCompanySettings({ firestore, transaction }) {
  const [snapshot] = await (transaction ?? firestore).getAll(firestore.doc(COMPANY_SETTINGS_PATH));
  return { ...DEFAULT_COMPANY_SETTINGS, ...snapshot.data() };
}
