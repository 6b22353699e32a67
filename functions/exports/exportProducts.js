import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import { formatTags } from '../../domain/catalogue/tags.js';
import { formatTileSize } from '../../domain/common/formatting.js';
import { getPriceList } from '../priceLists/savePriceList.js';
import { listCatalogueProducts } from '../products/catalogueShards.js';
import { saveWorkbook } from './workbook.js';

// The import recognizes these headers.
const PRODUCT_COLUMNS = [
  { header: 'Code', type: 'text', getValue: (product) => product.code },
  { header: 'Name', type: 'text', getValue: (product) => product.name },
  { header: 'Brand', type: 'text', getValue: (product) => product.brand },
  { header: 'Finish', type: 'text', getValue: (product) => product.finish },
  { header: 'Colour', type: 'text', getValue: (product) => product.colour },
  { header: 'Tags', type: 'text', getValue: (product) => formatTags(product.tags) },
  { header: 'Size', type: 'text', getValue: (product) => formatTileSize(product.sizeMm) },
  { header: 'Pieces per box', type: 'number', getValue: (product) => product.piecesPerBox },
  { header: 'Box coverage (m²)', type: 'number', getValue: (product) => product.boxCoverageM2 },
  { header: 'Box weight (kg)', type: 'number', getValue: (product) => product.weightKgPerBox },
  { header: 'In the catalogue', type: 'text', getValue: (product) => (product.active ? 'Yes' : 'No') },
];

function buildPriceColumn(priceList) {
  return {
    header: `Price per box (${priceList.currency})`,
    type: 'money',
    getValue: (product) => findUnitPrice(priceList, product.id),
  };
}

/** A sheet has the prices of at most one list, so that it can be imported into that list again. */
export async function exportProducts(context, { priceListId }) {
  const [products, priceList] = await Promise.all([
    listCatalogueProducts(context),
    priceListId && getPriceList(context, priceListId),
  ]);
  const collator = new Intl.Collator('en', { numeric: true });
  const sheet = {
    name: 'Products',
    rows: products.sort((first, second) => collator.compare(first.code, second.code)),
    columns: priceList ? [...PRODUCT_COLUMNS, buildPriceColumn(priceList)] : PRODUCT_COLUMNS,
  };
  return saveWorkbook(context, {
    kind: 'products',
    title: priceList ? `Products - ${priceList.name}` : 'Products',
    sheets: [sheet],
  });
}
