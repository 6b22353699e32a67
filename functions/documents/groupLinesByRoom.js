import { groupItems } from '../../domain/common/arrays.js';

function getRoomName(line) {
  return line.roomName.trim().replace(/\s+/g, ' ');
}

/**
 * Returns { roomName, lines } groups in order of first appearance, with the lines that name no room last.
 * Names that differ only in case or white space are one room, spelled as in its first line.
 */
export function groupLinesByRoom(lines) {
  const lineGroups = groupItems(lines, (line) => getRoomName(line).normalize().toLowerCase());
  const groups = lineGroups.map((roomLines) => ({ roomName: getRoomName(roomLines[0]), lines: roomLines }));
  return [...groups.filter(({ roomName }) => roomName), ...groups.filter(({ roomName }) => !roomName)];
}
