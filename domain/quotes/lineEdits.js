// Each edit takes a draft and returns its new { rooms, lines }. Unchanged lines keep their identity.
import { hasChanges, pickFields } from '../common/changes.js';
import { flattenGroups, getGroupKey, groupLinesByRoom } from './lineGroups.js';
import { updateDerivedFields } from './negotiation.js';
import { selectMainLines } from './pricing.js';
import { assignNewLineIds } from './quoteDrafts.js';
import { buildUniqueRoomName, duplicateRoom, getBaseRoomName, removeRoom } from './roomEdits.js';
import { applyRooms, calculateLineMeasurement, listLineParts } from './rooms.js';

const SHARED_FIELD_NAMES = ['areaM2', 'measurement', 'roomId', 'roomName', 'surface'];

/** Derives each line's figures again, and drops an alternative without its main line and a room without lines. */
export function normalizeLines({ rooms, lines }) {
  const mainLines = selectMainLines(lines);
  const mainLinesById = new Map(
    mainLines.map((line) => [line.id, updateDerivedFields(applyRooms(line, rooms))]),
  );
  const normalizedLines = lines.flatMap((line) => {
    const mainLine = mainLinesById.get(line.alternativeToLineId ?? line.id);
    if (!mainLine) return [];
    if (mainLine.id === line.id) return mainLine;
    const sharedFields = pickFields(mainLine, SHARED_FIELD_NAMES);
    return updateDerivedFields(hasChanges(line, sharedFields) ? { ...line, ...sharedFields } : line);
  });

  const usedRoomIds = new Set(
    mainLines.flatMap((line) => [line, ...listLineParts(line)]).map(({ roomId }) => roomId),
  );
  const usedRooms = rooms.filter(({ id }) => usedRoomIds.has(id));
  return { rooms: usedRooms.length === rooms.length ? rooms : usedRooms, lines: normalizedLines };
}

const listEntryLines = (lines, lineId) =>
  lines.filter((line) => (line.alternativeToLineId ?? line.id) === lineId);

function insertLinesAfter({ rooms, lines }, precedingLines, newLines) {
  return normalizeLines({
    rooms,
    lines: lines.flatMap((line) => (line.id === precedingLines.at(-1).id ? [line, ...newLines] : line)),
  });
}

export function replaceLine({ rooms, lines }, newLine) {
  return normalizeLines({ rooms, lines: lines.map((line) => (line.id === newLine.id ? newLine : line)) });
}

export function removeLine({ rooms, lines }, lineId) {
  return normalizeLines({ rooms, lines: lines.filter(({ id }) => id !== lineId) });
}

export function addAlternative(draft, alternative) {
  return insertLinesAfter(draft, listEntryLines(draft.lines, alternative.alternativeToLineId), [alternative]);
}

/** Puts alternative in place of its main line, and drops that line's other alternatives. */
export function promoteAlternative({ rooms, lines }, alternative) {
  const promotedLine = { ...alternative, alternativeToLineId: null };
  return normalizeLines({
    rooms,
    lines: lines.map((line) => (line.id === alternative.alternativeToLineId ? promotedLine : line)),
  });
}

/** A room has each surface once, so the copy of a surface is another area of the same size. line is not pooled. */
export function duplicateLine(draft, line) {
  const singleRooms = draft.rooms.map((room) => ({ ...room, count: 1 }));
  const surface = line.surface && { kind: 'other', area: calculateLineMeasurement(line, singleRooms).area };
  const entryLines = listEntryLines(draft.lines, line.id);
  return insertLinesAfter(
    draft,
    entryLines,
    assignNewLineIds(entryLines).map((copy) => ({ ...copy, surface })),
  );
}

/** The line keeps its area, which no longer follows a room's dimensions. */
export function moveLineToGroup(draft, line, { room, name }) {
  return replaceLine(draft, { ...line, roomId: room?.id ?? null, roomName: name, surface: null });
}

function moveItem(items, index, offset) {
  const movedItems = [...items];
  movedItems.splice(index + offset, 0, ...movedItems.splice(index, 1));
  return movedItems;
}

/** Moves a main line by offset positions within its group. */
export function moveLine(draft, lineId, offset) {
  const groups = groupLinesByRoom(draft).map(({ entries }) => {
    const index = entries.findIndex(({ line }) => line.id === lineId);
    return { entries: index === -1 ? entries : moveItem(entries, index, offset) };
  });
  return { rooms: draft.rooms, lines: flattenGroups(groups) };
}

export function moveGroup(draft, group, offset) {
  const groups = groupLinesByRoom(draft);
  const index = groups.findIndex(({ key }) => key === group.key);
  return { rooms: draft.rooms, lines: flattenGroups(moveItem(groups, index, offset)) };
}

export function duplicateGroup(draft, group) {
  if (group.room) return duplicateRoom(draft, group.room.id);
  const roomName = buildUniqueRoomName(getBaseRoomName(group.name), groupLinesByRoom(draft), 2);
  const groupLines = flattenGroups([group]);
  return insertLinesAfter(
    draft,
    groupLines,
    assignNewLineIds(groupLines).map((line) => ({ ...line, roomName })),
  );
}

export function removeGroup(draft, group) {
  if (group.room) return removeRoom(draft, group.room.id);
  return normalizeLines({
    rooms: draft.rooms,
    lines: draft.lines.filter((line) => getGroupKey(line) !== group.key),
  });
}
