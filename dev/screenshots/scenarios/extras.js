import { fillField, pressButton, selectTab, waitForText } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

async function chooseAdhesive(page) {
  await selectTab(page, 'Quotes');
  await pressButton(page, /Pali Hill flat/);
  await pressButton(page, 'Add an item');
  await pressButton(page, 'Tile adhesive');
}

export const scenarios = [
  buildScenario('quote-extra--preset', chooseAdhesive),
  buildScenario('quote-extra--invalid', async (page) => {
    await chooseAdhesive(page);
    await fillField(page, 'Rate for one', '-420');
    await page.getByRole('dialog').getByRole('button', { name: 'Add item' }).click();
    await waitForText(page, 'Enter 0 or more');
  }),
];
