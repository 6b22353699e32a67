import { array, number, object, string } from 'yup';
import { IMPORT_BATCH_SIZE, MAX_NAME_LENGTH } from '../../domain/limits.js';
import { idSchema } from '../requests/schemas.js';
import { applyImport } from './applyImport.js';
import { previewImport } from './previewImport.js';
import { IMPORT_FIELDS, MAX_VALUES } from './productFields.js';

// A request holds a whole workbook and the catalogue in memory.
const IMPORT_RUNTIME = { memory: '2GiB', timeoutSeconds: 120, concurrency: 2 };

const textSchema = string().trim().min(1).max(MAX_NAME_LENGTH);
const sideSchema = number().required().integer().positive().max(MAX_VALUES.size);
const priceListIdSchema = idSchema.notRequired().defined();
const columnIndexSchema = number().integer().min(0).nullable().defined();

function buildAmountSchema(pattern, maxValue) {
  const isInRange = (value) => value === undefined || (Number(value) > 0 && Number(value) <= maxValue);
  return string()
    .matches(pattern)
    .test('range', ({ path }) => `${path} must be above 0 and at most ${maxValue}`, isInRange);
}

const productSchema = object({
  code: textSchema.required(),
  name: textSchema,
  brand: textSchema,
  finish: textSchema,
  colour: textSchema,
  sizeMm: object({ w: sideSchema, h: sideSchema }).noUnknown(),
  piecesPerBox: number().integer().positive().max(MAX_VALUES.piecesPerBox),
  boxCoverageM2: buildAmountSchema(/^(0|[1-9]\d*)(\.\d{0,3}[1-9])?$/, MAX_VALUES.boxCoverage),
  unitPrice: buildAmountSchema(/^(0|[1-9]\d*)\.\d{2}$/, MAX_VALUES.price),
}).noUnknown();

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
