import { createPhoneContext, launchBrowser } from '../../dev/preview/browser.js';
import { exportPreview } from '../../dev/preview/exportPreview.js';
import { servePreview } from '../../dev/preview/servePreview.js';
import { signIn } from '../../dev/preview/signIn.js';
import { seedDemoRecords } from '../../dev/seed/seedDemoData.js';
import { loadDemoProductInputs } from '../../dev/seed/seedProducts.js';
import { seedSearchIndex } from '../../dev/seed/seedSearchIndex.js';
import { TEST_LOGINS } from '../../dev/seed/testLogins.js';
import { auth, firestore, mediaStore, resetBackend } from './backend.js';
import { TEST_BASE_PORT } from './testEnvironment.js';

/** A cold Metro cache and a cold tile image cache take minutes on two cores. */
export const PREVIEW_START_TIMEOUT_MS = 600_000;
const PAGE_ACTION_TIMEOUT_MS = 60_000;

/** Indexing every demo tile takes a minute, so visual search covers the white ones, which look most alike. */
async function seedBackend() {
  const context = { firestore, auth, mediaStore, onProgress: () => {} };
  await seedDemoRecords(context);
  const productInputs = await loadDemoProductInputs(context.onProgress);
  const whiteProductInputs = productInputs.filter(({ product }) => product.colour === 'White');
  await seedSearchIndex(context, whiteProductInputs);
}

/** Serves the browser preview over the demo data. Returns { openPage(login), stop() }. */
export async function startPreview() {
  await resetBackend();
  await Promise.all([seedBackend(), exportPreview(TEST_BASE_PORT)]);
  const [browser, server] = await Promise.all([launchBrowser(), servePreview(TEST_BASE_PORT)]);

  return {
    async openPage(login) {
      const page = await (await createPhoneContext(browser)).newPage();
      page.setDefaultTimeout(PAGE_ACTION_TIMEOUT_MS);
      await page.goto(server.url);
      await signIn(page, TEST_LOGINS[login]);
      return page;
    },
    stop: () => Promise.all([browser.close(), server.stop()]),
  };
}
