import { openCamera, pressButton, selectTab, waitForText } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

/** handleRequest, if given, answers the matchTile request in place of the server. */
function buildSearchScenario(name, expectedText, handleRequest) {
  async function arrange({ page }) {
    if (handleRequest) await page.route(/matchTile/, handleRequest);
    await openCamera(page);
    await pressButton(page, 'Take photo');
    await waitForText(page, expectedText);
  }
  return { name, login: 'executive', arrange };
}

async function openCameraSheet(page) {
  await page.context().grantPermissions(['camera']);
  await selectTab(page, 'CRM');
  await pressButton(page, /Farah Merchant/);
  await selectTab(page, 'Attachments');
  await pressButton(page, 'Attach');
  await pressButton(page, 'Take a photo');
  await page.getByRole('button', { name: 'Take photo', disabled: false }).waitFor();
}

export const scenarios = [
  buildScenario('camera-sheet--preview', openCameraSheet),
  buildScenario('camera-sheet--review', async (page) => {
    await openCameraSheet(page);
    await pressButton(page, 'Take photo');
    await waitForText(page, 'Use photo');
  }),
  buildScenario('visual-search--permission', (page) => pressButton(page, 'Search by photo')),
  buildScenario('visual-search--denied', async (page) => {
    await page.context().grantPermissions([]);
    await pressButton(page, 'Search by photo');
    await waitForText(page, 'Camera access is off');
  }),
  buildScenario('visual-search--camera', openCamera),
  buildSearchScenario('visual-search--results', '% match'),
  buildSearchScenario('visual-search--searching', 'Searching', () => {}),
  buildSearchScenario('visual-search--no-candidates', 'No matching tiles', (route) =>
    route.fulfill({ json: { result: { matches: [] } } }),
  ),
  buildSearchScenario('visual-search--unavailable', 'Search unavailable', (route) =>
    route.fulfill({ json: { error: { status: 'INTERNAL' } } }),
  ),
  buildScenario('product-detail--similar-tiles', async (page) => {
    await pressButton(page, /Alpine Oak \d/);
    await waitForText(page, 'Similar tiles');
    await page.getByRole('button', { name: /mm$/ }).first().scrollIntoViewIfNeeded();
  }),
];
