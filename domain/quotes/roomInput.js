// Converts between a room with its lines and the room form's input, in which every number is text.
// A surface's input holds its `line`, which is null for a floor without a tile. A skirting's height is one
// field, in inches or centimetres. A band with an empty bottom starts where the previous band ends.
import isEqual from 'fast-deep-equal';
import { array, object } from 'yup';
import { Decimal } from '../common/decimal.js';
import { formatDecimalInput } from '../common/decimalInput.js';
import { buildDecimalSchema, buildPositiveIntegerSchema, buildTextSchema } from '../common/fields.js';
import { formatNumber } from '../common/formatting.js';
import { AREA_DECIMAL_PLACES } from '../common/limits.js';
import { findSurfaceArea, listRoomErrors } from './roomErrors.js';
import { calculateSize, ZERO_DIMENSION } from './roomGeometry.js';
import { MAX_DIMENSION, MAX_OTHER_AREA, MAX_REPEAT_COUNT } from './rooms.js';

export const EMPTY_DIMENSION_INPUT = { value: '', inches: '' };
export const AREA_UNITS_BY_SCALE = { meters: 'm2', feet: 'sqft', feetAndInches: 'sqft' };

const CENTIMETERS_PER_METER = 100;

/** Applies mapDimension to each dimension of an opening. */
function mapOpening(opening, mapDimension) {
  const [width, height, sillHeight] = [opening.width, opening.height, opening.sillHeight].map(mapDimension);
  return { kind: opening.kind, width, height, sillHeight, count: opening.count };
}

export function formatDimensionInput(dimension, locale) {
  if (dimension === null) return EMPTY_DIMENSION_INPUT;
  const inches = dimension.inches === '0' ? '' : dimension.inches;
  return { value: formatDecimalInput(dimension.value, locale), inches: formatDecimalInput(inches, locale) };
}

export function buildOpeningInput(opening, locale) {
  return {
    ...mapOpening(opening, (dimension) => formatDimensionInput(dimension, locale)),
    count: String(opening.count),
  };
}

/** Returns where the band after earlierSurfaces starts by default. */
function getDefaultBandBottom(earlierSurfaces, room) {
  const previousBand = earlierSurfaces.findLast(({ kind }) => kind === 'wall');
  return (previousBand && (previousBand.top ?? room.height)) ?? ZERO_DIMENSION;
}

function buildSurfaceInput(surface, { room, earlierSurfaces, locale }) {
  const { kind, bottom, top, height, area } = surface;
  if (kind === 'other') return { kind, area: formatDecimalInput(area, locale) };
  if (kind === 'skirting') {
    const size = calculateSize(height, room.unit).times(room.unit === 'm2' ? CENTIMETERS_PER_METER : 1);
    return { kind, height: formatDecimalInput(size.toFixed(), locale) };
  }
  if (kind === 'floor') return { kind };
  const typedBottom = isEqual(bottom, getDefaultBandBottom(earlierSurfaces, room)) ? null : bottom;
  return { kind, bottom: formatDimensionInput(typedBottom, locale), top: formatDimensionInput(top, locale) };
}

function getScale(room, surfaces) {
  if (room.unit === 'm2') return 'meters';
  const dimensions = [
    room.length,
    room.width,
    room.height,
    ...room.openings.flatMap(({ width, height, sillHeight }) => [width, height, sillHeight]),
    ...surfaces.flatMap(({ bottom, top }) => [bottom, top]),
  ];
  return dimensions.some((dimension) => dimension && dimension.inches !== '0') ? 'feetAndInches' : 'feet';
}

/** lines are the room's main lines that have a surface. */
export function buildRoomInput(room, lines, locale) {
  const surfaces = lines.map(({ surface }) => surface);
  const surfaceInputs = lines.map((line, index) => ({
    ...buildSurfaceInput(line.surface, { room, earlierSurfaces: surfaces.slice(0, index), locale }),
    line,
  }));
  const hasFloor = surfaces.some(({ kind }) => kind === 'floor');

  return {
    name: room.name,
    scale: getScale(room, surfaces),
    length: formatDimensionInput(room.length, locale),
    width: formatDimensionInput(room.width, locale),
    height: formatDimensionInput(room.height, locale),
    count: String(room.count),
    openings: room.openings.map((opening) => buildOpeningInput(opening, locale)),
    surfaces: hasFloor ? surfaceInputs : [{ kind: 'floor', line: null }, ...surfaceInputs],
  };
}

