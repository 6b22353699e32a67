import { array, boolean, number, object, string } from 'yup';
import { IMPORT_FIELDS, PRICE_BASIS_LABELS } from '../../domain/catalogue/importFields.js';
import { isUnitPrice } from '../../domain/catalogue/priceListSchemas.js';
import { buildFieldTest, buildRequiredTextSchema } from '../../domain/common/fields.js';
import { IMPORT_BATCH_SIZE, MAX_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { PRODUCT_FIELDS } from '../products/productFields.js';
import { idSchema } from '../requests/schemas.js';
import { versionSchema } from '../requests/versions.js';

const priceListIdSchema = idSchema.notRequired().defined();
const columnIndexSchema = number().integer().min(0).nullable().defined();
const columnIndexFields = Object.fromEntries(
  Object.keys(IMPORT_FIELDS).map((field) => [field, columnIndexSchema]),
);

const productSchema = object(PRODUCT_FIELDS)
  .omit(['active'])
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
  fileName: string().required(),
  fileBase64: string().defined(),
  priceListId: priceListIdSchema,
  columnMapping: object(columnIndexFields).noUnknown().nullable(),
  priceBasis: string().oneOf(Object.keys(PRICE_BASIS_LABELS)).nullable(),
  answers: array(answerSchema.required()).max(MAX_PRODUCT_COUNT * QUESTION_KINDS.length),
  defaultBrand: buildRequiredTextSchema('Enter a brand').notRequired(),
};

export const APPLY_IMPORT_FIELDS = {
  products: array(productSchema.required()).required().max(IMPORT_BATCH_SIZE),
  priceListId: priceListIdSchema,
  expectedPriceListVersion: versionSchema.nullable(),
};
