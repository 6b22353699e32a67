import { orderBy } from 'firebase/firestore/lite';
import { listRecords } from './records.js';

/** For super admins. */
export function createUserService({ firestore, callBackend }) {
  return {
    listUsers: () => callBackend(() => listRecords(firestore, 'User', orderBy('name'))),
  };
}
