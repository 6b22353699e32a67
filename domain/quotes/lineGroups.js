import { isPooledLine } from './pooling.js';
import { selectMainLines } from './pricing.js';

const POOLED_GROUP_KEY = 'pooled';
const POOLED_GROUP_NAME = 'Several rooms';

const normalizeRoomName = (roomName) => roomName.trim().replace(/\s+/g, ' ');

/** A line without a roomId is grouped by its typed roomName, ignoring case and white space. */
export function getGroupKey(line) {
  if (line.roomId !== null) return `room:${line.roomId}`;
  return isPooledLine(line)
    ? POOLED_GROUP_KEY
    : `name:${normalizeRoomName(line.roomName).normalize().toLowerCase()}`;
}

/**
 * Returns a { key, room, name, entries } for each room, in the order of its first line. An entry is
 * { line, alternatives }. room is null unless it was measured, and name is empty for the lines of no room,
 * which come last.
 */
export function groupLinesByRoom({ rooms, lines }) {
  const groupsByKey = new Map();
  for (const line of selectMainLines(lines)) {
    const key = getGroupKey(line);
    if (!groupsByKey.has(key)) {
      const room = rooms.find(({ id }) => id === line.roomId) ?? null;
      const name = isPooledLine(line) ? POOLED_GROUP_NAME : normalizeRoomName(line.roomName);
      groupsByKey.set(key, { key, room, name, entries: [] });
    }
    const alternatives = lines.filter(({ alternativeToLineId }) => alternativeToLineId === line.id);
    groupsByKey.get(key).entries.push({ line, alternatives });
  }
  const groups = [...groupsByKey.values()];
  return [...groups.filter(({ name }) => name !== ''), ...groups.filter(({ name }) => name === '')];
}

/** Returns false for the group of pooled lines, and for that of the lines with no room. */
export function isRoomGroup({ key, name }) {
  return key !== POOLED_GROUP_KEY && name !== '';
}

/** The inverse of groupLinesByRoom. */
export function flattenGroups(groups) {
  return groups.flatMap(({ entries }) =>
    entries.flatMap(({ line, alternatives }) => [line, ...alternatives]),
  );
}
