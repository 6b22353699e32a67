import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';
import { COMPANY_SETTINGS_PATH, DEFAULT_COMPANY_SETTINGS } from '../domain/company/companySettings.js';
import { MAX_IMAGE_EDGE_PX } from '../domain/media/attachments.js';

export async function getCompanySettings(firestore) {
  const snapshot = await getDoc(doc(firestore, COMPANY_SETTINGS_PATH));
  return { ...DEFAULT_COMPANY_SETTINGS, ...snapshot.data() };
}

/** Returns cachedSettings unless a newer version is stored. Long terms are then not downloaded again. */
export async function refreshCompanySettings(firestore, cachedSettings) {
  const { docs } = await getDocs(
    query(collection(firestore, 'CompanySettings'), where('version', '>', cachedSettings.version)),
  );
  return docs.length === 0 ? cachedSettings : { ...DEFAULT_COMPANY_SETTINGS, ...docs[0].data() };
}

export function createCompanyService({ firestore, callBackend, callFunction, saveRecord }, { images }) {
  async function uploadLogo({ uri, mimeType }) {
    const options = { maxEdgePx: MAX_IMAGE_EDGE_PX, mimeType, includesBase64: true };
    const { base64: imageBase64 } = await images.compressImage(uri, options);
    return callFunction('uploadCompanyLogo', { imageBase64 }, { isLongRunning: true });
  }

  function saveSettings({ record, values }) {
    return saveRecord({
      collectionName: 'CompanySettings',
      id: 'company',
      record,
      values,
      writeChanges: (changes, { version }) =>
        callFunction('saveCompanySettings', { expectedVersion: version, changes }),
      findStoredRecord: () => callBackend(() => getCompanySettings(firestore)),
    });
  }

  return { uploadLogo, saveSettings };
}
