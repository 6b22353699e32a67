// An extra is an item of a quote that is not a tile, such as adhesive or freight.
import { sumDecimals } from '../common/decimal.js';
import { formatNumber, formatPrice, joinDetails } from '../common/formatting.js';
import { DEFAULT_COMPANY_SETTINGS } from '../company/companySettings.js';
import { AREA_UNIT_LABELS, convertAreaToM2 } from './area.js';
import { buildExtraSchema, QUANTITY_DECIMAL_PLACES } from './extraSchemas.js';
import { selectMainLines } from './pricing.js';

const storedExtraSchema = buildExtraSchema(DEFAULT_COMPANY_SETTINGS).strict();

/** extra may be any value, because rules cannot inspect the elements of a list. */
export function isValidExtra(extra) {
  return storedExtraSchema.isValidSync(extra);
}

/** Returns the area to be laid, without waste and alternatives. */
export function calculateTiledAreaM2(lines) {
  return sumDecimals(selectMainLines(lines).map(({ areaM2 }) => areaM2));
}

/** Returns the whole units that cover lines, or null if the preset states no coverage or there are no lines. */
export function calculateSuggestedQuantity({ coverage }, lines) {
  if (coverage === null || lines.length === 0) return null;
  return calculateTiledAreaM2(lines)
    .dividedBy(convertAreaToM2(coverage.area, coverage.unit))
    .ceil()
    .toFixed();
}

export function formatExtraQuantity({ quantity, unit }, locale) {
  return `${formatNumber(quantity, locale, QUANTITY_DECIMAL_PLACES)} ${unit}`.trim();
}

export function formatPresetSummary({ unit, rate, currency, coverage }, locale) {
  return joinDetails(
    unit,
    rate === null ? 'No set rate' : formatPrice(rate, currency, locale),
    coverage && `one covers ${formatNumber(coverage.area, locale)} ${AREA_UNIT_LABELS[coverage.unit]}`,
  );
}
