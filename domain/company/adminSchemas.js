import { array, object, string } from 'yup';
import {
  MAX_LIST_ITEM_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PRICE_DIGIT_COUNT,
  MAX_QUANTITY_DIGIT_COUNT,
  MAX_VALIDITY_DAY_COUNT,
} from '../common/limits.js';
import {
  buildDecimalSchema,
  buildPercentSchema,
  buildTextSchema,
  emailSchema,
  makeOptional,
} from '../common/fields.js';
import { buildPhoneSchema } from '../crm/leadSchemas.js';

function buildPositiveSchema(locale, { maxDigitCount = MAX_QUANTITY_DIGIT_COUNT, ...options }) {
  function findRangeError(value) {
    if (value.lessThanOrEqualTo(0)) return 'Enter more than 0';
    return value.lessThan(10 ** maxDigitCount) ? null : 'This number is too large';
  }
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
      'Can’t be before the start',
      (validTo, { parent }) => validTo === null || validTo >= parent.validFrom,
    ),
});

/** An empty price is cast to null, which removes the product from the list. */
export function buildPriceSchema(locale) {
  return buildPositiveSchema(locale, { emptyValue: null, maxDigitCount: MAX_PRICE_DIGIT_COUNT });
}

export function buildAdjustmentSchema(locale) {
  const findRangeError = (changePct) =>
    changePct.greaterThan(0) && changePct.lessThan(100) ? null : 'Enter more than 0 and less than 100';
  return buildDecimalSchema({ locale, requiredMessage: 'Enter a percentage', findRangeError });
}

function splitDistinctLines(text) {
  const lines = text.split('\n').map((line) => line.trim());
  return [...new Set(lines.filter(Boolean))];
}

// The length test is on the array, because a text field cannot show the error of an element.
const nameListSchema = array()
  .transform((value, text) => splitDistinctLines(text))
  .max(MAX_LIST_ITEM_COUNT, `Use ${MAX_LIST_ITEM_COUNT} lines or fewer`)
  .test('name-length', `Use ${MAX_NAME_LENGTH} characters or fewer on each line`, (names) =>
    names.every((name) => name.length <= MAX_NAME_LENGTH),
  );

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
