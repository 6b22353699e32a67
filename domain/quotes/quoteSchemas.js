import { object, string } from 'yup';
import { addCalendarDays } from '../common/calendarDates.js';
import { buildPercentSchema, buildTextSchema, makeOptional } from '../common/fields.js';
import { DISCOUNT_DECIMAL_PLACES, MAX_NOTE_LENGTH, MAX_VALIDITY_DAY_COUNT } from '../common/limits.js';
import { getDiscountLimitPct } from '../company/roles.js';
import { validateDiscounts } from './draftIssues.js';

/** buildDiscounts(discountPct) returns the two discounts whose combined effect must be within the limit too. */
export function buildDiscountSchema({ role, locale, maxDecimalPlaces }, buildDiscounts) {
  const maxPct = getDiscountLimitPct(role);
  const fieldSchema = buildPercentSchema({
    locale,
    maxPct,
    maxDecimalPlaces,
    limitMessage: `Your discount limit is ${maxPct}%`,
  });

  return fieldSchema.test('combined-discount', (discountPct, { createError }) => {
    if (discountPct === '0' || !fieldSchema.isValidSync(discountPct, { strict: true })) return true;
    const message = validateDiscounts(buildDiscounts(discountPct), { role, locale });
    return message ? createError({ message }) : true;
  });
}

/** lineDiscountPct is the highest discount of the quote's lines. */
export function buildQuoteSchema({ role, locale, currentDate, lineDiscountPct }) {
  const maxValidUntil = addCalendarDays(currentDate, MAX_VALIDITY_DAY_COUNT);
  return object({
    leadId: string().required('Choose a client'),
    siteName: buildTextSchema(),
    note: buildTextSchema(MAX_NOTE_LENGTH),
    validUntil: string().test(
      'validity',
      'Choose a validity date within a year',
      (date) => date <= maxValidUntil,
    ),
    discountPct: buildDiscountSchema(
      { role, locale, maxDecimalPlaces: DISCOUNT_DECIMAL_PLACES },
      (overallDiscountPct) => ({
        lineDiscountPct,
        overallDiscountPct,
      }),
    ),
  });
}

export const rejectionSchema = object({ reason: makeOptional(buildTextSchema(MAX_NOTE_LENGTH)) });
