import { screen } from '@testing-library/react-native';
import { buildDeck, buildLead, buildPriceList, buildProduct } from '../builders.js';
import { renderApp } from './app.js';
import { seedDocuments } from './backend.js';
import { fillFields, findSharedFile, pressButton } from './interactions.js';

const PRODUCTS = [
  buildProduct({ id: 'statuario', code: 'AU-1001', name: 'Statuario Gold' }),
  buildProduct({ id: 'nordic', code: 'AU-1002', name: 'Nordic Ash' }),
  buildProduct({ id: 'basalt', code: 'AU-1003', name: 'Basalt Grey' }),
];
const PRICE_LIST = buildPriceList({ prices: { statuario: '1000.00', nordic: '800.00', basalt: '500.00' } });

/** Opens the app with three priced products. appOptions go to renderApp. */
export function renderDeckCatalogue(appOptions) {
  return renderApp({ products: PRODUCTS, priceLists: [PRICE_LIST], ...appOptions });
}

/** Seeds the builders' lead, and its deck with productIds. */
export function seedDeck(productIds = ['statuario', 'nordic', 'basalt']) {
  const items = productIds.map((productId, position) => ({ productId, note: '', position }));
  return Promise.all([seedDocuments('Lead', [buildLead()]), seedDocuments('Deck', [buildDeck({ items })])]);
}

/** Opens the editor on the deck of seedDeck(productIds). Other options go to renderApp. */
export async function openDeck({ productIds, ...appOptions } = {}) {
  await Promise.all([seedDeck(productIds), renderDeckCatalogue(appOptions)]);
  await screen.findByText('₹1,000 / box');
  await pressButton('Decks');
  await pressButton('Lakeview villa selection');
  await screen.findByText('PowerPoint');
}

export async function createDeck(title) {
  await pressButton('New deck');
  await fillFields({ Title: title });
  await pressButton('Create deck');
}

export function listDeckRowNames() {
  const handles = screen.getAllByLabelText(/^Move or remove /);
  return handles.map((handle) => handle.props.accessibilityLabel.replace('Move or remove ', ''));
}

/** Exports the open deck with the button formatLabel. Returns the shared file. */
export async function shareDeck(formatLabel) {
  await pressButton(formatLabel);
  await pressButton('Share');
  return findSharedFile();
}
