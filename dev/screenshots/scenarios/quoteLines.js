import { fillField, pressButton, selectTab } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

async function openLineSheet(page) {
  await selectTab(page, 'Quotes');
  await pressButton(page, /Farah Merchant/);
  await pressButton(page, /^Kyoto Moss/);
}

export const scenarios = [
  buildScenario('line-sheet--boxes', async (page) => {
    await openLineSheet(page);
    await selectTab(page, 'Boxes');
    await fillField(page, 'Boxes', '25');
    await fillField(page, 'Discount', '8');
  }),
  buildScenario('line-sheet--rate-too-low', async (page) => {
    await openLineSheet(page);
    await fillField(page, 'Net rate', '20');
  }),
];
