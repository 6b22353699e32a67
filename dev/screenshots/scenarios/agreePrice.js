import { fillField, pressButton, selectTab } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

async function openPriceSheet(page, amountText) {
  await selectTab(page, 'Quotes');
  await pressButton(page, /Pali Hill flat/);
  await pressButton(page, /^Amount payable/);
  if (amountText) await fillField(page, 'Client pays', amountText);
}

async function openFlatOrder(page) {
  await selectTab(page, 'More');
  await pressButton(page, 'Orders');
  await pressButton(page, /Show flat/);
}

export const scenarios = [
  buildScenario('agree-price--round-amount', openPriceSheet, /^₹[\d,]+$/),
  buildScenario('agree-price--out-of-reach', (page) => openPriceSheet(page, '5000')),
  buildScenario('order-detail--flat', openFlatOrder),
  buildScenario('order-detail--flat-totals', async (page) => {
    await openFlatOrder(page);
    await page.getByRole('button', { name: 'Cancel order' }).scrollIntoViewIfNeeded();
  }),
];
