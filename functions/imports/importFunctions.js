import { array, number, object, string } from 'yup';
import { IMPORT_BATCH_SIZE } from '../../domain/common/limits.js';
import { UNIT_PRICE_PATTERN } from '../priceLists/priceListFields.js';
import { PRODUCT_FIELDS } from '../products/productFields.js';
import { idSchema } from '../requests/schemas.js';
import { applyImport } from './applyImport.js';
import { previewImport } from './previewImport.js';
import { IMPORT_FIELDS } from './importFields.js';

// A request holds a whole workbook and the catalogue in memory.
const IMPORT_RUNTIME = { memory: '2GiB', timeoutSeconds: 120, concurrency: 2 };

const priceListIdSchema = idSchema.notRequired().defined();
const columnIndexSchema = number().integer().min(0).nullable().defined();

const productSchema = object(PRODUCT_FIELDS)
  .omit(['id', 'active'])
  .partial()
  .shape({ code: PRODUCT_FIELDS.code, unitPrice: string().matches(UNIT_PRICE_PATTERN) })
  .noUnknown();

const PREVIEW_INPUT_FIELDS = {
  fileName: string().required(),
  fileBase64: string().defined(),
  priceListId: priceListIdSchema,
  columnMapping: object(
    Object.fromEntries(Object.keys(IMPORT_FIELDS).map((field) => [field, columnIndexSchema])),
  )
    .noUnknown()
    .nullable(),
  priceBasis: string().oneOf(['box', 'm2', 'sqft']).nullable(),
};
const APPLY_INPUT_FIELDS = {
  products: array(productSchema.required()).required().max(IMPORT_BATCH_SIZE),
  priceListId: priceListIdSchema,
};

export function createImportFunctions(createAdminCallable) {
  return {
    previewImport: createAdminCallable(previewImport, PREVIEW_INPUT_FIELDS, IMPORT_RUNTIME),
    applyImport: createAdminCallable(applyImport, APPLY_INPUT_FIELDS, IMPORT_RUNTIME),
  };
}
