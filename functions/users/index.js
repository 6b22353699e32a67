import { createAdminCallable } from '../requests/createCallable.js';
import { DEFAULT_RUNTIME } from '../requests/runtimeOptions.js';
import { createUser } from './createUser.js';
import { updateUser } from './updateUser.js';
import { NEW_USER_FIELDS, USER_ACTIVE_FIELDS, USER_PROFILE_FIELDS } from './userFields.js';

export function createUserFunctions(services) {
  return {
    createUser: createAdminCallable(services, createUser, NEW_USER_FIELDS, DEFAULT_RUNTIME),
    setUserActive: createAdminCallable(services, updateUser, USER_ACTIVE_FIELDS, DEFAULT_RUNTIME),
    updateUser: createAdminCallable(services, updateUser, USER_PROFILE_FIELDS, DEFAULT_RUNTIME),
  };
}
