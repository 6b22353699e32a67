import { fillField, pressButton, selectTab, waitForText } from '../../preview/pageActions.js';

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

async function openNewQuote(page) {
  await selectTab(page, 'Quotes');
  await pressButton(page, 'New');
}

/** Returns a scenario that runs openScreen, then presses each of buttonNames. */
function buildScenario(name, openScreen, ...buttonNames) {
  async function arrange({ page }) {
    await openScreen(page);
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
  }
  return { name, login, arrange };
}

export const scenarios = [
  buildScenario('quotes--sent', (page) => openQuotes(page, 'Sent')),
  {
    name: 'quotes--offline',
    login,
    expectedConsoleErrors: /ERR_INTERNET_DISCONNECTED/,
    async arrange({ page, context }) {
      await selectTab(page, 'Quotes');
      await waitForText(page, 'Farah Merchant');
      await context.setOffline(true);
      await waitForText(page, 'Offline');
    },
  },
  buildScenario('quotes--empty', (page) => openQuotes(page, 'Ordered')),
  buildScenario('quote-editor--new', openNewQuote),
  buildScenario('quote-editor--missing-client', openNewQuote, 'Save'),
  buildScenario('quote-editor--draft', openDraft),
  buildScenario('quote-editor--menu', openDraft, 'More actions'),
  buildScenario('client-picker--loaded', openNewQuote, 'Choose a client'),
  buildScenario('new-client--invalid', openNewQuote, 'Choose a client', 'New client', 'Add client'),
  buildScenario('price-list-sheet--loaded', openDraft, /^Price list/),
  buildScenario('date-sheet--loaded', openDraft, /^Valid until/),
  buildScenario('product-picker--loaded', openDraft, 'Add product'),
  buildScenario('line-sheet--discount-limit', async (page) => {
    await openDraft(page);
    await pressButton(page, /^Smoked Oak/);
    await fillField(page, 'Discount', '35');
  }),
  buildScenario('quote-detail--sent', (page) => openQuotes(page, 'Sent'), /Banyan/),
];
