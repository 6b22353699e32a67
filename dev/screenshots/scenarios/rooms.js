import { fillField, fillSearch, pressButton, pressControl, selectTab } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

async function openRoomSheet(page) {
  await selectTab(page, 'Quotes');
  await pressButton(page, 'New');
  await pressButton(page, /^Add (a )?room$/);
}

async function chooseTile(page, buttonName, productName) {
  await pressButton(page, buttonName);
  await fillSearch(page, productName);
  await pressButton(page, new RegExp(`^${productName}`));
  await page.getByRole('searchbox').waitFor({ state: 'detached' });
}

async function measureBathroom(page) {
  await openRoomSheet(page);
  await pressButton(page, 'Bathroom');
  await pressControl(page, 'tab', 'Feet');
  const textByLabel = { Length: '8', Width: '5', Height: '8', 'Rooms like this': '2' };
  for (const [label, text] of Object.entries(textByLabel)) await fillField(page, label, text);
  await pressButton(page, 'Add door');
  await chooseTile(page, /^Floor/, 'Graniglia Pearl');
  await chooseTile(page, 'Add wall band', 'Metro Navy');
  await fillField(page, 'Wall band 1 top', '3');
}

export const scenarios = [
  buildScenario('room-sheet--new', openRoomSheet),
  buildScenario('room-sheet--bathroom', measureBathroom),
  buildScenario('room-sheet--tile-picker', measureBathroom, 'Add other area'),
  buildScenario('room-sheet--above-ceiling', async (page) => {
    await measureBathroom(page);
    await pressControl(page, 'tab', 'Ft and in');
    await fillField(page, 'Wall band 1 top', '9');
    await pressButton(page, 'Add room');
  }),
];
