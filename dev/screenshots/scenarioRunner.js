import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { collectConsoleErrors, createPhoneContext } from '../preview/browser.js';
import { signIn } from '../preview/signIn.js';
import { TEST_LOGINS } from '../seed/testLogins.js';
import { captureStableScreenshot, trackPendingDownloads } from './stableScreenshot.js';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
const LARGE_TEXT_SCALE = 1.3;

/** Reserves the space of a phone's status bar and home indicator. */
async function emulateSafeArea(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Approximates the phone's text size setting, which a browser lacks. Icons keep their size. */
function enlargeText(page) {
  return page.locator('div[dir="auto"], span, h1, input, textarea').evaluateAll((elements, scale) => {
    // Nested text comes first, so that an inherited size is scaled once.
    for (const element of elements.reverse()) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (fontFamily === 'feather') continue;
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, LARGE_TEXT_SCALE);
}

/** Returns runScenario(scenario), which saves a PNG per colour scheme and returns the error messages. */
export function createScenarioRunner({
  browser,
  previewUrl,
  backend,
  outputDirectory,
  contextOptions,
  colorSchemes,
  hasLargeText,
}) {
  const storageStateByLogin = {};

  async function createStorageState(login) {
    const context = await createPhoneContext(browser);
    try {
      const page = await context.newPage();
      await page.goto(previewUrl);
      await signIn(page, TEST_LOGINS[login]);
      return await context.storageState({ indexedDB: true });
    } finally {
      await context.close();
    }
  }

  async function captureScenario({ name, login, arrange }, page) {
    const context = page.context();
    if (login) {
      storageStateByLogin[login] ??= createStorageState(login);
      await context.setStorageState(await storageStateByLogin[login]);
    }
    await emulateSafeArea(page);
    const pendingDownloads = trackPendingDownloads(page);
    await page.goto(previewUrl);
    await arrange({ page, context, backend });
    if (hasLargeText) await enlargeText(page);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      const screenshot = await captureStableScreenshot(page, pendingDownloads);
      await writeFile(path.join(outputDirectory, `${name}--${colorScheme}.png`), screenshot);
    }
  }

  return async function runScenario(scenario) {
    const context = await createPhoneContext(browser, { ...contextOptions, colorScheme: colorSchemes[0] });
    const page = await context.newPage();
    const consoleErrors = collectConsoleErrors(page);
    const failures = [];
    try {
      await captureScenario(scenario, page);
    } catch (error) {
      failures.push(error.message);
      await page.screenshot({ path: path.join(outputDirectory, `${scenario.name}--failed.png`) });
    } finally {
      await context.close();
    }
    return [
      ...failures,
      ...consoleErrors.filter((message) => !scenario.expectedConsoleErrors?.test(message)),
    ];
  };
}
