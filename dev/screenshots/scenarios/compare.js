import { fillSearch, pressButton } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

async function openCompare(page) {
  await fillSearch(page, 'Statuario Venato');
  await pressButton(page, /^(?!Add ).*Statuario Venato/);
  await pressButton(page, 'See it in a room');
  await pressButton(page, 'Compare');
  await page.getByRole('button', { name: /in the whole room/ }).waitFor();
}

async function compareThreeTiles(page) {
  await openCompare(page);
  for (const productName of ['Natural Oak', 'Emperador Dark']) {
    await pressButton(page, 'Add a tile');
    await fillSearch(page, productName);
    await pressButton(page, new RegExp(`^${productName}`));
    await page.getByRole('button', { name: `See ${productName} in the whole room` }).waitFor();
  }
}

export const scenarios = [
  buildScenario('compare--one-tile', openCompare),
  buildScenario('compare--three-tiles', compareThreeTiles),
  buildScenario('compare--picker', openCompare, 'Add a tile'),
  buildScenario('compare--share', openCompare, /^Compare with/, 'Share'),
  {
    ...buildScenario('compare--failed', async (page) => {
      await openCompare(page);
      await page.route(/renderRoom/, (route) => route.abort());
      await pressButton(page, /^Compare with/);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    }),
    expectedConsoleErrors: /ERR_FAILED/,
  },
];
