import { normalizeProductCode } from '../../domain/catalogue/productSchemas.js';
import { createSpellingNormalizer } from '../../domain/catalogue/spellings.js';
import { countProductFields } from './columns.js';
import { createProductFinder, listSimilarCodeWarnings, mergeRepeatedCodes } from './matchCodes.js';
import { parseTables } from './parseTables.js';
import { readTables } from './readTable.js';

function isProbableMatch({ product, storedProduct }) {
  return (
    Boolean(storedProduct) && normalizeProductCode(product.code) !== normalizeProductCode(storedProduct.code)
  );
}

/** Returns { row, message } in the order of the file. A message names its sheet if there are several. */
function formatMessages(messages, tables) {
  const getSheetIndex = ({ sheetName }) => tables.findIndex((table) => table.sheetName === sheetName);
  return messages
    .toSorted((first, second) => getSheetIndex(first) - getSheetIndex(second) || first.row - second.row)
    .map(({ row, sheetName, message }) => ({
      row,
      message: tables.length > 1 ? `Sheet “${sheetName}”: ${message}` : message,
    }));
}

/**
 * Returns { layout, sheetCount, entries, probableEntries, errors, warnings }. An entry is { row, sheetName, product,
 * storedProduct }; probableEntries are those whose match the admin has yet to confirm. file is { fileName, bytes },
 * storedProducts maps normalizeProductCode(code) to a product, and findAnswer(kind, code) returns a boolean or null.
 */
export async function parseSheet(
  file,
  { storedProducts = new Map(), findAnswer = () => null, ...options } = {},
) {
  const { tables, warnings: fileWarnings } = await readTables(file, {
    countFields: countProductFields,
    noun: 'product',
  });
  const parsed = parseTables(tables, {
    ...options,
    isCatalogueEmpty: storedProducts.size === 0,
    findStoredProduct: createProductFinder(storedProducts, findAnswer),
  });
  const normalizeSpellings = createSpellingNormalizer([...storedProducts.values()]);
  const isUnconfirmed = (entry) => isProbableMatch(entry) && findAnswer('match', entry.product.code) === null;

  /** A value that its own product already has is left alone, so an exported sheet changes nothing. */
  function applyCatalogueSpelling(entry) {
    const { product, storedProduct } = entry;
    const storedEntries = Object.entries(product).filter(([name, value]) => value === storedProduct?.[name]);
    const code = isProbableMatch(entry) ? storedProduct.code : product.code;
    return {
      ...entry,
      product: { ...normalizeSpellings(product), ...Object.fromEntries(storedEntries), code },
    };
  }

  const confirmedEntries = parsed.entries
    .filter((entry) => !isUnconfirmed(entry))
    .map(applyCatalogueSpelling);
  const { entries, errors, warnings } = mergeRepeatedCodes(confirmedEntries, parsed.errors);
  return {
    layout: parsed.layout,
    sheetCount: tables.length,
    entries,
    probableEntries: parsed.entries.filter(isUnconfirmed),
    errors: formatMessages([...parsed.errors, ...errors], tables),
    warnings: [
      ...fileWarnings.map((message) => ({ row: null, message })),
      ...formatMessages([...parsed.warnings, ...warnings, ...listSimilarCodeWarnings(entries)], tables),
    ],
  };
}
