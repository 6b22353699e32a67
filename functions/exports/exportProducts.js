import { ACTIVE_HEADER } from '../../domain/catalogue/importFields.js';
import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import { formatTags } from '../../domain/catalogue/tags.js';
import { formatTileSize } from '../../domain/common/formatting.js';
import { getPriceList } from '../priceLists/savePriceList.js';
import { listCatalogueProducts } from '../products/catalogueShards.js';
import { saveWorkbook } from './workbook.js';

// The import recognizes these headers.
const PRODUCT_COLUMNS = [
  { header: 'Code', type: 'text', key: 'code' },
  { header: 'Name', type: 'text', key: 'name' },
  { header: 'Brand', type: 'text', key: 'brand' },
  { header: 'Finish', type: 'text', key: 'finish' },
  { header: 'Colour', type: 'text', key: 'colour' },
  { header: 'Tags', type: 'text', key: 'tagsText' },
  { header: 'Size', type: 'text', key: 'sizeText' },
  { header: 'Pieces per box', type: 'number', key: 'piecesPerBox' },
  { header: 'Box coverage (m²)', type: 'number', key: 'boxCoverageM2' },
  { header: 'Box weight (kg)', type: 'number', key: 'weightKgPerBox' },
  { header: ACTIVE_HEADER, type: 'text', key: 'activeLabel' },
];

function buildPriceColumn({ currency }) {
  return { header: `Price per box (${currency})`, type: 'money', key: 'unitPrice' };
}

function buildRow(product, priceList) {
  return {
    ...product,
    tagsText: formatTags(product.tags),
    sizeText: formatTileSize(product.sizeMm),
    activeLabel: product.active ? 'Yes' : 'No',
    unitPrice: priceList && findUnitPrice(priceList, product.id),
  };
}

/** A sheet has the prices of at most one list, so that it can be imported into that list again. */
export async function exportProducts(context, { priceListId }) {
  const [products, priceList] = await Promise.all([
    listCatalogueProducts(context),
    priceListId && getPriceList(context, priceListId),
  ]);
  const collator = new Intl.Collator('en', { numeric: true });
  products.sort((first, second) => collator.compare(first.code, second.code));
  const sheet = {
    name: 'Products',
    rows: products.map((product) => buildRow(product, priceList)),
    columns: priceList ? [...PRODUCT_COLUMNS, buildPriceColumn(priceList)] : PRODUCT_COLUMNS,
  };
  return saveWorkbook(context, {
    kind: 'products',
    title: priceList ? `Products - ${priceList.name}` : 'Products',
    sheets: [sheet],
  });
}
