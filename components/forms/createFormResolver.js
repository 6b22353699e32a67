// Metro resolves @hookform/resolvers/yup to its CommonJS build, which adds a second react-hook-form to the bundle.
import { toNestErrors } from '@hookform/resolvers';
import { ValidationError } from 'yup';

/** Returns a react-hook-form resolver that casts the input with a yup schema, or gives each field its first error. */
export function createFormResolver(schema) {
  return async (input, context, options) => {
    try {
      return { values: await schema.validate(input, { abortEarly: false, context }), errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errorsByPath = {};
      for (const { path, type, message } of error.inner) errorsByPath[path] ??= { type, message };
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    }
  };
}
