import isEqual from 'fast-deep-equal';
import { normalizeProductCode } from '../../domain/catalogue/productSchemas.js';
import { groupBy, groupItems } from '../../domain/common/arrays.js';
import { createCellError } from './numberCells.js';

const removeSeparators = (code) => code.replace(/[\s\p{P}]/gu, '');
const removeLeadingZeros = (code) => code.replace(/(?<!\d)0+(?=\d)/g, '');

/** Similar codes share a key. There are two, because '60-012' is like both '60012' and '60-12'. */
function listSimilarityKeys(code) {
  const normalizedCode = normalizeProductCode(code);
  return [
    removeLeadingZeros(removeSeparators(normalizedCode)),
    removeSeparators(removeLeadingZeros(normalizedCode)),
  ];
}

/** Returns listSimilar(code): those of products whose code differs at most in case, separators or leading zeros. */
function createSimilarityIndex(products) {
  const pairs = products.flatMap((product) =>
    listSimilarityKeys(product.code).map((key) => ({ key, product })),
  );
  const pairsByKey = groupBy(pairs, ({ key }) => key);
  return (code) => [
    ...new Set(
      listSimilarityKeys(code)
        .flatMap((key) => pairsByKey.get(key) ?? [])
        .map(({ product }) => product),
    ),
  ];
}

/** Returns findStoredProduct(code), which gives the exact match, or else a probable one that the admin has not declined. */
export function createProductFinder(storedProducts, findAnswer) {
  const listSimilar = createSimilarityIndex([...storedProducts.values()]);

  return function findStoredProduct(code) {
    const exactMatch = storedProducts.get(normalizeProductCode(code));
    if (exactMatch || findAnswer('match', code) === false) return exactMatch;
    const matches = listSimilar(code);
    if (matches.length <= 1) return matches[0];
    const codes = matches.map((match) => `“${match.code}”`).join(' or ');
    throw createCellError('code', code, `could be ${codes}. Write it as the catalogue does.`);
  };
}

function formatLocation({ row, sheetName }, otherEntry) {
  return sheetName === otherEntry.sheetName ? `row ${row}` : `row ${row} of “${sheetName}”`;
}

function buildMessage({ row, sheetName, product }, text) {
  return { row, sheetName, message: `Code “${product.code}” ${text}` };
}

/** Returns { entries, errors, warnings } for the rows of one code. rowError is the error of another row that has it. */
function mergeRows([entry, ...repeats], rowError) {
  if (rowError) {
    return {
      errors: [
        buildMessage(
          entry,
          `is also in ${formatLocation(rowError, entry)}, so neither is imported. Keep one row.`,
        ),
      ],
    };
  }
  if (repeats.length === 0) return { entries: [entry] };

  const product = Object.assign({}, ...repeats.map((repeat) => repeat.product), entry.product);
  const hasConflict = repeats.some(
    ({ product: { code, ...fields } }) => !isEqual({ ...product, ...fields }, product),
  );
  const listMessages = (ending) =>
    repeats.map((repeat) =>
      buildMessage(repeat, `is repeated from ${formatLocation(entry, repeat)}${ending}`),
    );
  return hasConflict
    ? { errors: listMessages(' with different values, so neither is imported. Keep one row.') }
    : { entries: [{ ...entry, product }], warnings: listMessages(', and is imported once.') };
}

/** Returns { entries, errors, warnings } with at most one entry per code. */
export function mergeRepeatedCodes(entries, rowErrors) {
  const errorsByCode = new Map(
    rowErrors.filter(({ code }) => code).map((error) => [normalizeProductCode(error.code), error]),
  );
  const results = groupItems(entries, ({ product }) => normalizeProductCode(product.code)).map((group) =>
    mergeRows(group, errorsByCode.get(normalizeProductCode(group[0].product.code))),
  );
  const collectItems = (key) => results.flatMap((result) => result[key] ?? []);
  return {
    entries: collectItems('entries'),
    errors: collectItems('errors'),
    warnings: collectItems('warnings'),
  };
}

/** Returns a warning for each new product whose code is like that of an earlier new one. */
export function listSimilarCodeWarnings(entries) {
  const newEntries = entries.filter(({ storedProduct }) => !storedProduct);
  const listSimilar = createSimilarityIndex(newEntries.map(({ product }) => product));
  return newEntries.flatMap((entry) => {
    const [{ code }] = listSimilar(entry.product.code);
    return code === entry.product.code
      ? []
      : [buildMessage(entry, `looks like “${code}” in this file. Both would be added.`)];
  });
}
