import { buildTextSchema } from '../../domain/common/fields.js';
import { findPhoneWarning, normalizePhoneNumber } from '../../domain/common/phoneNumbers.js';
import { splitSearchWords } from '../../domain/common/searchTokens.js';
import { LEAD_IMPORT_FIELDS } from '../../domain/crm/leadImport.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { buildLeadSchema } from '../../domain/crm/leadSchemas.js';
import { formatCell } from '../imports/cellText.js';
import { isFormulaError } from '../imports/formulaErrors.js';
import { RowError } from '../imports/importErrors.js';

const PLACEHOLDER_PATTERN = /^([-–—.?]+|n\/?a|nil|none|null)$/i;
// Two ways of making a spreadsheet keep a cell as text: '0987 and ="0987".
const TEXT_MARKER_PATTERN = /^'(?=[+\d])|^="(.*)"$/;
const EXPONENT_PATTERN = /^\d([.,]\d+)?e\+?\d+$/i;
// A spreadsheet may have formatted the phone as an amount: 9,876,543,210.00.
const AMOUNT_PATTERN = /^(\d{7,}|\d{1,3}(?:,\d{2,3})+)(?:[.,]00?)?$/;
const PHONE_SEPARATOR_PATTERN = /\s*(?:[/,;|&]|\bor\b|\band\b)\s*|(?<=\d{10})\s+(?=\+?\d{10})/i;

export function buildImportedLeadSchema(company) {
  return buildLeadSchema(company).shape({
    source: buildTextSchema(),
    channel: buildTextSchema(),
    region: buildTextSchema(),
  });
}

const formatCellReference = (field, text) => `${LEAD_IMPORT_FIELDS[field].label} “${text}”`;

function parseText(field, cell) {
  const text = formatCell(cell).replace(TEXT_MARKER_PATTERN, '$1');
  if (isFormulaError(cell)) {
    throw new RowError(`${formatCellReference(field, text)} is a formula that failed. Type its value.`);
  }
  const isName = field === 'name' || field === 'lastName';
  const isPlaceholder = PLACEHOLDER_PATTERN.test(text) && !(isName && /^\w+$/.test(text));
  return isPlaceholder ? '' : text;
}

/** Returns the first number of text, and adds to warnings. */
function selectPhoneText(text, phoneCountry, warnings) {
  if (EXPONENT_PATTERN.test(text)) {
    throw new RowError(
      `${formatCellReference('phone', text)} has lost digits. Format the column as text and type it again.`,
    );
  }
  const ungroupedText = text.match(AMOUNT_PATTERN)?.[1].replaceAll(',', '') ?? text;
  const [firstText, ...otherTexts] = ungroupedText.split(PHONE_SEPARATOR_PATTERN).filter(Boolean);
  const hasSeveralNumbers =
    otherTexts.some((otherText) => /^\+?[\d\s-]{5,}$/.test(otherText)) &&
    normalizePhoneNumber(firstText, phoneCountry) !== null;
  if (hasSeveralNumbers) {
    warnings.push(`${formatCellReference('phone', text)} has several numbers. Only the first is imported.`);
  }
  return hasSeveralNumbers ? firstText : ungroupedText;
}

const buildComparisonKey = (text) => splitSearchWords(text).join('');

function findListedName(names, text) {
  const comparisonKey = buildComparisonKey(text);
  return names.find((name) => buildComparisonKey(name) === comparisonKey) ?? null;
}

function parseStatus(text, warnings) {
  const status = findListedName(Object.keys(LEAD_STATUS_LABELS), text);
  if (text !== '' && status === null) {
    const labels = Object.values(LEAD_STATUS_LABELS).join(', ');
    warnings.push(`${formatCellReference('status', text)} is imported as New. The statuses are ${labels}.`);
  }
  return status ?? 'new';
}

function castLead(input, schema) {
  try {
    return schema.validateSync(input);
  } catch (error) {
    if (error.name !== 'ValidationError') throw error;
    throw new RowError(`${formatCellReference(error.path, input[error.path])}: ${error.message}.`);
  }
}

/** Returns { lead, warnings }, or throws a RowError. schema is the result of buildImportedLeadSchema. */
export function parseLeadRow(cells, { columnMapping, company, defaultRegion, schema }) {
  const getText = (field) =>
    columnMapping[field] === null ? '' : parseText(field, cells[columnMapping[field]]);
  const getListedText = (field, names) => findListedName(names, getText(field)) ?? getText(field);
  const name = `${getText('name')} ${getText('lastName')}`.trim() || getText('company');
  if (!/[\p{L}\p{N}]/u.test(name)) throw new RowError('This row has no name or company.');

  const warnings = [];
  const input = {
    name,
    company: getText('company'),
    phone: selectPhoneText(getText('phone'), company.phoneCountry, warnings),
    email: getText('email').replace(/^mailto:/i, ''),
    siteAddress: getText('siteAddress'),
    source: getListedText('source', company.leadSources),
    channel: getListedText('channel', company.channels),
    region: columnMapping.region === null ? defaultRegion : getListedText('region', company.regions),
    status: parseStatus(getText('status'), warnings),
  };
  const lead = castLead(input, schema);
  const phoneWarning = lead.phone && findPhoneWarning(lead.phone);
  if (phoneWarning) warnings.push(`${formatCellReference('phone', input.phone)}. ${phoneWarning}`);
  return { lead, warnings };
}
