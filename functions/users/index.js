import { createAdminCallable } from '../requests/createCallable.js';
import { DEFAULT_RUNTIME } from '../requests/runtimeOptions.js';
import { createUser } from './createUser.js';
import { setUserActive, updateUser } from './updateUser.js';
import { NEW_USER_FIELDS, USER_ACTIVE_FIELDS, USER_CHANGE_FIELDS } from './userFields.js';

export function createUserFunctions(services) {
  return {
    createUser: createAdminCallable(services, createUser, NEW_USER_FIELDS, DEFAULT_RUNTIME),
    setUserActive: createAdminCallable(services, setUserActive, USER_ACTIVE_FIELDS, DEFAULT_RUNTIME),
    updateUser: createAdminCallable(services, updateUser, USER_CHANGE_FIELDS, DEFAULT_RUNTIME),
  };
}
