import { orderBy } from 'firebase/firestore/lite';
import { listRecords } from './records.js';

/** For super admins. */
export function createUserService({ firestore, callBackend, callFunction }) {
  return {
    listUsers: () => callBackend(() => listRecords(firestore, 'User', orderBy('name'))),
    createUser: (user) => callFunction('createUser', user),
    updateUser: (user) => callFunction('updateUser', user),
    setUserActive: ({ id, active }) => callFunction('setUserActive', { id, active }),
  };
}
