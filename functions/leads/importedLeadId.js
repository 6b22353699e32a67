import { createHash } from 'node:crypto';

export const IDENTITY_FIELD_NAMES = ['name', 'company', 'phone', 'email', 'siteAddress'];

const ID_LENGTH = 28;

/** The same row always has the same ID for one owner, so importing it again adds nothing, even after an edit. */
export function buildImportedLeadId(ownerId, lead) {
  const identity = [
    ownerId,
    ...IDENTITY_FIELD_NAMES.map((fieldName) => lead[fieldName]?.toLowerCase().replace(/\s+/g, ' ')),
  ];
  return createHash('sha256').update(JSON.stringify(identity)).digest('hex').slice(0, ID_LENGTH);
}
