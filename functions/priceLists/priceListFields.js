import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { object, string } from 'yup';
import { MAX_PRICE_DIGIT_COUNT } from '../../domain/common/limits.js';
import { buildFieldTest, idSchema, isDocumentId, nameSchema } from '../requests/schemas.js';

export const UNIT_PRICE_PATTERN = new RegExp(
  String.raw`^(?!0\.00$)(0|[1-9]\d{0,${MAX_PRICE_DIGIT_COUNT - 1}})\.\d{2}$`,
);

function isCalendarDate(text) {
  return /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

function isCurrencyCode(currency) {
  return Intl.supportedValuesOf('currency').includes(currency);
}

function isOnOrAfterStart(validTo, { parent }) {
  return validTo >= parent.validFrom;
}

function arePriceChangesValid(priceChanges) {
  return Object.entries(priceChanges).every(
    ([productId, price]) =>
      isDocumentId(productId) &&
      (price === null || (typeof price === 'string' && UNIT_PRICE_PATTERN.test(price))),
  );
}

const dateSchema = string()
  .defined()
  .test(buildFieldTest('calendar-date', isCalendarDate, 'Choose a valid date.'));

export const PRICE_LIST_FIELDS = {
  id: idSchema,
  name: nameSchema,
  currency: string()
    .required()
    .test(
      buildFieldTest('currency', isCurrencyCode, 'This currency isn’t known. Use a code like INR or USD.'),
    ),
  validFrom: dateSchema,
  validTo: dateSchema
    .nullable()
    .test(buildFieldTest('date-order', isOnOrAfterStart, 'The end date can’t be before the start date.')),
  priceChanges: object()
    .required()
    .test(
      buildFieldTest(
        'prices',
        arePriceChangesValid,
        `Each price must be more than 0, with up to ${MAX_PRICE_DIGIT_COUNT} digits and 2 decimals.`,
      ),
    ),
};
