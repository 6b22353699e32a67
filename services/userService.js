import { orderBy } from 'firebase/firestore/lite';
import { hasChanges } from '../domain/common/changes.js';
import { listRecords } from './records.js';
import { ServiceError } from './ServiceError.js';

/** For super admins. */
export function createUserService({ firestore, callBackend, callFunction, saveRecord }) {
  /** A repeated createUser returns the stored User unchanged, so input corrected since then needs an update. */
  async function createUser(id, values) {
    const user = await callFunction('createUser', { ...values, id });
    if (hasChanges(user, values)) {
      throw new ServiceError('stale-version', `User ${id} exists with other values`);
    }
    return user;
  }

  function updateUser({ id, version }, changes) {
    return callFunction('updateUser', { id, expectedVersion: version, changes });
  }

  function saveUser({ id, record, values }) {
    return saveRecord({
      collectionName: 'User',
      id,
      record,
      values,
      writeChanges: (changes, baseRecord) =>
        baseRecord ? updateUser(baseRecord, changes) : createUser(id, changes),
      // Each call also repairs an Auth account whose last update failed.
      isAlwaysSent: true,
    });
  }

  function setUserActive({ record, active }) {
    return saveRecord({
      collectionName: 'User',
      id: record.id,
      record,
      values: { active },
      writeChanges: (changes, { id, version }) =>
        callFunction('setUserActive', { id, expectedVersion: version, active }),
    });
  }

  return {
    listUsers: () => callBackend(() => listRecords(firestore, 'User', orderBy('name'))),
    saveUser,
    setUserActive,
  };
}