/** Casts the numbers. An empty one becomes '', because listRoomErrors decides which are required. */
export function buildRoomInputSchema(locale) {
  function buildNumberSchema(maxValue) {
    function validateRange(value) {
      if (value.isNegative()) return 'Enter 0 or more';
      return value.greaterThan(maxValue) ? `The limit is ${formatNumber(maxValue, locale)}` : null;
    }
    return buildDecimalSchema({
      locale,
      maxDecimalPlaces: AREA_DECIMAL_PLACES,
      emptyValue: '',
      validateRange,
    });
  }

  const sizeSchema = buildNumberSchema(MAX_DIMENSION);
  const dimensionSchema = object({ value: sizeSchema, inches: sizeSchema }).default(undefined);
  const countSchema = buildPositiveIntegerSchema({ locale, maxValue: MAX_REPEAT_COUNT });

  return object({
    name: buildTextSchema(),
    length: dimensionSchema,
    width: dimensionSchema,
    height: dimensionSchema,
    count: countSchema,
    openings: array(
      object({
        width: dimensionSchema,
        height: dimensionSchema,
        sillHeight: dimensionSchema,
        count: countSchema,
      }),
    ),
    surfaces: array(
      object({
        bottom: dimensionSchema,
        top: dimensionSchema,
        height: sizeSchema.optional(),
        area: buildNumberSchema(MAX_OTHER_AREA).optional(),
      }),
    ),
  });
}

function parseDimension({ value, inches }) {
  return value || inches ? { value: value || '0', inches: inches || '0' } : null;
}

function parseRoom({ name, scale, length, width, height, openings, count }) {
  return {
    name,
    unit: AREA_UNITS_BY_SCALE[scale],
    length: parseDimension(length),
    width: parseDimension(width),
    height: parseDimension(height),
    openings: openings.map((opening) =>
      mapOpening(opening, (dimension) => parseDimension(dimension) ?? ZERO_DIMENSION),
    ),
    count,
  };
}

function parseSkirtingHeight(height, unit) {
  if (unit === 'sqft') return { value: '0', inches: height };
  const meters = new Decimal(height).dividedBy(CENTIMETERS_PER_METER).toDecimalPlaces(AREA_DECIMAL_PLACES);
  return { value: meters.toFixed(), inches: '0' };
}

function parseSurface({ kind, bottom, top, height, area }, room, earlierSurfaces) {
  if (kind === 'other') return { kind, area: area || '0' };
  if (kind === 'skirting') return { kind, height: parseSkirtingHeight(height || '0', room.unit) };
  if (kind === 'floor') return { kind };
  return {
    kind,
    bottom: parseDimension(bottom) ?? getDefaultBandBottom(earlierSurfaces, room),
    top: parseDimension(top),
  };
}

function listInputErrors(input, room, surfaces) {
  const tiledIndexes = input.surfaces.flatMap(({ line }, index) => (line ? [index] : []));
  const dimensionErrors = listRoomErrors(
    room,
    tiledIndexes.map((index) => surfaces[index]),
  ).map(({ path, message }) => ({
    path: path.replace(/^surfaces\.(\d+)/, (match, tiledIndex) => `surfaces.${tiledIndexes[tiledIndex]}`),
    message,
  }));
  const emptyIndexes =
    dimensionErrors.length > 0 ? [] : tiledIndexes.filter((index) => !findSurfaceArea(room, surfaces[index]));

  return [
    ...(room.name === '' ? [{ path: 'name', message: 'Name the room' }] : []),
    ...dimensionErrors,
    ...emptyIndexes.map((index) => ({ path: `surfaces.${index}.line`, message: 'Area must be more than 0' })),
  ];
}

/**
 * Returns { room, surfaces, errors }. room lacks its ID, surfaces follow input.surfaces, and an error is
 * { path, message }. room is null while any number cannot be read.
 */
export function parseRoomInput(input, schema) {
  let values;
  try {
    values = schema.validateSync(input, { abortEarly: false });
  } catch (error) {
    if (error.name !== 'ValidationError') throw error;
    return { room: null, surfaces: [], errors: error.inner };
  }
  const room = parseRoom(values);
  const surfaces = [];
  for (const surfaceValues of values.surfaces) surfaces.push(parseSurface(surfaceValues, room, surfaces));
  return { room, surfaces, errors: listInputErrors(input, room, surfaces) };
}
