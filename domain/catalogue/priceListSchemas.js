import { boolean, object, string } from 'yup';
import { isCalendarDate } from '../common/calendarDates.js';
import { CURRENCY_CODES } from '../common/currencies.js';
import { Decimal } from '../common/decimal.js';
import {
  buildDecimalSchema,
  buildFieldTest,
  buildPositiveDecimalSchema,
  buildRequiredTextSchema,
  buildTextSchema,
} from '../common/fields.js';
import { MAX_UNIT_PRICE } from '../common/limits.js';

const MONEY_PATTERN = /^(0|[1-9]\d*)\.\d{2}$/;

const currencyTest = buildFieldTest(
  'currency',
  (currency) => CURRENCY_CODES.includes(currency),
  'This currency isn’t known. Use a code like INR or USD.',
  'Use a code like INR or USD',
);

const dateOrderTest = buildFieldTest(
  'date-order',
  (validTo, { parent }) => parent.validFrom === undefined || validTo >= parent.validFrom,
  'The end date can’t be before the start date.',
  'Can’t be before the start',
);

const dateSchema = string()
  .defined()
  .test(buildFieldTest('calendar-date', isCalendarDate, 'Choose a valid date.'));

export const priceListDetailsSchema = object({
  name: buildRequiredTextSchema('Enter a name'),
  currency: buildTextSchema().uppercase().test(currencyTest),
  validFrom: dateSchema,
  validTo: dateSchema.nullable().test(dateOrderTest),
  isArchived: boolean(),
});

/** An empty price is cast to null, which removes the product from the list. */
export function buildPriceSchema(locale) {
  return buildPositiveDecimalSchema({
    locale,
    maxValue: MAX_UNIT_PRICE,
    limitMessage: 'This number is too large',
    emptyValue: null,
  });
}

/** Returns whether price is one that buildPriceSchema accepts, in its stored form with two decimals. */
export function isUnitPrice(price) {
  if (typeof price !== 'string' || !MONEY_PATTERN.test(price)) return false;
  const amount = new Decimal(price);
  return amount.greaterThan(0) && amount.lessThanOrEqualTo(MAX_UNIT_PRICE);
}

export function buildAdjustmentSchema(locale) {
  const validateRange = (changePct) =>
    changePct.greaterThan(0) && changePct.lessThan(100) ? null : 'Enter more than 0 and less than 100';
  return buildDecimalSchema({ locale, requiredMessage: 'Enter a percentage', validateRange });
}
