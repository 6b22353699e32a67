import { array, boolean, object, string } from 'yup';
import { IMPORT_FIELDS, PRICE_BASIS_LABELS } from '../../domain/catalogue/importFields.js';
import { isUnitPrice } from '../../domain/catalogue/priceListSchemas.js';
import { buildFieldTest, buildRequiredTextSchema } from '../../domain/common/fields.js';
import { IMPORT_BATCH_SIZE, MAX_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { PRODUCT_FIELDS } from '../products/productFields.js';
import { buildSheetFields, idSchema } from '../requests/schemas.js';
import { versionSchema } from '../requests/versions.js';

const priceListIdSchema = idSchema.notRequired().defined();

const productSchema = object(PRODUCT_FIELDS)
  .partial()
  .shape({
    code: PRODUCT_FIELDS.code,
    expectedVersion: versionSchema,
    unitPrice: string().test(buildFieldTest('price', isUnitPrice)),
  })
  .noUnknown();

const QUESTION_KINDS = ['match', 'price'];
const answerSchema = object({
  code: string().required(),
  kind: string().required().oneOf(QUESTION_KINDS),
  isAccepted: boolean().required(),
});

export const PREVIEW_IMPORT_FIELDS = {
  ...buildSheetFields(Object.keys(IMPORT_FIELDS)),
  priceListId: priceListIdSchema,
  priceBasis: string().oneOf(Object.keys(PRICE_BASIS_LABELS)).nullable(),
  answers: array(answerSchema.required()).max(MAX_PRODUCT_COUNT * QUESTION_KINDS.length),
  defaultBrand: buildRequiredTextSchema('Enter a brand').notRequired(),
};

export const APPLY_IMPORT_FIELDS = {
  products: array(productSchema.required()).required().max(IMPORT_BATCH_SIZE),
  priceListId: priceListIdSchema,
  expectedPriceListVersion: versionSchema.nullable(),
};
