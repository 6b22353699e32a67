import { fillSearch, pressButton, pressControl, waitForText } from '../../preview/pageActions.js';

const login = 'executive';
const QUERY_URL_PATTERN = /:runQuery/;

async function openProduct(page, productName) {
  await fillSearch(page, productName);
  await waitForText(page, /^1 of/);
  await pressButton(page, new RegExp(`^${productName}`));
  await waitForText(page, 'Pieces per box');
}

export const scenarios = [
  { name: 'catalogue--loaded', login, arrange: ({ page }) => waitForText(page, '/ box') },
  {
    name: 'catalogue--loading',
    login,
    async arrange({ page }) {
      await page.route(QUERY_URL_PATTERN, () => {});
      await page.reload();
      await waitForText(page, 'Tiles and surfaces');
    },
  },
  {
    name: 'catalogue--error',
    login,
    expectedConsoleErrors: /status of 500|RunQuery/,
    async arrange({ page }) {
      await page.route(QUERY_URL_PATTERN, (route) => route.fulfill({ status: 500, json: {} }));
      await page.reload();
      await waitForText(page, 'This didn’t load');
    },
  },
  {
    name: 'catalogue--no-match',
    login,
    async arrange({ page }) {
      await fillSearch(page, 'purple granite');
      await waitForText(page, 'No products match these filters');
    },
  },
  {
    name: 'filter-sheet--colour',
    login,
    async arrange({ page }) {
      await waitForText(page, '/ box');
      await pressButton(page, 'Colour');
      await pressControl(page, 'checkbox', /^Blue/);
      await pressControl(page, 'checkbox', /^Green/);
    },
  },
  {
    name: 'filter-sheet--brand',
    login,
    async arrange({ page }) {
      await waitForText(page, '/ box');
      await pressButton(page, 'Brand');
    },
  },
  { name: 'product-detail--loaded', login, arrange: ({ page }) => openProduct(page, 'Verde Alpi') },
  { name: 'product-detail--white-tile', login, arrange: ({ page }) => openProduct(page, 'Calacatta Oro') },
  {
    name: 'image-viewer--plank',
    login,
    async arrange({ page }) {
      await openProduct(page, 'Natural Oak');
      await pressButton(page, 'View the whole tile');
    },
  },
  {
    name: 'add-to-quote--drafts',
    login,
    async arrange({ page }) {
      await pressButton(page, /^Add .* to quote/);
      await waitForText(page, 'Farah Merchant');
    },
  },
];
