import { chromium } from 'playwright-core';
import which from 'which';
import { prepareFakeCamera } from './fakeCamera.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--disable-gpu',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  // Android's system font, unhinted as on a phone. Chromium falls back where it is not installed.
  '--system-font-family=Roboto',
  '--font-render-hinting=none',
];
const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
};

function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export async function launchBrowser() {
  const args = [...CHROMIUM_ARGUMENTS, ...(await prepareFakeCamera())];
  return chromium.launch({ executablePath: findChromiumPath(), args });
}

/** contextOptions are Playwright's, and override the phone defaults. */
export async function createPhoneContext(browser, contextOptions = {}) {
  const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, ...contextOptions });
  // A development bundle connects to Metro's sockets, which a static server does not have.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
  return context;
}

/** Returns an array that receives each console warning, console error and uncaught error of page. */
export function collectConsoleErrors(page) {
  const messages = [];
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) {
      messages.push(`console ${message.type()}: ${message.text()} (${message.location().url})`);
    }
  });
  page.on('pageerror', (error) => messages.push(`uncaught error: ${error.stack}`));
  return messages;
}
