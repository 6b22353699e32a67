import { array, mixed, object, string } from 'yup';
import { Decimal } from '../common/decimal.js';
import { buildDecimalSchema, castIfValid } from '../common/fields.js';
import { formatArea } from '../common/formatting.js';
import { AREA_DECIMAL_PLACES, MAX_AREA_M2 } from '../common/limits.js';
import { convertAreaToM2 } from './area.js';
import { calculateRoomArea } from './roomMeasurement.js';

/** For a field that is hidden: whatever it holds is cast to value. */
export function buildConstantSchema(value) {
  return mixed()
    .nullable()
    .transform(() => value);
}

function validateArea(area, { unit, locale }) {
  const areaM2 = new Decimal(convertAreaToM2(area, unit));
  if (!areaM2.greaterThan(0)) return 'Area must be more than 0';
  return areaM2.greaterThan(MAX_AREA_M2) ? `The limit is ${formatArea(MAX_AREA_M2, 'm2', locale)}` : null;
}

export function buildAreaSchema({ unit, locale }) {
  return buildDecimalSchema({
    locale,
    maxDecimalPlaces: AREA_DECIMAL_PLACES,
    requiredMessage: 'Enter the area',
    validateRange: (area) => validateArea(area, { unit, locale }),
  });
}

function buildSurfaceSchema({ unit, locale }) {
  const validateRange = (length) => (length.isNegative() ? 'Enter 0 or more' : null);
  const lengthSchema = buildDecimalSchema({ locale, maxDecimalPlaces: 3, emptyValue: '0', validateRange });
  const inchesSchema = unit === 'sqft' ? lengthSchema : buildConstantSchema('0');
  // A side may be given in inches alone, such as a 4-inch skirting.
  const buildSideSchema = (inchesFieldName) =>
    lengthSchema.test(
      'side-length',
      'Required',
      (length, { originalValue, parent }) => originalValue.trim() !== '' || parent[inchesFieldName] !== '0',
    );

  return object({
    kind: string(),
    length: buildSideSchema('lengthInches'),
    lengthInches: inchesSchema,
    width: buildSideSchema('widthInches'),
    widthInches: inchesSchema,
    count: string(),
  });
}

export function buildSurfacesSchema({ unit, locale }) {
  const listSchema = array(buildSurfaceSchema({ unit, locale }));

  function validateTotalArea(surfaces) {
    const area = calculateRoomArea(surfaces, unit);
    return area.startsWith('-')
      ? 'Doors and windows are larger than the surfaces'
      : validateArea(area, { unit, locale });
  }

  return listSchema.test('total-area', (value, { originalValue, createError }) => {
    const surfaces = castIfValid(listSchema, originalValue);
    const message = surfaces && validateTotalArea(surfaces);
    return message ? createError({ message }) : true;
  });
}
