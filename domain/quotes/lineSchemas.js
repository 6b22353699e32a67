import { lazy, mixed, object, string } from 'yup';
import { Decimal } from '../common/decimal.js';
import {
  buildDecimalSchema,
  buildPercentSchema,
  buildPositiveIntegerSchema,
  buildTextSchema,
  castIfValid,
} from '../common/fields.js';
import { MAX_AREA_M2, MAX_WASTE_PCT } from '../common/limits.js';
import { buildAreaSchema, buildConstantSchema, buildSurfacesSchema } from './measurementSchemas.js';
import { applyBoxCount, resolveNetRate } from './negotiation.js';
import { applyQuantity, isQuantityRetained } from './quantityInput.js';
import { buildDiscountSchema } from './quoteSchemas.js';

/** Validates only the fields that give the quantity. Its result has `retained` only while that applies. */
function buildQuantitySchema(input, { line, locale }) {
  const source = isQuantityRetained(input) ? 'retained' : input.method;
  const maxBoxCount = new Decimal(MAX_AREA_M2).dividedToIntegerBy(line.boxCoverageM2).toNumber();
  const unusedSchema = buildConstantSchema(null);

  return object({
    retained: source === 'retained' ? mixed() : unusedSchema,
    area: source === 'area' ? buildAreaSchema({ unit: input.unit, locale }) : unusedSchema,
    surfaces:
      source === 'room' ? buildSurfacesSchema({ unit: input.roomUnit, locale }) : buildConstantSchema([]),
    boxes: source === 'boxes' ? buildPositiveIntegerSchema({ locale, maxValue: maxBoxCount }) : unusedSchema,
    wastePct: source === 'boxes' ? unusedSchema : buildPercentSchema({ locale, maxPct: MAX_WASTE_PCT }),
  });
}

/** Returns line with the quantity that input gives, or null while that is invalid. */
export function findMeasuredLine(input, { line, locale }) {
  const values = castIfValid(buildQuantitySchema(input, { line, locale }), input);
  return values && applyQuantity(line, values);
}

function buildNetRateSchema(input, options) {
  function validateRange(rate) {
    const line = findMeasuredLine(input, options) ?? applyBoxCount(options.line, 1);
    return (
      resolveNetRate(line, { amount: rate.toFixed(2), unit: input.rateUnit }, options).errorMessage ?? null
    );
  }

  return buildDecimalSchema({
    locale: options.locale,
    requiredMessage: 'Enter a rate or a discount',
    validateRange,
  });
}

/**
 * options are { line, role, locale, currency, overallDiscountPct }. The input's priceField names the one of
 * discountPct and netRate that the user typed.
 */
export function buildQuoteLineSchema(options) {
  const { overallDiscountPct } = options;
  const discountSchema = buildDiscountSchema(options, (lineDiscountPct) => ({
    lineDiscountPct,
    overallDiscountPct,
  }));

  return lazy((input) =>
    buildQuantitySchema(input, options).shape({
      roomName: buildTextSchema(),
      discountPct: input.priceField === 'discountPct' ? discountSchema : string(),
      netRate: input.priceField === 'netRate' ? buildNetRateSchema(input, options) : string(),
    }),
  );
}
