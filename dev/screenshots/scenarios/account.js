import { fillField, pressButton, selectTab, waitForText } from '../../preview/pageActions.js';
import { TEST_LOGINS } from '../../seed/testLogins.js';
import { replaceInResponses } from '../firestoreRoutes.js';

export const scenarios = [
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
    expectedConsoleErrors: /TypeError/,
    async arrange({ page }) {
      await replaceInResponses(page, [[/previewProductIds/g, 'unknownField']]);
      await selectTab(page, 'Quotes');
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
