import { createPhoneContext, launchBrowser } from '../../dev/preview/browser.js';
import { exportPreview } from '../../dev/preview/exportPreview.js';
import { servePreview } from '../../dev/preview/servePreview.js';
import { signIn } from '../../dev/preview/signIn.js';
import { DEMO_PRODUCTS } from '../../dev/seed/demoProducts.js';
import { seedDemoRecords } from '../../dev/seed/seedDemoData.js';
import { listDemoProductInputs } from '../../dev/seed/seedProducts.js';
import { seedSearchIndex } from '../../dev/seed/seedSearchIndex.js';
import { TEST_LOGINS } from '../../dev/seed/testLogins.js';
import { auth, firestore, mediaStore, resetBackend } from './backend.js';
import { TEST_BASE_PORT } from './testEnvironment.js';

/** A cold Metro cache and a cold tile image cache take minutes on two cores. */
export const PREVIEW_START_TIMEOUT_MS = 600_000;
const PAGE_ACTION_TIMEOUT_MS = 60_000;

/** Rendering and indexing every tile takes minutes, so only the white ones, which look most alike, have images. */
async function seedBackend() {
  const context = { firestore, auth, mediaStore, onProgress: () => {} };
  const whiteProducts = DEMO_PRODUCTS.filter(({ colour }) => colour === 'White');
  const demoProducts = DEMO_PRODUCTS.map((product) =>
    whiteProducts.includes(product) ? product : { ...product, imageSpecs: [] },
  );
  await seedDemoRecords({ ...context, demoProducts });
  await seedSearchIndex(context, await listDemoProductInputs(context.onProgress, whiteProducts));
}

/** Serves the browser preview over the demo data. Returns { openPage(login), stop() }. */
export async function startPreview() {
  await resetBackend();
  await Promise.all([seedBackend(), exportPreview(TEST_BASE_PORT)]);
  const [browser, server] = await Promise.all([launchBrowser(), servePreview(TEST_BASE_PORT)]);

  return {
    /** Closes the previous page, whose camera or animations would keep using the CPU. */
    async openPage(login) {
      await Promise.all(browser.contexts().map((context) => context.close()));
      const page = await (await createPhoneContext(browser, { deviceScaleFactor: 1 })).newPage();
      page.setDefaultTimeout(PAGE_ACTION_TIMEOUT_MS);
      await page.goto(server.url);
      await signIn(page, TEST_LOGINS[login]);
      return page;
    },
    stop: () => Promise.all([browser.close(), server.stop()]),
  };
}
