import { getFieldLabel } from '../../domain/catalogue/importFields.js';
import { normalizeProductCode } from '../../domain/catalogue/productSchemas.js';
import { formatCount, formatTileSize } from '../../domain/common/formatting.js';
import { convertAreaToM2 } from '../../domain/quotes/area.js';
import { listNonEmptyTexts } from './cellText.js';
import { detectLayout } from './detectLayout.js';
import { RowError } from './importErrors.js';
import { listMissingFields } from './importTarget.js';
import { assertInRange, createCellError } from './numberCells.js';
import { parseRow } from './parseRow.js';
import { readTable } from './readTable.js';
import { calculateTileAreaM2 } from './sizeCells.js';
import { validateCurrency } from './validateCurrency.js';

const COVERAGE_TOLERANCE = '0.02';

function calculateUnitPrice(rate, priceBasis, coverageM2) {
  const boxPrice =
    priceBasis === 'box' ? rate : rate.times(coverageM2).dividedBy(convertAreaToM2(1, priceBasis));
  const unitPrice = boxPrice.toFixed(2);
  assertInRange('price', rate.toFixed(), unitPrice);
  return unitPrice;
}

function findCoverageWarning({ sizeMm, piecesPerBox, boxCoverageM2 }) {
  const tileAreaM2 = calculateTileAreaM2(sizeMm, piecesPerBox);
  if (tileAreaM2.minus(boxCoverageM2).abs().lessThanOrEqualTo(tileAreaM2.times(COVERAGE_TOLERANCE))) {
    return null;
  }
  return `Box coverage is ${boxCoverageM2} m², but ${formatCount(piecesPerBox, 'piece')} of ${formatTileSize(sizeMm)} would cover ${tileAreaM2.toFixed()} m². Check all three.`;
}

function listRowWarnings(product, storedProduct, { columnMapping }) {
  const hasPacking = product.sizeMm || product.piecesPerBox || product.boxCoverageM2;
  const isPriceMissing = columnMapping.price !== null && !product.unitPrice;
  return [
    hasPacking && findCoverageWarning({ ...storedProduct, ...product }),
    isPriceMissing && `“${product.code}” has no price here, so the price list stays as it is for it.`,
  ].filter(Boolean);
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

function parseProduct(cells, layout, storedProducts) {
  const { product, rate, exactCoverageM2 } = parseRow(cells, layout);
  const storedProduct = storedProducts.get(normalizeProductCode(product.code));
  if (!storedProduct) assertComplete(product);
  if (rate) {
    const coverageM2 = exactCoverageM2 ?? storedProduct.boxCoverageM2;
    product.unitPrice = calculateUnitPrice(rate, layout.priceBasis, coverageM2);
  }
  return { product, storedProduct };
}

function parseRecords(records, layout, storedProducts) {
  const entriesByCode = new Map();
  const errors = [];
  const warnings = [];
  for (const { row, cells } of records) {
    const texts = listNonEmptyTexts(cells);
    if (texts.length === 1) {
      warnings.push({ row, message: `Skipped, because the row holds only “${texts[0]}”.` });
      continue;
    }
    try {
      const { product, storedProduct } = parseProduct(cells, layout, storedProducts);
      const earlierEntry = entriesByCode.get(normalizeProductCode(product.code));
      if (earlierEntry) {
        throw createCellError(
          'code',
          product.code,
          `is repeated from row ${earlierEntry.row}. Keep one row.`,
        );
      }
      entriesByCode.set(normalizeProductCode(product.code), { row, product, storedProduct });
      warnings.push(...listRowWarnings(product, storedProduct, layout).map((message) => ({ row, message })));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      errors.push({ row, message: error.message });
    }
  }
  return { entries: [...entriesByCode.values()], errors, warnings };
}

/** Every row is new to an empty catalogue, so a missing column is one error and not one per row. */
function validateRequiredColumns({ columnMapping }, storedProducts) {
  const unmappedFields = listMissingFields({}).filter((field) => columnMapping[field] === null);
  if (storedProducts.size > 0 || columnMapping.name === null || unmappedFields.length === 0) return null;
  return `New products need a column for: ${unmappedFields.map(getFieldLabel).join(', ')}. Choose it, or add it to the file.`;
}

/**
 * Returns { layout, entries, errors, warnings }, with a { row, product, storedProduct } entry per valid row.
 * file is { fileName, bytes }; storedProducts maps normalizeProductCode(code) to a product; currency is the price list's.
 */
export async function parseSheet(
  file,
  { columnMapping, priceBasis, currency, storedProducts = new Map() } = {},
) {
  const table = await readTable(file);
  const layout = detectLayout(table, { columnMapping, priceBasis });
  const sheetWarnings = [...table.warnings, ...layout.warnings].map((message) => ({ row: null, message }));
  const sheetError =
    layout.mappingError ??
    validateRequiredColumns(layout, storedProducts) ??
    validateCurrency(table, layout, currency);
  if (sheetError) {
    return { layout, entries: [], errors: [{ row: null, message: sheetError }], warnings: sheetWarnings };
  }
  const { entries, errors, warnings } = parseRecords(table.records, layout, storedProducts);
  return { layout, entries, errors, warnings: [...sheetWarnings, ...warnings] };
}
