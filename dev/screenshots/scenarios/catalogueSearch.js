import { fillField, fillSearch, pressButton, waitForText } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

const waitForPrices = (page) => waitForText(page, '/ box');

export const scenarios = [
  buildScenario('catalogue--scrolled', async (page) => {
    await waitForPrices(page);
    await page.mouse.move(180, 400);
    await page.mouse.wheel(0, 900);
    await page.getByRole('button', { name: 'Decks' }).waitFor({ state: 'hidden' });
  }),
  buildScenario('catalogue--corrected', async (page) => {
    await fillSearch(page, 'calcatta');
    await waitForText(page, 'Showing results for');
  }),
  buildScenario('filter-sheet--tags', async (page) => {
    await waitForPrices(page);
    await pressButton(page, 'Tags');
    await page.getByRole('checkbox', { name: /^Bathroom/ }).click();
  }),
  buildScenario('filter-sheet--price', async (page) => {
    await waitForPrices(page);
    await pressButton(page, 'Price');
    await fillField(page, 'Highest rate', '900');
  }),
];
