import { Decimal } from '../common/decimal.js';
import { convertAreaToM2 } from './area.js';
import { normalizeLines } from './lineEdits.js';
import { multiplyRooms } from './roomEdits.js';
import { calculateRoomArea } from './roomMeasurement.js';

const multiplyDecimal = (value, factor) => new Decimal(value).times(factor).toFixed();

/** line has no surface, so its quantity does not follow a room's count. */
function multiplyTypedLine(line, factor) {
  if (line.enteredBoxes !== null) return { ...line, enteredBoxes: line.enteredBoxes * factor };
  const { unit } = line.measurement;
  const surfaces = line.measurement.surfaces.map((surface) => ({
    ...surface,
    count: multiplyDecimal(surface.count, factor),
  }));
  const area =
    surfaces.length > 0 ? calculateRoomArea(surfaces, unit) : multiplyDecimal(line.measurement.area, factor);
  return { ...line, measurement: { unit, area, surfaces }, areaM2: convertAreaToM2(area, unit) };
}

/** Returns the { rooms, lines, extras } for factor identical homes. */
export function multiplyDraft(draft, factor) {
  const lines = draft.lines.map((line) => (line.surface ? line : multiplyTypedLine(line, factor)));
  return {
    ...normalizeLines(multiplyRooms({ rooms: draft.rooms, lines }, factor)),
    extras: draft.extras.map((extra) => ({ ...extra, quantity: multiplyDecimal(extra.quantity, factor) })),
  };
}
