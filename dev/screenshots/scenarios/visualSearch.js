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

/** Picks a rendered room as the library photo, and drags a smaller frame onto its floor. */
async function frameRoomFloor(page) {
  const roomResponse = page.waitForResponse(
    (response) => /renderRoom/.test(response.url()) && response.request().method() === 'POST',
  );
  await pressButton(page, /^Alfama Indigo/);
  await pressButton(page, 'See it in a room');
  const buffer = Buffer.from((await (await roomResponse).json()).result.imageBase64, 'base64');
  await page.reload();
  await pressButton(page, 'Search by photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles({ name: 'room.jpg', mimeType: 'image/jpeg', buffer });
  for (let pressCount = 0; pressCount < 5; pressCount += 1) await pressButton(page, 'Smaller frame');
  const { x, y, width, height } = await page.getByRole('img', { name: /^Your photo/ }).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.7, y + height - 1, { steps: 12 });
  await page.mouse.up();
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
    route.fulfill({ json: { result: { matches: [], photoIssue: null } } }),
  ),
  buildSearchScenario('visual-search--blurred', 'This photo is blurred', (route) =>
    route.fulfill({ json: { result: { matches: [], photoIssue: 'blurred' } } }),
  ),
  buildScenario('visual-search--frame', frameRoomFloor),
  buildScenario('visual-search--framed-results', async (page) => {
    await frameRoomFloor(page);
    await pressButton(page, 'Search this area');
    await waitForText(page, 'Closest matches');
  }),
  buildSearchScenario('visual-search--unavailable', 'Search unavailable', (route) =>
    route.fulfill({ json: { error: { status: 'INTERNAL' } } }),
  ),
  buildScenario('product-detail--similar-tiles', async (page) => {
    await pressButton(page, /^Alpine Oak/);
    await waitForText(page, 'Similar tiles');
    await page.getByRole('button', { name: /mm$/ }).first().scrollIntoViewIfNeeded();
  }),
];
