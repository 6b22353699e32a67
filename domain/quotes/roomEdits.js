// Each edit takes a draft and returns its new { rooms, lines }. Unchanged lines keep their identity.
// An edit sees a pooled line as one line per room, marked with poolId, and the parts are pooled again afterwards.
import isEqual from 'fast-deep-equal';
import { Decimal } from '../common/decimal.js';
import { formatArea, formatNumber } from '../common/formatting.js';
import { generateId } from '../common/ids.js';
import { MAX_AREA_M2, MAX_NAME_LENGTH, MAX_QUOTE_LINE_COUNT, MAX_ROOM_COUNT } from '../common/limits.js';
import { updateDerivedFields } from './negotiation.js';
import { buildPartLines, buildPooledLine, isPooledLine } from './pooling.js';
import { assignNewLineIds } from './quoteDrafts.js';
import { applyRooms, findRoom, MAX_REPEAT_COUNT } from './rooms.js';

const isMainLine = (line) => line.alternativeToLineId === null;

function splitPools({ rooms, lines }) {
  return lines.flatMap((line) =>
    isPooledLine(line) && isMainLine(line) ? buildPartLines({ ...line, poolId: line.id }, rooms) : [line],
  );
}

/** A part whose room now has another unit than the first part's leaves the pool. */
function restorePools(lines, rooms) {
  const getUnit = (line) => findRoom(rooms, line.roomId).unit;

  return lines.flatMap(({ poolId, ...line }) => {
    if (!poolId) return [line];
    const partLines = lines.filter((otherLine) => otherLine.poolId === poolId);
    if (getUnit(line) !== getUnit(partLines[0])) return [line];
    if (line.id !== partLines[0].id) return [];
    const laterLines = partLines.slice(1).filter((partLine) => getUnit(partLine) === getUnit(line));
    const firstLine = { ...line, id: poolId };
    return [laterLines.length > 0 ? buildPooledLine([firstLine, ...laterLines], rooms) : firstLine];
  });
}

/** Gives each alternative its main line's surface, and drops it if that line is gone. */
function alignAlternatives(lines) {
  return lines.flatMap((line) => {
    if (isMainLine(line)) return [line];
    const mainLine = lines.find(({ id }) => id === line.alternativeToLineId);
    return mainLine
      ? [{ ...line, roomId: mainLine.roomId, roomName: mainLine.roomName, surface: mainLine.surface }]
      : [];
  });
}

function completeEdit(draft, rooms, splitLines) {
  const lines = alignAlternatives(restorePools(splitLines, rooms)).map((line) => {
    const updatedLine = updateDerivedFields(applyRooms(line, rooms));
    const earlierLine = draft.lines.find(({ id }) => id === line.id);
    return isEqual(earlierLine, updatedLine) ? earlierLine : updatedLine;
  });
  return { rooms, lines };
}

/** Returns a room's lines for upsertRoom, with its alternatives and its parts of pooled lines. */
export function listRoomLines(draft, roomId) {
  return splitPools(draft).filter((line) => line.roomId === roomId);
}

/** Adds or replaces room. roomLines replace all of its lines. */
export function upsertRoom(draft, { room, lines: roomLines }) {
  const rooms = findRoom(draft.rooms, room.id)
    ? draft.rooms.map((otherRoom) =>
        otherRoom.id === room.id && !isEqual(otherRoom, room) ? room : otherRoom,
      )
    : [...draft.rooms, room];
  const splitLines = splitPools(draft);
  const lines = splitLines.filter(({ roomId }) => roomId !== room.id);
  const firstIndex = splitLines.findIndex(({ roomId }) => roomId === room.id);
  lines.splice(firstIndex === -1 ? lines.length : firstIndex, 0, ...roomLines);
  return completeEdit(draft, rooms, lines);
}

export function removeRoom(draft, roomId) {
  const rooms = draft.rooms.filter(({ id }) => id !== roomId);
  return completeEdit(
    draft,
    rooms,
    splitPools(draft).filter((line) => line.roomId !== roomId),
  );
}

/** Returns 'Bedroom' for 'Bedroom 2'. */
export function getBaseRoomName(name) {
  return name.replace(/ \d{1,2}$/, '');
}

/** Returns baseName, with the lowest number that tells it from the names of rooms. */
export function buildUniqueRoomName(baseName, rooms, number = 1) {
  const suffix = number === 1 ? '' : ` ${number}`;
  const name = baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  return rooms.some((room) => room.name === name) ? buildUniqueRoomName(baseName, rooms, number + 1) : name;
}

export function duplicateRoom(draft, roomId) {
  const sourceRoom = findRoom(draft.rooms, roomId);
  const name = buildUniqueRoomName(getBaseRoomName(sourceRoom.name), draft.rooms, 2);
  const room = { ...sourceRoom, id: generateId(), name };
  const splitLines = splitPools(draft);
  const sourceLines = splitLines.filter((line) => line.roomId === roomId);
  const copiedLines = assignNewLineIds(sourceLines).map((line) => ({ ...line, roomId: room.id }));

  return completeEdit(
    draft,
    draft.rooms.flatMap((otherRoom) => (otherRoom === sourceRoom ? [sourceRoom, room] : [otherRoom])),
    splitLines.flatMap((line) => (line === sourceLines.at(-1) ? [line, ...copiedLines] : [line])),
  );
}

/** Multiplies every room's count by the integer factor. A line with a typed area or box count keeps it. */
export function multiplyRooms(draft, factor) {
  const rooms = draft.rooms.map((room) => ({ ...room, count: room.count * factor }));
  return completeEdit(draft, rooms, draft.lines);
}

/** Returns which limit an edit's result passes, in the user's words, or null. */
export function validateRoomLimits({ rooms, lines }, locale) {
  if (lines.length > MAX_QUOTE_LINE_COUNT) return `A quote can have up to ${MAX_QUOTE_LINE_COUNT} lines.`;
  if (rooms.length > MAX_ROOM_COUNT) return `A quote can have up to ${MAX_ROOM_COUNT} rooms.`;
  if (rooms.some(({ count }) => count > MAX_REPEAT_COUNT)) {
    return `A room can be counted up to ${formatNumber(MAX_REPEAT_COUNT, locale)} times.`;
  }
  const isTooLarge = lines.some(({ areaM2 }) => new Decimal(areaM2).greaterThan(MAX_AREA_M2));
  return isTooLarge ? `A line can cover up to ${formatArea(MAX_AREA_M2, 'm2', locale)}.` : null;
}
