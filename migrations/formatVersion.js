import { FORMAT_PATH, FORMAT_VERSION } from '../domain/common/dataFormat.js';

/** A project without users is new, and so has the current format. */
export async function getStoredFormatVersion({ firestore }) {
  const formatSnapshot = await firestore.doc(FORMAT_PATH).get();
  if (formatSnapshot.exists) return formatSnapshot.get('version');
  const { empty } = await firestore.collection('User').limit(1).get();
  return empty ? FORMAT_VERSION : 1;
}

export async function writeFormatVersion({ firestore }) {
  await firestore.doc(FORMAT_PATH).set({ version: FORMAT_VERSION });
}
