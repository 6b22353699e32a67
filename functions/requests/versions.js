import { HttpsError } from 'firebase-functions/https';
import { lazy, number, object } from 'yup';
import { getVersion } from '../../domain/common/changes.js';

/** A record that does not exist yet has version 0. */
export const versionSchema = number().required().integer().min(0);

/** Returns the schema of an object that has any subset of fields (yup schemas by field name). */
export function buildChangesSchema(fields) {
  return lazy((changes) => {
    const presentNames = Object.keys(fields).filter((fieldName) => changes?.[fieldName] !== undefined);
    return object(fields).pick(presentNames).required().noUnknown();
  });
}

/** Throws unless record, which is null if missing, has expectedVersion. The app then rereads the record. */
export function requireVersion(collectionName, record, expectedVersion) {
  const version = getVersion(record);
  if (version === expectedVersion) return;
  throw new HttpsError('aborted', `${collectionName} has version ${version}, expected ${expectedVersion}`, {
    userMessage: 'This was changed on another device.',
  });
}
