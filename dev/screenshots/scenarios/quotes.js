import {
  fillField,
  fillSearch,
  pressButton,
  pressControl,
  selectTab,
  waitForText,
} from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';
import { emptyCollection, replaceInResponses } from '../firestoreRoutes.js';

const login = 'executive';

async function openQuotes(page, statusLabel) {
  await selectTab(page, 'Quotes');
  await selectTab(page, statusLabel);
}

async function openDraft(page) {
  await selectTab(page, 'Quotes');
  await pressButton(page, /Farah Merchant/);
  await waitForText(page, 'Overall discount');
}

async function openFlat(page) {
  await selectTab(page, 'Quotes');
  await pressButton(page, /Pali Hill flat/);
  await waitForText(page, 'Overall discount');
}

async function openFlatAtRoom(page, roomName) {
  await openFlat(page);
  await page.getByRole('heading', { name: roomName }).evaluate((element) => element.scrollIntoView());
}

async function openNewQuote(page) {
  await selectTab(page, 'Quotes');
  await pressButton(page, 'New');
}

export const scenarios = [
  buildScenario('quotes--sent', (page) => openQuotes(page, 'Sent')),
  {
    name: 'quotes--offline',
    login,
    expectedConsoleErrors: /ERR_INTERNET_DISCONNECTED|@firebase\/firestore/,
    async arrange({ page, context }) {
      await selectTab(page, 'Quotes');
      await waitForText(page, 'Farah Merchant');
      await context.setOffline(true);
      await waitForText(page, 'Offline');
    },
  },
  buildScenario('quotes--empty', async (page) => {
    await emptyCollection(page, 'Quote');
    await selectTab(page, 'Quotes');
  }),
  buildScenario('quotes--no-match', async (page) => {
    await selectTab(page, 'Quotes');
    await fillSearch(page, 'airport');
    await waitForText(page, 'No quotations match');
  }),
  buildScenario('quote-editor--new', openNewQuote),
  buildScenario('quote-editor--missing-client', openNewQuote, 'Save'),
  buildScenario('quote-editor--draft', openDraft),
  buildScenario('quote-editor--no-company-name', async (page) => {
    await replaceInResponses(page, [[/"Aravali Surfaces"/, '""']]);
    await page.reload();
    await openDraft(page);
    await waitForText(page, /without your company’s name/);
  }),
  buildScenario('quote-editor--outdated', async (page) => {
    await replaceInResponses(page, [
      [/("boxCoverageM2": ?\{\s*"stringValue": ?")[^"]+/, '$12.16'],
      [/("unitPrice": ?\{\s*"stringValue": ?")[^"]+/, '$1950.00'],
    ]);
    await openDraft(page);
  }),
  buildScenario('quote-editor--conflict', async (page) => {
    await openDraft(page);
    await replaceInResponses(page, [
      [/("version": ?\{\s*"integerValue": ?")\d+/, '$199'],
      [/("siteName": ?\{\s*"stringValue": ?")[^"]*/, '$1Sea View, second floor'],
    ]);
    await pressButton(page, 'Save');
    await waitForText(page, 'Changed on another device');
  }),
  buildScenario('quote-editor--rooms', (page) => openFlatAtRoom(page, 'Living')),
  buildScenario('quote-editor--other-items', (page) => openFlatAtRoom(page, 'Balcony')),
  buildScenario('quote-editor--room-menu', openFlat, 'Bathroom actions'),
  buildScenario('quote-editor--undo', openFlat, 'Bathroom actions', 'Duplicate'),
  buildScenario('quote-editor--repeat', openFlat, 'More actions', 'Repeat for more homes'),
  buildScenario('quote-editor--menu', openDraft, 'More actions'),
  buildScenario('client-picker--loaded', openNewQuote, 'Choose a client'),
  buildScenario('new-client--invalid', openNewQuote, 'Choose a client', 'New client', 'Add client'),
  buildScenario('price-list-sheet--loaded', openDraft, /^Price list/),
  buildScenario('date-sheet--loaded', openDraft, /^Valid until/),
  buildScenario('product-picker--loaded', openDraft, 'Add a tile'),
  buildScenario('line-sheet--discount-limit', async (page) => {
    await openDraft(page);
    await pressButton(page, /^Smoked Oak/);
    await fillField(page, 'Discount', '35');
  }),
  buildScenario('quote-detail--sent', (page) => openQuotes(page, 'Sent'), /Banyan/),
  buildScenario('quote-detail--menu', (page) => openQuotes(page, 'Sent'), /Banyan/, 'More actions'),
  buildScenario('quote-detail--reject', (page) => openQuotes(page, 'Sent'), /Banyan/, 'Mark rejected'),
  buildScenario('quote-detail--approved', (page) => openQuotes(page, 'Approved'), /Kulkarni/),
  buildScenario(
    'quote-detail--convert',
    (page) => openQuotes(page, 'Approved'),
    /Kulkarni/,
    'Convert to order',
  ),
  buildScenario('quote-detail--rejected', (page) => openQuotes(page, 'Rejected'), /Joshi/),
  buildScenario('quote-detail--expired', (page) => openQuotes(page, 'Expired'), /Sunrise/),
  buildScenario('quote-detail--ordered', (page) => openQuotes(page, 'Ordered'), /^Q-/),
  buildScenario('quote-editor--revision', (page) => openQuotes(page, 'Expired'), /Sunrise/, 'Revise'),
  buildScenario('line-sheet--measure-room', async (page) => {
    await openDraft(page);
    await pressButton(page, /^Kyoto Moss/);
    await selectTab(page, 'Measure room');
    await pressControl(page, 'radio', 'Feet and inches');
    await fillField(page, 'Floor 1 length', '12');
    await fillField(page, 'Floor 1 length inches', '6');
    await fillField(page, 'Floor 1 width', '10');
    await pressButton(page, 'Add door or window');
    await fillField(page, 'Door or window 2 width', '3');
    await fillField(page, 'Door or window 2 height', '7');
  }),
  { ...buildScenario('quotes--everyone', (page) => openQuotes(page, 'Sent')), login: 'admin' },
  { ...buildScenario('owner-sheet--loaded', (page) => openQuotes(page, 'Sent'), /^Owner/), login: 'admin' },
  {
    ...buildScenario('quote-detail--read-only', (page) => openQuotes(page, 'Sent'), /Banyan/),
    login: 'admin',
  },
];
