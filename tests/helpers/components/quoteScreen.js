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
export function buildQuoteServices(quoteStubs, catalogueStubs) {
  return {
    catalogue: {
      listProducts: async () => PRODUCTS,
      listPriceLists: async () => [PRICE_LIST],
      ...catalogueStubs,
    },
    quotes: quoteStubs,
  };
}

/** Each write succeeds. An exported file is named after the quote's version. */
function buildQuoteStubs(quote) {
  return {
    getQuote: async () => quote,
    assignNumber: async () => 'Q-2627-0001',
    getQuoteSummary: async () => quote,
    saveDraft: jest.fn(async ({ draft, savedQuote }) => ({
      ...savedQuote,
      ...draft,
      version: savedQuote.version + 1,
    })),
    sendQuote: jest.fn(async (savedQuote) => ({ ...savedQuote, status: 'sent' })),
    exportPdf: jest.fn(async ({ version }) => ({
      url: 'quotes/quote-1',
      fileName: `version-${version}.pdf`,
    })),
  };
}

/** Renders QuoteScreen on buildQuoteRecord(overrides). quotes, catalogue and leads are stubs; options go to renderScreen. */
export async function renderQuote(overrides, { quotes, catalogue, leads, params, ...options } = {}) {
  const quote = buildQuoteRecord(overrides);
  const services = {
    ...buildQuoteServices({ ...buildQuoteStubs(quote), ...quotes }, catalogue),
    leads,
    device: { files: { shareFile: jest.fn() } },
    mediaStore: { get: async (url, fileName) => ({ fileName }) },
  };
  const result = renderScreen(QuoteScreen, {
    params: { quoteId: quote.id, ...params },
    services,
    ...options,
  });
  await screen.findByText('Subtotal', { includeHiddenElements: true });
  return result;
}
