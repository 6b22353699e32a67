import { doc, getDoc } from 'firebase/firestore/lite';
import isEqual from 'fast-deep-equal';
import { buildRevisionPath } from '../domain/catalogue/revisions.js';
import { findRecord, listRecords } from './records.js';

/**
 * Returns listCurrentRecords(ids), which lists those records of collectionName, or all of them if ids is null.
 * A repeat reads the collection's revision and downloads only the changed records. If there are none, it returns
 * the same array. parseRecord converts each downloaded record, and must keep its id and version.
 */
export function createRevisionCache(
  { auth, firestore, callBackend },
  collectionName,
  parseRecord = (record) => record,
) {
  let cache = null;

  auth.onAuthStateChanged((authUser) => {
    if (!authUser) cache = null;
  });

  async function downloadRecords(ids) {
    const readRecords = () =>
      ids === null
        ? listRecords(firestore, collectionName)
        : Promise.all(ids.map((id) => findRecord(firestore, collectionName, id)));
    const records = await callBackend(readRecords, { isLongRunning: true });
    return records.filter(Boolean).map(parseRecord);
  }

  async function updateRecords({ ids, records }) {
    const revision = await callBackend(() => getDoc(doc(firestore, buildRevisionPath(collectionName))));
    const cachedVersions = new Map(records.map(({ id, version }) => [id, version]));
    const changedIds = Object.entries(revision.data() ?? {})
      .filter(([id, version]) => (ids === null || ids.includes(id)) && version !== cachedVersions.get(id))
      .map(([id]) => id);
    if (changedIds.length === 0) return records;
    return [...records.filter(({ id }) => !changedIds.includes(id)), ...(await downloadRecords(changedIds))];
  }

  return async function listCurrentRecords(ids) {
    const records = isEqual(cache?.ids, ids) ? await updateRecords(cache) : await downloadRecords(ids);
    cache = { ids, records };
    return records;
  };
}
