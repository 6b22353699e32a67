import { getFieldLabel } from '../../domain/catalogue/importFields.js';
import { formatCurrency, formatTileSize, joinDetails } from '../../domain/common/formatting.js';
import { getCompanySettings } from '../company/companySettings.js';
import { getImportTarget, listChangedFields, validateProductCount } from './importTarget.js';

function formatPriceChange({ product, storedProduct }, priceList, locale) {
  if (!priceList || !product.unitPrice) return null;
  const storedPrice = storedProduct && priceList.prices[storedProduct.id];
  if (storedPrice === product.unitPrice) return null;
  const prices = [storedPrice, product.unitPrice].filter(Boolean);
  return `Price ${prices.map((price) => formatCurrency(price, priceList.currency, locale)).join(' → ')}`;
}

/** summary is empty where the row changes nothing. */
function buildRowChange(entry, priceList, locale) {
  const { row, product, storedProduct } = entry;
  const priceChange = formatPriceChange(entry, priceList, locale);
  const summary = storedProduct
    ? joinDetails(priceChange, ...listChangedFields(storedProduct, product).map(getFieldLabel))
    : joinDetails(product.brand, formatTileSize(product.sizeMm), priceChange);
  return {
    row,
    isNew: !storedProduct,
    name: product.name ?? storedProduct.name,
    summary,
    product: { ...product, expectedVersion: storedProduct?.version ?? 0 },
  };
}

export async function previewImport(
  context,
  { fileName, fileBase64, priceListId, columnMapping, priceBasis },
) {
  // Loaded on demand, so that other functions start without the CSV and XLSX libraries.
  const [{ parseSheet }, { storedProducts, priceList }, { locale }] = await Promise.all([
    import('./parseSheet.js'),
    getImportTarget(context, priceListId),
    getCompanySettings(context),
  ]);
  const { layout, entries, errors, warnings } = await parseSheet(
    { fileName, bytes: Buffer.from(fileBase64, 'base64') },
    { columnMapping, priceBasis, currency: priceList?.currency, storedProducts },
  );
  const changes = entries
    .map((entry) => buildRowChange(entry, priceList, locale))
    .filter(({ summary }) => summary);
  const limitError = validateProductCount(storedProducts.size + changes.filter(({ isNew }) => isNew).length);

  return {
    columns: layout.columns,
    columnMapping: layout.columnMapping,
    priceBasis: layout.priceBasis,
    priceListVersion: priceList?.version ?? null,
    // Batches are applied one by one, so a sheet past the limit would otherwise be half written.
    changes: limitError ? [] : changes,
    unchangedCount: entries.length - changes.length,
    errors: limitError ? [{ row: null, message: limitError }, ...errors] : errors,
    warnings,
  };
}
