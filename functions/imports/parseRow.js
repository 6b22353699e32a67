import { formatTags, parseTags, validateTags } from '../../domain/catalogue/tags.js';
import { getFieldLabel } from '../../domain/catalogue/importFields.js';
import { Decimal } from '../../domain/common/decimal.js';
import { AREA_DECIMAL_PLACES, MAX_NAME_LENGTH, WEIGHT_DECIMAL_PLACES } from '../../domain/common/limits.js';
import { convertAreaToM2 } from '../../domain/quotes/area.js';
import { formatCell, listNonEmptyTexts } from './cellText.js';
import { RowError } from './importErrors.js';
import { assertInRange, createCellError, parseNumberCell } from './numberCells.js';
import { calculateTileAreaM2, parseSizeCell } from './sizeCells.js';

const TEXT_FIELDS = ['name', 'brand', 'finish', 'colour'];
const KG_PER_UNIT = { kg: '1', lb: '0.45359237' };
// Nominal sizes differ from real ones by a few percent, and units by a factor of 6 or more in area.
const UNIT_MATCH_TOLERANCE = 0.1;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0)!)$/;

/** Returns the row's non-empty cells by field. */
function selectCells(cells, { columnMapping, columnCount }) {
  const [extraText] = listNonEmptyTexts(cells.slice(columnCount));
  if (extraText) {
    throw new RowError(
      `“${extraText}” is past the last heading. Put quotes around values that hold a comma.`,
    );
  }
  const cellsByField = {};
  for (const [field, index] of Object.entries(columnMapping)) {
    const cell = index === null ? null : cells[index];
    const text = formatCell(cell);
    if (field !== 'tags' && text.length > MAX_NAME_LENGTH) {
      throw createCellError(
        field,
        `${text.slice(0, 30)}…`,
        `is over ${MAX_NAME_LENGTH} characters. Shorten it.`,
      );
    }
    if (cell instanceof Date) {
      throw createCellError(field, cell, 'is a date. Format it as text and retype it.');
    }
    if (FORMULA_ERROR_PATTERN.test(text)) {
      throw createCellError(field, cell, 'is a formula error. Correct it.');
    }
    if (text) cellsByField[field] = cell;
  }
  return cellsByField;
}

function parseCode(cell, { hasPaddedCodes }) {
  // Exporters write ="00417" or '00417 so that a spreadsheet keeps the zeros.
  const code = formatCell(formatCell(cell).replace(/^="(.*)"$|^'(\d+)$/, '$1$2'));
  if (!code) throw new RowError(`${getFieldLabel('code')} is empty. Enter one, or delete the row.`);
  if (SCIENTIFIC_NOTATION_PATTERN.test(code)) {
    throw createCellError('code', cell, 'was shortened by the spreadsheet. Format it as text and retype it.');
  }
  if (typeof cell === 'number' && hasPaddedCodes) {
    throw createCellError(
      'code',
      cell,
      'may have leading zeros. Save the sheet as “CSV UTF-8” to keep them.',
    );
  }
  return code;
}

function parsePieceCount(cell, { decimalSeparators }) {
  const { value } = parseNumberCell('piecesPerBox', cell, decimalSeparators.piecesPerBox);
  assertInRange('piecesPerBox', cell, value);
  if (!value.isInteger()) throw createCellError('piecesPerBox', cell, 'has decimals. Enter a whole number.');
  return value.toNumber();
}

/** Returns the exact areas in m² that the cell can mean: two where nothing names its unit. */
function listCoverageCandidates(cell, { decimalSeparators, coverageUnit }) {
  const { value, unit } = parseNumberCell('boxCoverage', cell, decimalSeparators.boxCoverage);
  const namedUnit = unit ?? coverageUnit;
  return (namedUnit ? [namedUnit] : ['m2', 'sqft']).map((areaUnit) => convertAreaToM2(value, areaUnit));
}

/** Size, pieces and coverage are parsed together, because each can determine a unit that another omits. */
function parsePacking({ size, piecesPerBox, boxCoverage }, layout) {
  const packing = {};
  if (piecesPerBox !== undefined) packing.piecesPerBox = parsePieceCount(piecesPerBox, layout);
  const coverageCandidates = boxCoverage === undefined ? [] : listCoverageCandidates(boxCoverage, layout);

  function findMatchingCoverage(sizeMm) {
    if (!sizeMm || !packing.piecesPerBox) return undefined;
    const tileAreaM2 = calculateTileAreaM2(sizeMm, packing.piecesPerBox).toNumber();
    return coverageCandidates.find((areaM2) => Math.abs(areaM2 / tileAreaM2 - 1) <= UNIT_MATCH_TOLERANCE);
  }

  if (size !== undefined) packing.sizeMm = parseSizeCell(size, layout.sizeUnit, findMatchingCoverage);
  if (boxCoverage === undefined) return { packing };

  const exactCoverageM2 = findMatchingCoverage(packing.sizeMm) ?? coverageCandidates[0];
  packing.boxCoverageM2 = new Decimal(exactCoverageM2).toDecimalPlaces(AREA_DECIMAL_PLACES).toFixed();
  assertInRange('boxCoverage', boxCoverage, packing.boxCoverageM2);
  return { packing, exactCoverageM2 };
}

function parseWeight(cell, { decimalSeparators, weightUnit }) {
  const { value, unit } = parseNumberCell('weight', cell, decimalSeparators.weight);
  const weightKg = value
    .times(KG_PER_UNIT[unit ?? weightUnit ?? 'kg'])
    .toDecimalPlaces(WEIGHT_DECIMAL_PLACES);
  assertInRange('weight', cell, weightKg);
  return weightKg.toFixed();
}

function parseTagCells(rowCells, { tagColumns }) {
  const tags = parseTags(formatTags(tagColumns.map((index) => formatCell(rowCells[index]))));
  const tagError = validateTags(tags);
  if (tagError) throw new RowError(`${tagError}.`);
  return tags;
}

function parseRate(cell, { decimalSeparators, priceBasis }) {
  const { value, unit } = parseNumberCell('price', cell, decimalSeparators.price);
  if (unit && unit !== priceBasis) {
    throw createCellError('price', cell, 'isn’t in the unit chosen for prices. Use one unit for every row.');
  }
  assertInRange('price', cell, value);
  return value;
}

/**
 * Returns { product, rate, exactCoverageM2 }, or throws a RowError. product has only the fields that the row
 * fills, and rate is the price per layout.priceBasis.
 */
export function parseRow(rowCells, layout) {
  const cells = selectCells(rowCells, layout);
  const product = { code: parseCode(cells.code, layout) };
  for (const field of TEXT_FIELDS) {
    if (field in cells) product[field] = formatCell(cells[field]);
  }
  const tags = parseTagCells(rowCells, layout);
  if (tags.length > 0) product.tags = tags;
  if ('weight' in cells) product.weightKgPerBox = parseWeight(cells.weight, layout);
  const { packing, exactCoverageM2 } = parsePacking(cells, layout);
  const rate = 'price' in cells ? parseRate(cells.price, layout) : null;
  return { product: { ...product, ...packing }, rate, exactCoverageM2 };
}
