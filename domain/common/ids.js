import { customAlphabet } from 'nanoid/non-secure';

const ALPHANUMERIC_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

/** Returns a document ID in Firestore's own format. IDs are not secrets: rules decide access. */
export const generateId = customAlphabet(ALPHANUMERIC_CHARACTERS, 20);
