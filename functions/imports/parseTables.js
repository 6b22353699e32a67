import { getFieldLabel, PRICE_BASIS_LABELS } from '../../domain/catalogue/importFields.js';
import { formatCell, listColumnSamples, listNonEmptyTexts } from './cellText.js';
import { detectLayout } from './detectLayout.js';
import { RowError } from './importErrors.js';
import { listMissingFields } from './importTarget.js';
import { detectMapping, transferCorrections, validateMapping } from './mapColumns.js';
import { parseCode, parseRow } from './parseRow.js';
import { validateCurrency } from './validateCurrency.js';

const DITTO_PATTERN = /^\s*(["”〃]|''|,,|-+ ?do ?-+|ditto)\s*$/i;

function formatPriceChoiceError(headers, indexes, isChoosable) {
  const headings = indexes.map((index) => `“${headers[index]}”`).join(' or ');
  const advice = isChoosable
    ? 'Choose its column.'
    : 'Hide the wrong column, or import this sheet as its own file.';
  return `The price could be ${headings}. ${advice}`;
}

/** Every row is new to an empty catalogue, so a missing column is one error and not one per row. */
function validateRequiredColumns({ columnMapping, hasNoteSize }, { isCatalogueEmpty, defaultBrand }) {
  const isSuppliedByField = { boxCoverage: true, size: hasNoteSize, brand: Boolean(defaultBrand) };
  const fields = listMissingFields({}).filter(
    (field) => columnMapping[field] === null && !isSuppliedByField[field],
  );
  if (!isCatalogueEmpty || columnMapping.name === null || fields.length === 0) return null;
  if (fields.every((field) => field === 'brand')) {
    return 'New products need a Brand. Choose one for this file, or its column.';
  }
  return `New products need a column for: ${fields.map(getFieldLabel).join(', ')}. Choose it, or add it to the file.`;
}

function parseRecords({ records, sheetName }, layout, { findStoredProduct, defaultBrand }) {
  const result = { entries: [], errors: [], warnings: [], needsBrand: false };
  let previousCells = [];

  for (const { row, cells: typedCells } of records) {
    const texts = listNonEmptyTexts(typedCells);
    if (texts.length === 1) {
      result.warnings.push({ row, sheetName, message: `Skipped, because the row holds only “${texts[0]}”.` });
      continue;
    }
    const cells = typedCells.map((cell, index) => (DITTO_PATTERN.test(cell) ? previousCells[index] : cell));
    previousCells = cells;
    let code;
    try {
      code = parseCode(cells[layout.columnMapping.code], layout);
      const storedProduct = findStoredProduct(code);
      const isNamedNewProduct = !storedProduct && formatCell(cells[layout.columnMapping.name]) !== '';
      result.needsBrand ||= isNamedNewProduct && !formatCell(cells[layout.columnMapping.brand]);
      const { product, warnings } = parseRow({ row, cells }, layout, { code, storedProduct, defaultBrand });
      result.entries.push({ row, sheetName, product, storedProduct });
      result.warnings.push(...warnings.map((message) => ({ row, sheetName, message })));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      result.errors.push({ row, sheetName, code, message: error.message });
    }
  }
  return result;
}

/** priceError stops the whole file, and columnError only its own table. */
function prepareTable(table, shownTable, options) {
  const { headers } = table;
  const isShown = table === shownTable;
  const detected = detectMapping(headers);
  const corrections =
    options.columnMapping && transferCorrections(options.columnMapping, shownTable.headers, headers);
  const columnMapping = { ...detected.columnMapping, ...corrections };
  const layout = detectLayout(table, { columnMapping, priceBasis: options.priceBasis });
  const mappingError = validateMapping(layout, headers);
  const arePricesDeclined = options.columnMapping?.price === null;
  const isPriceAmbiguous =
    detected.priceColumnChoices.length > 0 && columnMapping.price === null && !arePricesDeclined;

  return {
    table,
    layout,
    priceColumnChoices: detected.priceColumnChoices,
    warnings: corrections ? [] : detected.warnings,
    priceError: isPriceAmbiguous
      ? formatPriceChoiceError(headers, detected.priceColumnChoices, isShown)
      : mappingError === null && validateCurrency(table, layout, options.currency),
    columnError: mappingError ?? validateRequiredColumns(layout, options),
  };
}

function buildShownLayout({ table, layout, priceColumnChoices }) {
  const firstRecord = table.records.find(({ cells }) => listNonEmptyTexts(cells).length > 1);
  const [priceBasis] = firstRecord ? layout.listRowBases(firstRecord) : [];
  return {
    columns: listColumnSamples(table),
    columnMapping: layout.columnMapping,
    priceBasis: priceBasis in PRICE_BASIS_LABELS ? priceBasis : 'box',
    priceColumnChoices,
  };
}

/**
 * Returns { layout, entries, errors, warnings }, with an entry per valid row. layout describes one table, and the
 * admin's options.columnMapping for it applies to the others by heading. findStoredProduct(code) may throw a RowError.
 */
export function parseTables(tables, options) {
  const shownTable =
    tables.find(({ headers }) => detectMapping(headers).priceColumnChoices.length > 0) ?? tables[0];
  const sheets = tables.map((table) => prepareTable(table, shownTable, options));
  const listSheetMessages = (getMessages) =>
    sheets.flatMap((sheet) =>
      getMessages(sheet)
        .filter(Boolean)
        .map((message) => ({ row: null, sheetName: sheet.table.sheetName, message })),
    );
  const readableSheets = sheets.some(({ priceError }) => priceError)
    ? []
    : sheets.filter(({ columnError }) => !columnError);
  const results = readableSheets.map(({ table, layout }) => parseRecords(table, layout, options));
  const lacksBrandColumn = ({ layout: { columnMapping } }) =>
    columnMapping.brand === null && columnMapping.name !== null;
  const needsBrand =
    (options.isCatalogueEmpty && sheets.some(lacksBrandColumn)) ||
    results.some((result) => result.needsBrand);

  return {
    layout: { ...buildShownLayout(sheets[tables.indexOf(shownTable)]), needsBrand },
    entries: results.flatMap(({ entries }) => entries),
    errors: [
      ...listSheetMessages((sheet) => [sheet.priceError || sheet.columnError]),
      ...results.flatMap(({ errors }) => errors),
    ],
    warnings: [
      ...listSheetMessages((sheet) => sheet.warnings),
      ...results.flatMap(({ warnings }) => warnings),
    ],
  };
}
