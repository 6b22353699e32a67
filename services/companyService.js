import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';
import { omitFields } from '../domain/common/changes.js';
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
  async function encodeLogo({ uri, mimeType }) {
    const image = await images.compressImage(uri, {
      maxEdgePx: MAX_IMAGE_EDGE_PX,
      mimeType,
      includesBase64: true,
    });
    return image.base64;
  }

  /** A logoUrl that is pickedLogo's local URI is sent as the image itself. */
  async function writeChanges(changes, { version }, pickedLogo) {
    const isLogoPicked = Boolean(pickedLogo) && changes.logoUrl === pickedLogo.uri;
    const data = {
      expectedVersion: version,
      changes: isLogoPicked ? omitFields(changes, ['logoUrl']) : changes,
      logoBase64: isLogoPicked ? await encodeLogo(pickedLogo) : null,
    };
    return callFunction('saveCompanySettings', data, { isLongRunning: true });
  }

  function saveSettings({ record, values, pickedLogo }) {
    return saveRecord({
      collectionName: 'CompanySettings',
      id: 'company',
      record,
      values,
      writeChanges: (changes, baseRecord) => writeChanges(changes, baseRecord, pickedLogo),
      findStoredRecord: () => callBackend(() => getCompanySettings(firestore)),
    });
  }

  return { saveSettings };
}
