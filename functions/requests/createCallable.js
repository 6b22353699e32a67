import { onCall } from 'firebase-functions/https';
import { object } from 'yup';
import { authenticateCaller } from './authenticateCaller.js';
import { convertToHttpsError } from './convertToHttpsError.js';
import { requireBoundedData } from './requireBoundedData.js';
import { requireSuperAdmin } from './requireOwner.js';

/**
 * Returns a callable function that authenticates the caller, validates the data against inputFields (yup
 * schemas by field name) and runs handler({ ...services, caller }, data).
 */
export function createCallable(services, handler, inputFields, { isAdminOnly = false, ...runtimeOptions }) {
  const inputSchema = object(inputFields).required().noUnknown().strict();

  return onCall(runtimeOptions, async (request) => {
    try {
      const caller = await authenticateCaller(services, request.auth?.token);
      if (isAdminOnly) requireSuperAdmin(caller);
      requireBoundedData(request.data);
      const data = await inputSchema.validate(request.data);
      return await handler({ ...services, caller }, data);
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}

/** Returns a callable function that only an active super admin may call. */
export function createAdminCallable(services, handler, inputFields, runtimeOptions) {
  return createCallable(services, handler, inputFields, { ...runtimeOptions, isAdminOnly: true });
}
