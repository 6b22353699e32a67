import { sumDecimals } from '../../domain/common/decimal.js';
import { formatCurrency, joinDetails } from '../../domain/common/formatting.js';
import { groupLinesByRoom } from '../../domain/quotes/lineGroups.js';
import { formatRoomSize, formatSurface } from '../../domain/quotes/roomFormats.js';
import { listLineColumns } from './lineColumns.js';

function formatRoomTitle({ room, name }, locale) {
  if (!room) return name || 'Other areas';
  return joinDetails(room.count > 1 ? `${name} × ${room.count}` : name, formatRoomSize(room, locale));
}

function formatRoomSubtotal({ entries }, currency, locale) {
  if (entries.length === 1) return '';
  const subtotal = sumDecimals(entries.map(({ line }) => line.lineTotal)).toFixed(2);
  return `Room subtotal ${formatCurrency(subtotal, currency, locale)}`;
}

/** Returns drawTable's { columns, sections }: a section per room, with the lines of no room last. */
export function buildLineTable({
  sale: { rooms, currency },
  lines,
  thumbnails,
  company: { locale },
  isOrder,
}) {
  const groups = groupLinesByRoom({ rooms, lines });
  const hasRooms = groups.some(({ name }) => name !== '');
  const mainLines = groups.flatMap(({ entries }) => entries.map(({ line }) => line));
  const buildRecord = (line, fields) => ({
    line,
    thumbnail: thumbnails.get(line.productId),
    currency,
    locale,
    ...fields,
  });

  function listEntryRecords({ line, alternatives }) {
    const serialNumber = String(mainLines.indexOf(line) + 1);
    const alternativeFields = {
      mainLine: line,
      serialNumber: 'or',
      surfaceText: isOrder ? 'Alternative, not ordered' : `Alternative to item ${serialNumber}`,
      isShaded: true,
    };
    return [
      buildRecord(line, { serialNumber, surfaceText: formatSurface(line, rooms, locale) }),
      ...alternatives.map((alternative) => buildRecord(alternative, alternativeFields)),
    ];
  }

  const sections = groups.map((group) => ({
    title: hasRooms ? formatRoomTitle(group, locale) : '',
    caption: formatRoomSubtotal(group, currency, locale),
    records: group.entries.flatMap(listEntryRecords),
  }));
  return { columns: listLineColumns(lines), sections };
}
