import { Decimal } from '../../domain/common/decimal.js';
import { getFinancialPeriod } from '../../domain/orders/financialYear.js';
import { buildPriceListDocument } from '../../functions/priceLists/buildPriceListDocument.js';
import { DEMO_PRODUCTS } from './demoProducts.js';
import { DEMO_TIME_ZONE, getRelativeDate } from './relativeDates.js';
import { writeDocuments } from './writeDocuments.js';

const PRICE_INCREMENT = 5;
// The project list omits the last products, to show the state of a product with no price.
const UNPRICED_PRODUCT_COUNT = 2;

function buildPrices(products, retailPriceFactor) {
  return Object.fromEntries(
    products.map(({ id, retailPrice }) => [
      id,
      new Decimal(retailPrice).times(retailPriceFactor).toNearest(PRICE_INCREMENT).toFixed(2),
    ]),
  );
}

function buildPriceLists() {
  const yearLabel = getFinancialPeriod(getRelativeDate(0)).fy.replace('-', '–');
  const defaults = { currency: 'INR', validFrom: getRelativeDate(-120), validTo: null };

  return [
    { id: 'retail', name: `Retail ${yearLabel}`, prices: buildPrices(DEMO_PRODUCTS, '1') },
    { id: 'dealer', name: `Dealer ${yearLabel}`, prices: buildPrices(DEMO_PRODUCTS, '0.78') },
    {
      id: 'project',
      name: 'Project rates',
      prices: buildPrices(DEMO_PRODUCTS.slice(0, -UNPRICED_PRODUCT_COUNT), '0.86'),
      validTo: getRelativeDate(180),
    },
    {
      id: 'clearance',
      name: 'Stock clearance',
      prices: buildPrices(DEMO_PRODUCTS, '0.7'),
      validTo: getRelativeDate(-30),
    },
  ].map((priceList) => ({ ...defaults, ...priceList }));
}

/** Returns the saved price lists. */
export async function seedPriceLists({ firestore }) {
  const priceLists = buildPriceLists().map((priceList) => ({
    id: priceList.id,
    ...buildPriceListDocument(priceList, DEMO_TIME_ZONE),
  }));
  await writeDocuments(firestore, 'PriceList', priceLists);
  return priceLists;
}
