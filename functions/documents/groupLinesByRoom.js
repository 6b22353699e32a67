/**
 * Returns { roomName, lines } groups in order of first appearance, with the lines that name no room last.
 * Names that differ only in case or white space are one room, spelled as in its first line.
 */
export function groupLinesByRoom(lines) {
  const groupsByKey = new Map();
  for (const line of lines) {
    const roomName = line.roomName.trim().replace(/\s+/g, ' ');
    const key = roomName.normalize().toLowerCase();
    if (!groupsByKey.has(key)) groupsByKey.set(key, { roomName, lines: [] });
    groupsByKey.get(key).lines.push(line);
  }
  const groups = [...groupsByKey.values()];
  return [...groups.filter(({ roomName }) => roomName), ...groups.filter(({ roomName }) => !roomName)];
}
