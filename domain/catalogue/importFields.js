import {
  MAX_BOX_COVERAGE_M2,
  MAX_BOX_WEIGHT_KG,
  MAX_PIECES_PER_BOX,
  MAX_TILE_SIDE_MM,
  MAX_UNIT_PRICE,
} from '../common/limits.js';

/** The keys are those of an import's columnMapping. A new product needs every isRequired field. */
export const IMPORT_FIELDS = {
  code: { label: 'Code', property: 'code', isRequired: true },
  name: { label: 'Name', property: 'name', isRequired: true },
  brand: { label: 'Brand', property: 'brand', isRequired: true },
  finish: { label: 'Finish', property: 'finish' },
  colour: { label: 'Colour', property: 'colour' },
  tags: { label: 'Tags', property: 'tags' },
  size: { label: 'Size', property: 'sizeMm', isRequired: true, maxValue: MAX_TILE_SIDE_MM },
  piecesPerBox: {
    label: 'Pieces per box',
    property: 'piecesPerBox',
    isRequired: true,
    maxValue: MAX_PIECES_PER_BOX,
  },
  boxCoverage: {
    label: 'Box coverage',
    property: 'boxCoverageM2',
    isRequired: true,
    maxValue: MAX_BOX_COVERAGE_M2,
  },
  weight: { label: 'Box weight', property: 'weightKgPerBox', maxValue: MAX_BOX_WEIGHT_KG },
  price: { label: 'Price', property: 'unitPrice', maxValue: MAX_UNIT_PRICE },
};

/** The export's column for `active`. Only a column with this header is read, so it is not in a columnMapping. */
export const ACTIVE_HEADER = 'In the catalogue';

export const PRICE_BASIS_LABELS = { box: 'Per box', piece: 'Per piece', m2: 'Per m²', sqft: 'Per sq ft' };

export function getFieldLabel(field) {
  return IMPORT_FIELDS[field].label;
}
