// Converts the room form's text between scales: 'meters', 'feet' and 'feetAndInches'.
import { Decimal } from '../common/decimal.js';
import { formatDecimalInput, parseDecimalInput } from '../common/decimalInput.js';
import { AREA_DECIMAL_PLACES } from '../common/limits.js';
import { convertAreaToM2 } from './area.js';
import { INCHES_PER_FOOT } from './roomGeometry.js';

const METERS_PER_FOOT = '0.3048';
const CENTIMETERS_PER_INCH = '2.54';

const formatResult = (decimal, locale) =>
  formatDecimalInput(decimal.toDecimalPlaces(AREA_DECIMAL_PLACES).toFixed(), locale);

function convertDecimal(decimal, metricFactor, { fromScale, toScale }) {
  const metricValue = fromScale === 'meters' ? decimal : decimal.times(metricFactor);
  return toScale === 'meters' ? metricValue : metricValue.dividedBy(metricFactor);
}

/** Text that is empty or not a number stays as it is, here and in convertDimension. */
function convertText(text, metricFactor, options) {
  const value = parseDecimalInput(text, options.locale);
  return value === null
    ? text
    : formatResult(convertDecimal(new Decimal(value), metricFactor, options), options.locale);
}

function convertDimension(dimension, options) {
  const { toScale, locale } = options;
  const texts = [dimension.value, dimension.inches].map((text) => text.trim());
  const [value, inches] = texts.map((text) => parseDecimalInput(text || '0', locale));
  if (texts.join('') === '' || value === null || inches === null) return dimension;

  const size = convertDecimal(
    new Decimal(inches).dividedBy(INCHES_PER_FOOT).plus(value),
    METERS_PER_FOOT,
    options,
  );
  if (toScale !== 'feetAndInches') return { value: formatResult(size, locale), inches: '' };
  const totalInches = size.times(INCHES_PER_FOOT).toDecimalPlaces(2);
  const remainingInches = totalInches.modulo(INCHES_PER_FOOT);
  return {
    value: totalInches.dividedToIntegerBy(INCHES_PER_FOOT).toFixed(),
    inches: remainingInches.isZero() ? '' : formatResult(remainingInches, locale),
  };
}

const SURFACE_CONVERTERS = {
  floor: {},
  wall: { bottom: convertDimension, top: convertDimension },
  skirting: { height: (text, options) => convertText(text, CENTIMETERS_PER_INCH, options) },
  other: { area: (text, options) => convertText(text, convertAreaToM2('1', 'sqft'), options) },
};

/** Returns { path, convertValue(value, { fromScale, toScale, locale }) } for each field that depends on the scale. */
export function listScaledFields({ openings, surfaces }) {
  const openingPaths = openings.flatMap((opening, index) =>
    ['width', 'height', 'sillHeight'].map((name) => `openings.${index}.${name}`),
  );
  return [
    ...['length', 'width', 'height', ...openingPaths].map((path) => ({
      path,
      convertValue: convertDimension,
    })),
    ...surfaces.flatMap(({ kind }, index) =>
      Object.entries(SURFACE_CONVERTERS[kind]).map(([name, convertValue]) => ({
        path: `surfaces.${index}.${name}`,
        convertValue,
      })),
    ),
  ];
}
