import { array, object, string } from 'yup';
import { ROUNDING_INCREMENTS } from '../../domain/catalogue/priceChanges.js';
import {
  buildAdjustmentSchema,
  isUnitPrice,
  priceListDetailsSchema,
} from '../../domain/catalogue/priceListSchemas.js';
import { buildFieldTest } from '../../domain/common/fields.js';
import { MAX_PRICE_DIGIT_COUNT, MAX_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';
import { idSchema, isDocumentId } from '../requests/schemas.js';
import { buildChangesSchema, versionSchema } from '../requests/versions.js';

/** Per request, and also the number of adjustment IDs that a list remembers. */
export const MAX_ADJUSTMENT_COUNT = 100;

const PRICE_MESSAGE = `Each price must be more than 0, with up to ${MAX_PRICE_DIGIT_COUNT} digits and 2 decimals.`;
const unsignedPctSchema = buildAdjustmentSchema(DEFAULT_COMPANY_SETTINGS.locale).strict();

function arePriceChangesValid(priceChanges) {
  return Object.entries(priceChanges).every(
    ([productId, price]) => isDocumentId(productId) && (price === null || isUnitPrice(price)),
  );
}

function isChangePct(changePct) {
  return unsignedPctSchema.isValidSync(changePct.replace(/^-/, ''));
}

const adjustmentSchema = object({
  id: idSchema,
  changePct: string().required().test(buildFieldTest('percentage', isChangePct)),
  increment: string().nullable().oneOf(ROUNDING_INCREMENTS),
  productIds: array()
    .nullable()
    .max(MAX_PRODUCT_COUNT)
    .test(buildFieldTest('ids', (ids) => ids.every(isDocumentId))),
});

export const PRICE_LIST_FIELDS = {
  id: idSchema,
  expectedVersion: versionSchema,
  sourceId: idSchema.nullable(),
  changes: buildChangesSchema(priceListDetailsSchema.fields),
  adjustments: array(adjustmentSchema.required().noUnknown()).required().max(MAX_ADJUSTMENT_COUNT),
  priceChanges: object()
    .required()
    .test(buildFieldTest('prices', arePriceChangesValid, PRICE_MESSAGE)),
};
