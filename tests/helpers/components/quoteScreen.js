import { screen } from '@testing-library/react-native';
import { QuoteScreen } from '../../../screens/quotes/QuoteScreen.js';
import { buildPriceList, buildProduct, buildQuote, buildQuoteLine } from '../builders.js';
import { renderScreen } from './render.js';

const CREATION_TIME = Date.parse('2026-06-01T09:00:00Z');
const PRODUCTS = [buildProduct(), buildProduct({ id: 'product-2', code: 'TR-1', name: 'Travertino' })];
const PRICE_LIST = buildPriceList({ prices: { 'product-1': '1000.00', 'product-2': '500.00' } });

/** Returns a quote as services.quotes.getQuote does. */
export function buildQuoteRecord({ lines = [buildQuoteLine()], ...overrides } = {}) {
  return {
    ...buildQuote({ lines, createdAt: CREATION_TIME, updatedAt: CREATION_TIME, ...overrides }),
    lines,
  };
}

/** Returns stub services with two priced products. quoteStubs become services.quotes. */
export function buildQuoteServices(quoteStubs) {
  return {
    catalogue: { listProducts: async () => PRODUCTS, listPriceLists: async () => [PRICE_LIST] },
    quotes: quoteStubs,
  };
}

/** Renders QuoteScreen on buildQuoteRecord(overrides). */
export async function renderQuote(overrides) {
  const quote = buildQuoteRecord(overrides);
  const services = buildQuoteServices({ getQuote: async () => quote });
  const result = renderScreen(QuoteScreen, { params: { quoteId: quote.id }, services });
  await screen.findByText('Subtotal');
  return result;
}
