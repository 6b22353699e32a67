import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import { buildQueryTokens } from '../domain/common/searchTokens.js';
import { convertToListItem } from './records.js';

export const PAGE_SIZE = 25;

/** A cursor is serializable and keeps a timestamp's full precision, so no record repeats or is skipped. */
function buildCursor(snapshot, orderField) {
  const value = snapshot.get(orderField);
  return value instanceof Timestamp
    ? { id: snapshot.id, timestamp: value.toJSON() }
    : { id: snapshot.id, value };
}

function startAfterCursor({ id, timestamp, value }) {
  return startAfter(timestamp ? Timestamp.fromJSON(timestamp) : value, id);
}

/** Returns { items, nextCursor }. nextCursor is null on the last page. */
export async function listPage(
  firestore,
  { collectionName, filters, orderField, direction = 'desc', cursor, pageSize = PAGE_SIZE },
) {
  const { docs } = await getDocs(
    query(
      collection(firestore, collectionName),
      ...filters,
      orderBy(orderField, direction),
      orderBy(documentId(), direction),
      ...(cursor ? [startAfterCursor(cursor)] : []),
      limit(pageSize),
    ),
  );
  const nextCursor = docs.length === pageSize ? buildCursor(docs[pageSize - 1], orderField) : null;
  return { items: docs.map(convertToListItem), nextCursor };
}

/**
 * Like listPage, for records that match every word of searchText and isMatch. A query may hold one
 * array-contains, so Firestore matches the longest word and the others are matched here.
 * Only the last page can be empty.
 */
export async function searchPage(firestore, { searchText, filters, isMatch = () => true, ...pageOptions }) {
  const tokens = buildQueryTokens(searchText);
  const tokenFilters = tokens.slice(0, 1).map((token) => where('searchTokens', 'array-contains', token));
  const page = await listPage(firestore, { ...pageOptions, filters: [...filters, ...tokenFilters] });
  const items = page.items.filter(
    (record) =>
      record.isUnreadable ||
      (isMatch(record) && tokens.every((token) => record.searchTokens.includes(token))),
  );

  if (items.length > 0 || page.nextCursor === null) return { items, nextCursor: page.nextCursor };
  return searchPage(firestore, { ...pageOptions, searchText, filters, isMatch, cursor: page.nextCursor });
}
