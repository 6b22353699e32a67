import { getFieldLabel } from '../../domain/catalogue/importFields.js';
import { omitFields } from '../../domain/common/changes.js';
import { Decimal } from '../../domain/common/decimal.js';
import { formatCurrency, formatTileSize, joinDetails } from '../../domain/common/formatting.js';
import { getCompanySettings } from '../company/companySettings.js';
import { getImportTarget, isActiveChanged, listChangedFields, validateProductCount } from './importTarget.js';

const MAX_UNCONFIRMED_PRICE_CHANGE = '0.5';

function formatPriceChange({ product, storedProduct }, priceList, locale) {
  if (!priceList || !product.unitPrice) return null;
  const storedPrice = storedProduct && priceList.prices[storedProduct.id];
  if (storedPrice === product.unitPrice) return null;
  const prices = [storedPrice, product.unitPrice].filter(Boolean);
  return `Price ${prices.map((price) => formatCurrency(price, priceList.currency, locale)).join(' → ')}`;
}

function formatActiveChange({ product, storedProduct }) {
  if (!isActiveChanged(storedProduct, product)) return null;
  return product.active ? 'Back in the catalogue' : 'Withdrawn';
}

/** summary is empty where the row changes nothing. */
function buildRowChange(entry, priceList, locale) {
  const { product, storedProduct } = entry;
  const priceChange = formatPriceChange(entry, priceList, locale);
  const details = storedProduct
    ? joinDetails(priceChange, ...listChangedFields(storedProduct, product).map(getFieldLabel))
    : joinDetails(product.brand, formatTileSize(product.sizeMm), priceChange);
  return {
    isNew: !storedProduct,
    summary: joinDetails(formatActiveChange(entry), details),
    product: { ...product, expectedVersion: storedProduct?.version ?? 0 },
  };
}

function isLargePriceChange({ product, storedProduct }, priceList) {
  const storedPrice = storedProduct && priceList?.prices[storedProduct.id];
  if (!storedPrice || !product.unitPrice) return false;
  return new Decimal(product.unitPrice)
    .dividedBy(storedPrice)
    .minus(1)
    .abs()
    .greaterThan(MAX_UNCONFIRMED_PRICE_CHANGE);
}

function formatMatchQuestion({ product, storedProduct }) {
  return `“${product.code}” looks like ${storedProduct.code}, ${storedProduct.name}. Is it the same product?`;
}

function createAnswerLookup(answers) {
  const answersByKey = new Map(answers.map(({ kind, code, isAccepted }) => [`${kind}:${code}`, isAccepted]));
  return (kind, code) => answersByKey.get(`${kind}:${code}`) ?? null;
}

/** A row with a probable match or a large price change is in questions, and not in changes, until answers resolves it. */
export async function previewImport(
  context,
  { fileName, fileBase64, priceListId, answers = [], ...options },
) {
  // Loaded on demand, so that other functions start without the CSV and XLSX libraries.
  const [{ parseSheet }, { storedProducts, priceList }, { locale }] = await Promise.all([
    import('./parseSheet.js'),
    getImportTarget(context, priceListId),
    getCompanySettings(context),
  ]);
  const findAnswer = createAnswerLookup(answers);
  const { layout, sheetCount, entries, probableEntries, errors, warnings } = await parseSheet(
    { fileName, bytes: Buffer.from(fileBase64, 'base64') },
    { ...options, currency: priceList?.currency, storedProducts, findAnswer },
  );
  const findPriceAnswer = (entry) =>
    isLargePriceChange(entry, priceList) ? findAnswer('price', entry.product.code) : true;
  const omitDeclinedPrice = (entry) =>
    findPriceAnswer(entry) ? entry : { ...entry, product: omitFields(entry.product, ['unitPrice']) };
  const buildRowFields = ({ row, sheetName, product, storedProduct }) => ({
    row,
    sheetName: sheetCount > 1 ? sheetName : null,
    name: product.name ?? storedProduct.name,
  });
  const buildQuestion = (entry, kind, message) => ({
    ...buildRowFields(entry),
    code: entry.product.code,
    kind,
    message,
  });

  const resolvedEntries = entries.filter((entry) => findPriceAnswer(entry) !== null).map(omitDeclinedPrice);
  const changes = resolvedEntries
    .map((entry) => ({ ...buildRowFields(entry), ...buildRowChange(entry, priceList, locale) }))
    .filter(({ summary }) => summary);
  const questions = [
    ...probableEntries.map((entry) => buildQuestion(entry, 'match', formatMatchQuestion(entry))),
    ...entries
      .filter((entry) => findPriceAnswer(entry) === null)
      .map((entry) =>
        buildQuestion(
          entry,
          'price',
          `${formatPriceChange(entry, priceList, locale)} changes by more than half.`,
        ),
      ),
  ];
  const limitError = validateProductCount(storedProducts.size + changes.filter(({ isNew }) => isNew).length);

  return {
    ...layout,
    priceListVersion: priceList?.version ?? null,
    // Batches are applied one by one, so a sheet past the limit would otherwise be half written.
    changes: limitError ? [] : changes,
    questions,
    unchangedCount: resolvedEntries.length - changes.length,
    errors: limitError ? [{ row: null, message: limitError }, ...errors] : errors,
    warnings,
  };
}
