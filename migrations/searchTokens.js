import { isDeepStrictEqual } from 'node:util';
import { buildLeadSearchTokens, buildQuoteSearchTokens } from '../domain/common/searchTokens.js';
import { updateDocuments } from './documentUpdates.js';

function updateSearchTokens(query, buildTokens) {
  return updateDocuments(query, (record) => {
    const searchTokens = buildTokens(record);
    return isDeepStrictEqual(searchTokens, record.searchTokens) ? {} : { searchTokens };
  });
}

export async function rebuildSearchTokens({ firestore }) {
  // A lead with a later version was saved in format 2, with current tokens.
  await updateSearchTokens(firestore.collection('Lead').where('version', '==', 1), buildLeadSearchTokens);
  await updateSearchTokens(firestore.collection('Quote'), buildQuoteSearchTokens);
}
