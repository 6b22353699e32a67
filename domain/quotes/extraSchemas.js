import { mixed, object, string } from 'yup';
import { priceListDetailsSchema } from '../catalogue/priceListSchemas.js';
import {
  buildDecimalSchema,
  buildPositiveDecimalSchema,
  buildRequiredTextSchema,
  buildTextSchema,
} from '../common/fields.js';
import { AREA_DECIMAL_PLACES, MAX_AREA_M2, MAX_UNIT_PRICE } from '../common/limits.js';
import { ID_PATTERN } from '../media/mediaPaths.js';
import { AREA_UNIT_LABELS } from './area.js';

export const QUANTITY_DECIMAL_PLACES = 3;
const MAX_QUANTITY = 1_000_000;
const MAX_UNIT_LENGTH = 20;

const COMMON_FIELDS = {
  id: string().required().matches(ID_PATTERN),
  name: buildRequiredTextSchema('Enter a name'),
  unit: buildTextSchema(MAX_UNIT_LENGTH),
};

function validateRate(rate) {
  if (rate.lessThan(0)) return 'Enter 0 or more';
  return rate.greaterThan(MAX_UNIT_PRICE) ? 'This number is too large' : null;
}

function buildRateSchema(options) {
  return buildDecimalSchema({ ...options, minDecimalPlaces: 2, validateRange: validateRate });
}

export function buildExtraSchema({ locale }) {
  return object({
    ...COMMON_FIELDS,
    quantity: buildPositiveDecimalSchema({
      locale,
      maxValue: MAX_QUANTITY,
      maxDecimalPlaces: QUANTITY_DECIMAL_PLACES,
    }),
    rate: buildRateSchema({ locale, requiredMessage: 'Enter a rate' }),
  })
    .required()
    .noUnknown();
}

/** A preset's rate and coverage are optional. Its currency is null when its rate is. */
export function buildExtraPresetSchema({ locale }) {
  const coverageSchema = object({
    area: buildPositiveDecimalSchema({
      locale,
      maxValue: MAX_AREA_M2,
      maxDecimalPlaces: AREA_DECIMAL_PLACES,
    }),
    unit: string().required().oneOf(Object.keys(AREA_UNIT_LABELS)),
  });
  const noCurrencySchema = mixed()
    .nullable()
    .defined()
    .oneOf([null])
    .transform(() => null);

  return object({
    ...COMMON_FIELDS,
    rate: buildRateSchema({ locale, emptyValue: null }),
    currency: mixed().when('rate', ([rate]) =>
      rate === null ? noCurrencySchema : priceListDetailsSchema.fields.currency,
    ),
    coverage: coverageSchema
      .noUnknown()
      .defined()
      .nullable()
      .transform((coverage) => (coverage.area.trim() ? coverage : null)),
  })
    .required()
    .noUnknown();
}
