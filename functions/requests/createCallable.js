import { onCall } from 'firebase-functions/https';
import { object } from 'yup';
import { authenticateCaller } from './authenticateCaller.js';
import { convertToHttpsError } from './convertToHttpsError.js';

/**
 * Returns a callable function that authenticates the caller, validates the data against inputFields (yup
 * schemas by field name) and runs handler({ ...services, caller }, data).
 */
export function createCallable(services, handler, inputFields, runtimeOptions) {
  const inputSchema = object(inputFields).required().noUnknown().strict();

  return onCall(runtimeOptions, async (request) => {
    try {
      const caller = await authenticateCaller(services, request.auth?.token);
      const data = await inputSchema.validate(request.data);
      return await handler({ ...services, caller }, data);
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}
