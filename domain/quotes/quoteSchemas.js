import { boolean, lazy, object, string } from 'yup';
import { addCalendarDays } from '../common/calendarDates.js';
import { buildPercentSchema, buildTextSchema, makeOptional } from '../common/fields.js';
import { MAX_NOTE_LENGTH, MAX_VALIDITY_DAY_COUNT, MAX_WASTE_PCT } from '../common/limits.js';
import { getDiscountLimitPct } from '../company/roles.js';
import { validateDiscounts } from './draftIssues.js';
import { buildAreaSchema, buildConstantSchema, buildSurfacesSchema } from './measurementSchemas.js';

/** buildDiscounts(discountPct) returns the two discounts whose combined effect must be within the limit too. */
function buildDiscountSchema({ role, locale }, buildDiscounts) {
  const maxPct = getDiscountLimitPct(role);
  const fieldSchema = buildPercentSchema({
    locale,
    maxPct,
    limitMessage: `Your discount limit is ${maxPct}%`,
  });

  return fieldSchema.test('combined-discount', (discountPct, { createError }) => {
    if (discountPct === '0' || !fieldSchema.isValidSync(discountPct, { strict: true })) return true;
    const message = validateDiscounts(buildDiscounts(discountPct), { role, locale });
    return message ? createError({ message }) : true;
  });
}

/** The input gives either a typed area or, with isMeasured, surfaces. */
export function buildQuoteLineSchema({ role, locale, overallDiscountPct = '0' }) {
  return lazy(({ unit, isMeasured }) =>
    object({
      roomName: buildTextSchema(),
      unit: string(),
      isMeasured: boolean(),
      area: isMeasured ? buildConstantSchema(null) : buildAreaSchema({ unit, locale }),
      surfaces: isMeasured ? buildSurfacesSchema({ unit, locale }) : buildConstantSchema([]),
      wastePct: buildPercentSchema({ locale, maxPct: MAX_WASTE_PCT }),
      discountPct: buildDiscountSchema({ role, locale }, (lineDiscountPct) => ({
        lineDiscountPct,
        overallDiscountPct,
      })),
    }),
  );
}

/** lineDiscountPct is the highest discount of the quote's lines. */
export function buildQuoteSchema({ role, locale, currentDate, lineDiscountPct }) {
  const maxValidUntil = addCalendarDays(currentDate, MAX_VALIDITY_DAY_COUNT);
  return object({
    leadId: string().required('Choose a client'),
    siteName: buildTextSchema(),
    validUntil: string().test(
      'validity',
      'Choose a validity date within a year',
      (date) => date <= maxValidUntil,
    ),
    discountPct: buildDiscountSchema({ role, locale }, (overallDiscountPct) => ({
      lineDiscountPct,
      overallDiscountPct,
    })),
  });
}

export const rejectionSchema = object({ reason: makeOptional(buildTextSchema(MAX_NOTE_LENGTH)) });
