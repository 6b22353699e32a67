import { fillSearch, pressButton, pressControl, waitForText } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

const waitForPicture = (page) => page.getByText('Laying tiles').waitFor({ state: 'hidden' });
const failRender = (route) => route.fulfill({ json: { error: { status: 'INTERNAL' } } });

async function openRoom(page, productName = 'Natural Oak') {
  await fillSearch(page, productName);
  await pressButton(page, new RegExp(`${productName}.*\\d`));
  await pressButton(page, 'See it in a room');
}

/** Taps the picture at x and y, each from 0 to 1, and lays productName on that surface. */
async function chooseTile(page, { x, y, surfaceName }, productName) {
  await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  const box = await page
    .getByRole('img', { name: /^Bathroom with/ })
    .last()
    .boundingBox();
  await page.mouse.click(box.x + x * box.width, box.y + y * box.height);
  await page.getByRole('tab', { name: surfaceName, selected: true }).waitFor();
  await pressButton(page, 'Choose from the catalogue');
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('searchbox').fill(productName);
  await dialog.getByRole('button', { name: productName }).first().click();
}

async function openBathroom(page) {
  await openRoom(page, 'Zellige Emerald');
  await pressButton(page, /^Room: /);
  await pressControl(page, 'radio', /^Bathroom/);
  await chooseTile(page, { x: 0.7, y: 0.84, surfaceName: 'Floor' }, 'Terrazzo');
  await chooseTile(page, { x: 0.4, y: 0.25, surfaceName: 'Walls' }, 'Calacatta Oro');
  await waitForPicture(page);
}

async function openHerringbone(page) {
  await openRoom(page);
  await pressButton(page, /^Layout: /);
  await pressControl(page, 'radio', /^Herringbone/);
}

export const scenarios = [
  buildScenario('room-preview--bathroom', openBathroom),
  buildScenario('room-preview--herringbone', openHerringbone),
  buildScenario('room-preview--layout', openRoom, /^Layout: /),
  buildScenario('room-preview--joint', openRoom, /joint$/),
  {
    name: 'room-preview--loading',
    login: 'executive',
    async arrange({ page }) {
      await page.route(/renderRoom/, () => {});
      await openRoom(page);
      await waitForText(page, 'Laying tiles');
    },
  },
  buildScenario('room-preview--failed', async (page) => {
    await page.route(/renderRoom/, failRender);
    await openRoom(page);
    await waitForText(page, 'The room didn’t load');
  }),
  {
    ...buildScenario('room-preview--offline', async (page) => {
      await openRoom(page);
      await page.getByRole('img', { name: /with Natural Oak/ }).waitFor();
      await page.context().setOffline(true);
      await waitForText(page, 'Offline');
    }),
    expectedConsoleErrors: /ERR_INTERNET_DISCONNECTED|@firebase\/firestore/,
  },
];
