import { array, object, string } from 'yup';
import { MAX_NOTE_LENGTH } from '../limits.js';
import {
  buildDecimalSchema,
  buildPercentSchema,
  buildTextSchema,
  emailSchema,
  makeOptional,
} from './fields.js';
import { buildPhoneSchema } from './leadSchemas.js';

const MAX_VALIDITY_DAY_COUNT = 365;

function buildPositiveSchema(locale, options) {
  const findRangeError = (value) => (value.greaterThan(0) ? null : 'Enter more than 0');
  return buildDecimalSchema({ locale, requiredMessage: 'Required', findRangeError, ...options });
}

export function buildUserSchema({ phoneCountry }) {
  return object({
    name: buildTextSchema().required('Enter their name'),
    email: emailSchema.required('Enter their email'),
    phone: buildPhoneSchema(phoneCountry),
  });
}

export function buildProductSchema({ locale }) {
  const integerSchema = buildPositiveSchema(locale, { maxDecimalPlaces: 0 });

  return object({
    code: buildTextSchema().required('Enter a code'),
    name: buildTextSchema().required('Enter a name'),
    brand: buildTextSchema().required('Enter a brand'),
    finish: buildTextSchema(),
    colour: buildTextSchema(),
    widthMm: integerSchema,
    heightMm: integerSchema,
    piecesPerBox: integerSchema,
    boxCoverageM2: buildPositiveSchema(locale, { maxDecimalPlaces: 4 }),
  });
}

export const priceListDetailsSchema = object({
  name: buildTextSchema().required('Enter a name'),
  currency: string()
    .trim()
    .uppercase()
    .matches(/^[A-Z]{3}$/, 'Use a code like INR or USD'),
  validTo: string()
    .nullable()
    .test(
      'date-order',
      'Must be after the start',
      (validTo, { parent }) => validTo === null || validTo >= parent.validFrom,
    ),
});

/** An empty price is cast to null, which removes the product from the list. */
export function buildPriceSchema(locale) {
  return buildPositiveSchema(locale, { emptyValue: null });
}

export function buildAdjustmentSchema(locale) {
  const findRangeError = (changePct) =>
    changePct.greaterThan(0) && changePct.lessThan(100) ? null : 'Enter more than 0 and less than 100';
  return buildDecimalSchema({ locale, requiredMessage: 'Enter a percentage', findRangeError });
}

/** Casts text with one name per line to its distinct names. */
const nameListSchema = array(buildTextSchema()).transform((value, text) => [
  ...new Set(
    text
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean),
  ),
]);

export function buildCompanySchema({ locale }) {
  const noteSchema = buildTextSchema(MAX_NOTE_LENGTH);
  const findValidityError = (dayCount) =>
    dayCount.greaterThan(0) && dayCount.lessThanOrEqualTo(MAX_VALIDITY_DAY_COUNT)
      ? null
      : `Enter 1 to ${MAX_VALIDITY_DAY_COUNT}`;

  return object({
    name: buildTextSchema().required('Enter the company’s name'),
    address: noteSchema,
    phone: buildTextSchema(),
    email: emailSchema,
    taxId: buildTextSchema(),
    bankDetails: noteSchema,
    quoteTerms: noteSchema,
    taxNote: noteSchema,
    taxLabel: makeOptional(buildTextSchema()),
    taxRatePct: buildPercentSchema({
      locale,
      maxPct: 100,
      limitMessage: 'The limit is 100%',
      emptyValue: null,
    }),
    defaultValidityDays: buildPositiveSchema(locale, {
      maxDecimalPlaces: 0,
      findRangeError: findValidityError,
    }),
    phoneCountry: string().required('Choose a country'),
    regions: nameListSchema,
    channels: nameListSchema,
    leadSources: nameListSchema,
  });
}
