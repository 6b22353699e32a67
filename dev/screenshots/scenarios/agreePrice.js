import { fillField, pressButton, selectTab } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

async function openPriceSheet(page, amountText) {
  await selectTab(page, 'Quotes');
  await pressButton(page, /Pali Hill flat/);
  await pressButton(page, /^Amount payable/);
  if (amountText) await fillField(page, 'Client pays', amountText);
}

export const scenarios = [
  buildScenario('agree-price--round-amount', openPriceSheet, /^₹[\d,]+$/),
  buildScenario('agree-price--out-of-reach', (page) => openPriceSheet(page, '5000')),
];
