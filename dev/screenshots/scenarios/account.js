import { FORMAT_VERSION } from '../../../domain/common/dataFormat.js';
import { fillField, pressButton, selectTab, waitForText } from '../../preview/pageActions.js';
import { TEST_LOGINS } from '../../seed/testLogins.js';
import { replaceInResponses } from '../firestoreRoutes.js';

async function reloadWithFormatVersion(page, formatVersion) {
  await replaceInResponses(page, [[/(Metadata\/format.*?"integerValue":\s*")\d+/s, `$1${formatVersion}`]]);
  await page.reload();
  await waitForText(page, 'Check again');
}

export const scenarios = [
  {
    name: 'update--app-outdated',
    login: 'executive',
    arrange: ({ page }) => reloadWithFormatVersion(page, FORMAT_VERSION + 1),
  },
  {
    name: 'update--data-outdated',
    login: 'executive',
    arrange: ({ page }) => reloadWithFormatVersion(page, FORMAT_VERSION - 1),
  },
  {
    name: 'launch--loading',
    login: 'executive',
    async arrange({ page }) {
      await page.route(/:batchGet/, () => {});
      await page.reload();
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
  },
  {
    name: 'recovery--render-error',
    login: 'executive',
    expectedConsoleErrors: /RangeError/,
    async arrange({ page }) {
      await replaceInResponses(page, [['en-IN', 'invalid_locale']]);
      await page.reload();
      await waitForText(page, 'Restart Tilecase');
    },
  },
  { name: 'sign-in--empty', login: null, arrange: ({ page }) => waitForText(page, 'Forgot password') },
  {
    name: 'sign-in--wrong-password',
    login: null,
    expectedConsoleErrors: /status of 400/,
    async arrange({ page }) {
      await fillField(page, 'Email', TEST_LOGINS.executive.email);
      await page.getByLabel('Password', { exact: true }).fill('not-the-password');
      await pressButton(page, 'Sign in');
      await waitForText(page, 'Wrong password');
    },
  },
  {
    name: 'forgot-password--empty',
    login: null,
    arrange: ({ page }) => pressButton(page, 'Forgot password'),
  },
  { name: 'more--executive', login: 'executive', arrange: ({ page }) => selectTab(page, 'More') },
  {
    name: 'more--sign-out',
    login: 'executive',
    async arrange({ page }) {
      await selectTab(page, 'More');
      await pressButton(page, 'Sign out');
    },
  },
];
