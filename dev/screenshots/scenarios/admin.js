import { readFile } from 'node:fs/promises';
import { chooseFiles, pressButton, selectTab, waitForText } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';
import { emptyCollection } from '../firestoreRoutes.js';

const SHEET_TEXT = `Item code,Product,Brand,Finish,Colour,Size,Pcs/box,Sqm per box,Rate per box
MV-NEW-1,Bianco Lasa,Marvella,Polished,White,600x1200,2,1.44,1520
MV-NEW-2,Grigio Orobico,Marvella,Matt,Grey,large,2,1.44,1610
MV-NEW-3,Rosa Aurora,Marvella,Matt,Pink,250x750,5,1.125,990
MV 6012 CORO,Calacatta Oro,Marvella,Polished,White,600x1200,2,1.44,1520`;

function buildAdminScenario(name, buttonNames, finishArranging = () => {}) {
  async function openScreen(page) {
    await selectTab(page, 'More');
    for (const buttonName of [/^Admin/, ...buttonNames]) await pressButton(page, buttonName);
    await finishArranging(page);
  }
  return { ...buildScenario(name, openScreen), login: 'admin' };
}

async function previewSheet(page) {
  await chooseFiles(page, 'Choose a file', {
    name: 'Spring range.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(SHEET_TEXT),
  });
  await pressButton(page, /^Prices go to/);
  await page
    .getByRole('radio', { name: /^Retail/ })
    .first()
    .click();
  await waitForText(page, 'Errors');
}

async function matchImages(page) {
  const buffer = await readFile('assets/sign-in-tiles.jpg');
  const files = ['MV-6012-CORO face 2.jpg', 'IMG_2041.jpg'].map((name) => ({
    name,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await chooseFiles(page, 'Match images', files);
  await waitForText(page, 'No match');
}

export const scenarios = [
  { name: 'more--admin', login: 'admin', arrange: ({ page }) => selectTab(page, 'More') },
  {
    name: 'catalogue--setup-checklist',
    login: 'admin',
    async arrange({ page }) {
      await emptyCollection(page, 'CatalogueShard');
      await emptyCollection(page, 'User');
      await page.reload();
      await waitForText(page, 'Set up Tilecase');
    },
  },
  buildAdminScenario('admin--menu', []),
  buildAdminScenario('admin-users--loaded', [/^Users/]),
  buildAdminScenario('admin-users--new', [/^Users/, 'New user']),
  buildAdminScenario('admin-users--disable', [/^Users/, /^Karthik/, 'Disable account']),
  buildAdminScenario('admin-users--target', [/^Users/, /^Karthik/], (page) =>
    page.getByRole('button', { name: 'Disable account' }).scrollIntoViewIfNeeded(),
  ),
  buildAdminScenario('admin-price-lists--loaded', [/^Price lists/]),
  buildAdminScenario('admin-price-lists--new', [/^Price lists/, 'New price list']),
  buildAdminScenario('admin-prices--loaded', [/^Price lists/, /^Project/]),
  buildAdminScenario('admin-prices--raise', [/^Price lists/, /^Project/, 'More actions', 'Raise all prices']),
  buildAdminScenario('admin-prices--edit', [/^Price lists/, /^Project/, /^Alfama/]),
  buildAdminScenario('admin-products--loaded', [/^Products/]),
  buildAdminScenario('admin-products--edit', [/^Products/, /^Alpine Oak/]),
  buildAdminScenario('admin-products--image-menu', [/^Products/, /^Alpine Oak/, 'Image 2']),
  buildAdminScenario('admin-products--tags', [/^Products/, /^Alpine Oak/], (page) =>
    page.getByRole('textbox', { name: 'Tags' }).scrollIntoViewIfNeeded(),
  ),
  buildAdminScenario('admin-products--invalid', [/^Products/, 'New product', 'Save product']),
  buildAdminScenario('admin-products--match-images', [/^Products/], matchImages),
  buildAdminScenario('admin-import--empty', [/^Import/]),
  buildAdminScenario('admin-import--preview', [/^Import/], previewSheet),
  buildAdminScenario('admin-import--withdrawal', [/^Import/], async (page) => {
    const buffer = Buffer.from('Code,In the catalogue\nMV-6012-CORO,No\nTL-2012-AOAK,No');
    await chooseFiles(page, 'Choose a file', { name: 'Products.csv', mimeType: 'text/csv', buffer });
    await waitForText(page, 'Withdrawn');
  }),
  buildAdminScenario('admin-import--columns', [/^Import/], (page) =>
    previewSheet(page).then(() => pressButton(page, /^Columns/)),
  ),
  buildAdminScenario('admin-company--loaded', [/^Company/]),
  buildAdminScenario('admin-company--preset', [/^Company/, /^Tile adhesive/]),
  buildAdminScenario('admin-company--presets', [/^Company/, /^Tile adhesive/, 'Done']),
  buildAdminScenario('admin-company--country', [/^Company/, /^Country/]),
];
