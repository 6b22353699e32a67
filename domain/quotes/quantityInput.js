// The quantity part of the line form. `method` is 'area', 'room' or 'boxes', and names the fields on screen.
// A change of method or unit only converts what is shown: `retained` holds the quantity as it was entered, and
// the line keeps that until the user edits the converted text.
import isEqual from 'fast-deep-equal';
import { pickFields } from '../common/changes.js';
import { formatDecimalInput, parseDecimalInput } from '../common/decimalInput.js';
import { convertAreaFromM2, convertAreaToM2 } from './area.js';
import { applyBoxCount } from './negotiation.js';
import { calculateBoxCount } from './pricing.js';
import { calculateRoomArea, convertSideLength } from './roomMeasurement.js';

const SHOWN_FIELD_NAMES = { area: ['unit', 'area'], room: ['roomUnit', 'surfaces'], boxes: ['boxes'] };
export const SIDE_FIELD_NAMES = ['length', 'lengthInches', 'width', 'widthInches'];

const pickShownInput = (input) => pickFields(input, SHOWN_FIELD_NAMES[input.method]);
const pickQuantity = (line) => pickFields(line, ['measurement', 'areaM2', 'enteredBoxes']);
const retainQuantity = (input, quantity) => ({
  ...input,
  retained: { quantity, shownInput: pickShownInput(input) },
});

export function isQuantityRetained(input) {
  return Boolean(input.retained) && isEqual(pickShownInput(input), input.retained.shownInput);
}

export function getShownAreaUnit({ method, unit, roomUnit }) {
  return method === 'room' ? roomUnit : unit;
}

export function buildSurfaceInput(kind) {
  return { kind, length: '', lengthInches: '', width: '', widthInches: '', count: '1' };
}

function formatSurfaceInputs(surfaces, locale) {
  return surfaces.map((surface) => {
    const sideEntries = SIDE_FIELD_NAMES.map((name) => [name, formatDecimalInput(surface[name], locale)]);
    return { ...surface, ...Object.fromEntries(sideEntries) };
  });
}

/** A side that is empty or not a number stays as typed. */
function convertSideInput(surface, sideName, { targetUnit, locale }) {
  const inchesName = `${sideName}Inches`;
  const texts = [surface[sideName], surface[inchesName]];
  const [length, inches] = texts.map((text) => parseDecimalInput(text || '0', locale));
  if (texts.join('') === '' || length === null || inches === null) return {};
  const side = convertSideLength({ length, inches }, targetUnit);
  return {
    [sideName]: formatDecimalInput(side.length, locale),
    [inchesName]: formatDecimalInput(side.inches, locale),
  };
}

export function buildQuantityInput(line, { areaUnit, locale }) {
  const { unit, area, surfaces } = line.measurement ?? { unit: areaUnit, area: '', surfaces: [] };
  const isMeasured = surfaces.length > 0;
  const areaMethod = isMeasured ? 'room' : 'area';
  const shownUnit = line.enteredBoxes ? areaUnit : unit;
  const input = {
    method: line.enteredBoxes ? 'boxes' : areaMethod,
    unit: shownUnit,
    roomUnit: shownUnit,
    area: formatDecimalInput(area, locale),
    surfaces: isMeasured ? formatSurfaceInputs(surfaces, locale) : [buildSurfaceInput('floor')],
    boxes: String(line.enteredBoxes ?? ''),
    wastePct: formatDecimalInput(line.wastePct, locale),
    retained: null,
  };
  return line.measurement ? retainQuantity(input, pickQuantity(line)) : input;
}

// Each switchTo function returns the new input. measuredLine is the line that input gives, or null if it is invalid.

function findLastValidQuantity(input, measuredLine) {
  return measuredLine ? pickQuantity(measuredLine) : (input.retained?.quantity ?? null);
}

/** An area that was just typed keeps its number, so that a wrong unit can be corrected. */
export function switchToArea(input, { measuredLine, unit, locale }) {
  const quantity = findLastValidQuantity(input, measuredLine);
  const isJustTyped = input.method === 'area' && !isQuantityRetained(input);
  if (!quantity || isJustTyped) return { ...input, method: 'area', unit };

  const { measurement, areaM2, enteredBoxes } = quantity;
  const area = formatDecimalInput(
    unit === measurement.unit ? measurement.area : convertAreaFromM2(areaM2, unit),
    locale,
  );
  return retainQuantity(
    { ...input, method: 'area', unit, area, wastePct: enteredBoxes ? '0' : input.wastePct },
    quantity,
  );
}

export function switchToBoxes(input, { measuredLine }) {
  if (!measuredLine) return { ...input, method: 'boxes', boxes: '' };
  const boxes = String(calculateBoxCount(measuredLine));
  return retainQuantity({ ...input, method: 'boxes', boxes }, pickQuantity(measuredLine));
}

export function switchToRoom(input, { measuredLine }) {
  const quantity = findLastValidQuantity(input, measuredLine);
  const isBlank = isEqual(input.surfaces, [buildSurfaceInput('floor')]);
  const roomInput = { ...input, method: 'room', roomUnit: isBlank ? input.unit : input.roomUnit };
  if (measuredLine?.measurement.surfaces.length > 0) return retainQuantity(roomInput, quantity);
  return { ...roomInput, retained: quantity && { quantity, shownInput: null } };
}

export function switchToRoomUnit(input, { measuredLine, unit, locale }) {
  const options = { targetUnit: unit, locale };
  const convertSurface = (surface) => ({
    ...surface,
    ...convertSideInput(surface, 'length', options),
    ...convertSideInput(surface, 'width', options),
  });
  const surfaces =
    measuredLine?.measurement.unit === unit
      ? formatSurfaceInputs(measuredLine.measurement.surfaces, locale)
      : input.surfaces.map(convertSurface);
  const roomInput = { ...input, roomUnit: unit, surfaces };
  return measuredLine ? retainQuantity(roomInput, pickQuantity(measuredLine)) : roomInput;
}

/** Returns line with the quantity of values, which are the result of buildQuantitySchema. */
export function applyQuantity(line, values) {
  const { method, retained, surfaces, wastePct } = values;
  if (retained) {
    const { enteredBoxes } = retained.quantity;
    if (enteredBoxes && wastePct === '0') return applyBoxCount(line, enteredBoxes);
    return { ...line, ...retained.quantity, enteredBoxes: null, wastePct };
  }
  if (method === 'boxes') return applyBoxCount(line, values.boxes);

  const unit = getShownAreaUnit(values);
  const area = method === 'room' ? calculateRoomArea(surfaces, unit) : values.area;
  return {
    ...line,
    measurement: { unit, area, surfaces },
    areaM2: convertAreaToM2(area, unit),
    enteredBoxes: null,
    wastePct,
  };
}
