import { object, string } from 'yup';
import { buildPhoneSchema, buildRequiredTextSchema, buildTextSchema, emailSchema } from '../common/fields.js';
import { ROLE_LABELS } from './roles.js';

export const passwordResetSchema = object({ email: emailSchema.required('Enter your email') });

export const signInSchema = passwordResetSchema.shape({ password: string().required('Enter your password') });

export function buildUserSchema({ phoneCountry }) {
  return object({
    name: buildRequiredTextSchema('Enter their name'),
    email: emailSchema.required('Enter their email'),
    phone: buildPhoneSchema(phoneCountry),
    role: string().required().oneOf(Object.keys(ROLE_LABELS)),
    region: buildTextSchema(),
  });
}
