import { object, string } from 'yup';
import { priceListDetailsSchema } from '../catalogue/priceListSchemas.js';
import {
  buildPhoneSchema,
  buildPositiveDecimalSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  emailSchema,
} from '../common/fields.js';
import { ROLE_LABELS } from './roles.js';

const MAX_TARGET_AMOUNT = 1e13;

export const passwordResetSchema = object({ email: emailSchema.required('Enter your email') });

export const signInSchema = passwordResetSchema.shape({ password: string().required('Enter your password') });

/** An empty amount is cast to no target. */
function buildMonthlyTargetSchema(locale) {
  return object({
    amount: buildPositiveDecimalSchema({
      locale,
      minDecimalPlaces: 2,
      maxValue: MAX_TARGET_AMOUNT,
      limitMessage: 'This number is too large',
    }),
    currency: priceListDetailsSchema.fields.currency,
  })
    .noUnknown()
    .nullable()
    .default(null)
    .transform((target) => (target.amount.trim() ? target : null));
}

export function buildUserSchema({ locale, phoneCountry }) {
  return object({
    name: buildRequiredTextSchema('Enter their name'),
    email: emailSchema.required('Enter their email'),
    phone: buildPhoneSchema(phoneCountry),
    role: string().required().oneOf(Object.keys(ROLE_LABELS)),
    region: buildTextSchema(),
    monthlyTarget: buildMonthlyTargetSchema(locale),
  });
}
