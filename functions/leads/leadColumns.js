import { splitSearchWords } from '../../domain/common/searchTokens.js';
import { LEAD_IMPORT_FIELDS } from '../../domain/crm/leadImport.js';
import { formatCell } from '../imports/cellText.js';

// The first match gives a header's field, and among a field's columns the earliest pattern wins.
const HEADER_PATTERNS = [
  [
    null,
    /\b(sales ?(person|man|rep)|executive|owner|assigned|date|created|fax|code|label)\b|^(s|sr|sl|serial) ?(no|number)$/,
  ],
  ['email', /\b(e ?mail|mail id)\b/],
  ['phone', /\b(mobile|mob|cell)\b/],
  ['phone', /\b(phone|telephone|tel|ph|contact (no|number))\b/],
  ['phone', /\bwhats ?app\b/],
  ['siteAddress', /\b(site|project|delivery) (address|location)\b/],
  ['siteAddress', /\baddress\b/],
  ['siteAddress', /^(site|location|city)$/],
  ['source', /\bsource\b/],
  ['channel', /\bchannel\b/],
  ['region', /\b(region|zone|territory)\b/],
  ['status', /\b(status|stage)\b/],
  ['company', /^(name of (the )?)?(company|firm|organi[sz]ation|business|account)( ?name)?$/],
  ['lastName', /^((last|family) ?name|surname)$/],
  ['name', /^((full|first|given|client|customer|lead|contact|party)s? ?)?name$/],
  ['name', /^(name of (the )?)?(client|customer|lead|party|contact person)( name)?$/],
  ['contact', /^contacts?$/],
];

/** Returns { field, rank }. rank is -1 for an unknown header, and field is null for any that is not imported. */
function classifyHeader(header) {
  const words = splitSearchWords(header.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/\(.*\)/, '')).join(' ');
  const rank = HEADER_PATTERNS.findIndex(([, pattern]) => pattern.test(words));
  return { field: rank === -1 ? null : HEADER_PATTERNS[rank][0], rank };
}

/** Returns how many fields cells name. A row that names no client, such as a title, is not a row of headings. */
export function countLeadFields(cells) {
  const fields = new Set(cells.flatMap((cell) => classifyHeader(formatCell(cell)).field ?? []));
  return ['name', 'company', 'contact'].some((field) => fields.has(field)) ? fields.size : 0;
}

function findColumnSample({ records }, columnIndex) {
  return formatCell(records.find(({ cells }) => formatCell(cells[columnIndex]))?.cells[columnIndex]);
}

/** Returns a column index or null for each field. A column headed "Contact" holds either phones or names. */
export function detectColumnMapping(table) {
  const matches = table.headers.map((header, index) => {
    const { field, rank } = classifyHeader(header);
    if (field !== 'contact') return { field, rank, index };
    return { field: /\d/.test(findColumnSample(table, index)) ? 'phone' : 'name', rank, index };
  });
  matches.sort((first, second) => first.rank - second.rank);
  return Object.fromEntries(
    Object.keys(LEAD_IMPORT_FIELDS).map((field) => [
      field,
      matches.find((match) => match.field === field)?.index ?? null,
    ]),
  );
}

/** Returns the headers of the columns whose contents would be lost, apart from dates, owners and serial numbers. */
export function listUnmappedHeaders(table, columnMapping) {
  return table.headers.filter((header, index) => {
    const isIgnored = header === '' || classifyHeader(header).rank === 0;
    return (
      !isIgnored && !Object.values(columnMapping).includes(index) && findColumnSample(table, index) !== ''
    );
  });
}
