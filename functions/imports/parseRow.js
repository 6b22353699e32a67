import { formatTags, parseTags, validateTags } from '../../domain/catalogue/tags.js';
import { getFieldLabel } from '../../domain/catalogue/importFields.js';
import { findCoverageWarning } from '../../domain/catalogue/packing.js';
import { MAX_NAME_LENGTH, WEIGHT_DECIMAL_PLACES } from '../../domain/common/limits.js';
import { parseActiveCell } from './activeCells.js';
import { formatCell, listNonEmptyTexts } from './cellText.js';
import { isFormulaError } from './formulaErrors.js';
import { RowError } from './importErrors.js';
import { listMissingFields } from './importTarget.js';
import { assertInRange, createCellError, parseNumberCell } from './numberCells.js';
import { parsePacking } from './packingCells.js';
import { hasPrice, parsePriceCell } from './priceCells.js';

const TEXT_FIELDS = ['name', 'brand', 'finish', 'colour'];
const KG_PER_UNIT = { kg: '1', lb: '0.45359237' };
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const EMPTY_TEXT_PATTERN = /^([-–—]*|n[/.]a\.?|NA)$/i;

function assertReadable(field, cell, text) {
  if (field !== 'tags' && text.length > MAX_NAME_LENGTH) {
    throw createCellError(
      field,
      `${text.slice(0, 30)}…`,
      `is over ${MAX_NAME_LENGTH} characters. Shorten it.`,
    );
  }
  if (cell instanceof Date) throw createCellError(field, cell, 'is a date. Format it as text and retype it.');
  if (field !== 'price' && isFormulaError(cell)) {
    throw createCellError(field, cell, 'is a formula error. Correct it.');
  }
}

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
    if (index === null) continue;
    const text = formatCell(cells[index]);
    assertReadable(field, cells[index], text);
    if (!EMPTY_TEXT_PATTERN.test(text)) cellsByField[field] = cells[index];
  }
  return cellsByField;
}

export function parseCode(cell, { hasPaddedCodes }) {
  assertReadable('code', cell, formatCell(cell));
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

function assertComplete(product) {
  const missingLabels = listMissingFields(product).map(getFieldLabel).join(', ');
  if (!missingLabels) return;
  throw createCellError(
    'code',
    product.code,
    `isn’t in the catalogue. Correct it, or add the product by filling in: ${missingLabels}.`,
  );
}

/** Returns the cells that a new product takes from outside its row. */
function buildDefaultCells(row, { columnMapping, findNoteSizes }, defaultBrand) {
  const noteSizes = columnMapping.size === null ? findNoteSizes(row) : null;
  return {
    ...(defaultBrand && { brand: defaultBrand }),
    ...(noteSizes?.length === 1 && { size: noteSizes[0] }),
  };
}

function listWarnings(product, storedProduct, { cells }, { columnMapping }) {
  const hasPacking = product.sizeMm || product.piecesPerBox || product.boxCoverageM2;
  const isPriceMissing = columnMapping.price !== null && !product.unitPrice;
  const priceText = isPriceMissing && formatCell(cells[columnMapping.price]);
  return [
    hasPacking && findCoverageWarning({ ...storedProduct, ...product }),
    isPriceMissing &&
      `“${product.code}” has no price here${priceText && ` (“${priceText}”)`}, so the price list stays as it is for it.`,
  ].filter(Boolean);
}

/** Returns { product, warnings }, or throws a RowError. product has only the fields that the row determines. */
export function parseRow(record, layout, { code, storedProduct, defaultBrand }) {
  const ownCells = selectCells(record.cells, layout);
  const cells = storedProduct
    ? ownCells
    : { ...buildDefaultCells(record.row, layout, defaultBrand), ...ownCells };
  const product = { code };
  for (const field of TEXT_FIELDS) {
    if (field in cells) product[field] = formatCell(cells[field]);
  }
  const tags = parseTagCells(record.cells, layout);
  if (tags.length > 0) product.tags = tags;
  const activeCell = record.cells[layout.activeColumn];
  if (!EMPTY_TEXT_PATTERN.test(formatCell(activeCell))) product.active = parseActiveCell(activeCell);
  if ('weight' in cells) product.weightKgPerBox = parseWeight(cells.weight, layout);
  const { packing, exactCoverageM2 } = parsePacking(cells, layout, storedProduct);
  Object.assign(product, packing);
  if (!storedProduct) assertComplete(product);

  if (hasPrice(cells.price)) {
    const format = { bases: layout.listRowBases(record), decimalSeparator: layout.decimalSeparators.price };
    product.unitPrice = parsePriceCell(cells.price, format, {
      piecesPerBox: packing.piecesPerBox ?? storedProduct.piecesPerBox,
      coverageM2: exactCoverageM2 ?? storedProduct.boxCoverageM2,
    });
  }
  return { product, warnings: listWarnings(product, storedProduct, record, layout) };
}
