import isEqual from 'fast-deep-equal';
import { array, boolean, object } from 'yup';
import {
  buildPositiveDecimalSchema,
  buildPositiveIntegerSchema,
  buildRequiredTextSchema,
  buildTextSchema,
} from '../common/fields.js';
import {
  AREA_DECIMAL_PLACES,
  MAX_BOX_COVERAGE_M2,
  MAX_BOX_WEIGHT_KG,
  MAX_PIECES_PER_BOX,
  MAX_TILE_SIDE_MM,
  WEIGHT_DECIMAL_PLACES,
} from '../common/limits.js';
import { formatTags, parseTags, validateTags } from './tags.js';

const tagsSchema = array()
  .transform((_, text) => parseTags(text))
  .required()
  .test('tags', (tags = [], { createError }) => {
    if (!isEqual(parseTags(formatTags(tags)), [...tags])) return false;
    const message = validateTags(tags);
    return message ? createError({ message }) : true;
  });

/** Product codes are unique ignoring case and repeated spaces. */
export function normalizeProductCode(code) {
  return code.toLowerCase().replace(/\s+/g, ' ');
}

export function buildProductSchema({ locale }) {
  const sideSchema = buildPositiveIntegerSchema({ locale, maxValue: MAX_TILE_SIDE_MM });

  return object({
    // trim() makes a function reject a padded code, which would pass for a different one.
    code: buildRequiredTextSchema('Enter a code').trim(),
    name: buildRequiredTextSchema('Enter a name'),
    brand: buildRequiredTextSchema('Enter a brand'),
    finish: buildTextSchema(),
    colour: buildTextSchema(),
    tags: tagsSchema,
    sizeMm: object({ w: sideSchema, h: sideSchema }).required().noUnknown(),
    piecesPerBox: buildPositiveIntegerSchema({ locale, maxValue: MAX_PIECES_PER_BOX }),
    boxCoverageM2: buildPositiveDecimalSchema({
      locale,
      maxValue: MAX_BOX_COVERAGE_M2,
      maxDecimalPlaces: AREA_DECIMAL_PLACES,
    }),
    weightKgPerBox: buildPositiveDecimalSchema({
      locale,
      maxValue: MAX_BOX_WEIGHT_KG,
      maxDecimalPlaces: WEIGHT_DECIMAL_PLACES,
      emptyValue: null,
    }),
    active: boolean().required(),
  });
}
