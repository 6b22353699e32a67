import isEqual from 'fast-deep-equal';
import { MAX_PRICE_DIGIT_COUNT } from '../../domain/common/limits.js';

/** The keys are those of columnMapping. A new product needs every isRequired field. */
export const IMPORT_FIELDS = {
  code: { label: 'Code', property: 'code', isRequired: true },
  name: { label: 'Name', property: 'name', isRequired: true },
  brand: { label: 'Brand', property: 'brand', isRequired: true },
  finish: { label: 'Finish', property: 'finish' },
  colour: { label: 'Colour', property: 'colour' },
  size: { label: 'Size', property: 'sizeMm', isRequired: true },
  piecesPerBox: { label: 'Pieces per box', property: 'piecesPerBox', isRequired: true },
  boxCoverage: { label: 'Box coverage', property: 'boxCoverageM2', isRequired: true },
  price: { label: 'Price', property: 'unitPrice' },
};

export const MAX_VALUES = {
  size: 10_000,
  piecesPerBox: 10_000,
  boxCoverage: 1000,
  price: 10 ** MAX_PRICE_DIGIT_COUNT - 1,
};

/** Returns the keys of the IMPORT_FIELDS that product needs before it can be created. */
export function findMissingFields(product) {
  return Object.entries(IMPORT_FIELDS)
    .filter(([, { property, isRequired }]) => isRequired && product[property] === undefined)
    .map(([field]) => field);
}

/** Returns the keys of the IMPORT_FIELDS, code and price aside, that product sets to another value. */
export function findChangedFields(storedProduct, product) {
  return Object.entries(IMPORT_FIELDS)
    .filter(([field, { property }]) => !['code', 'price'].includes(field) && product[property] !== undefined)
    .filter(([, { property }]) => !isEqual(product[property], storedProduct[property]))
    .map(([field]) => field);
}

export function getFieldLabel(field) {
  return IMPORT_FIELDS[field].label;
}
