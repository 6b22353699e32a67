import { fillSearch, pressButton, selectTab, waitForText } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

const ATTACHMENT_URL_PATTERN = /serveMedia\/attachments\/[^.]+$/;

async function openLead(page) {
  await selectTab(page, 'CRM');
  await fillSearch(page, 'Banyan');
  await page.waitForResponse((response) => response.request().postData()?.includes('searchTokens'));
  await pressButton(page, /Banyan/);
}

async function openFailingPhoto(page) {
  await page.route(ATTACHMENT_URL_PATTERN, (route) => route.abort());
  await openLead(page);
  await pressButton(page, /^Open .*\.jpg$/);
  await waitForText(page, 'This image didn’t load.');
}

export const scenarios = [
  buildScenario('activity-sheet--call', openLead, 'Log activity', 'Wants a quote'),
  buildScenario('activity-sheet--files', openLead, 'Edit site visit'),
  {
    ...buildScenario('image-viewer--failed', openFailingPhoto),
    expectedConsoleErrors: /ERR_FAILED|Failed to fetch/,
  },
  {
    ...buildScenario('image-viewer--retried', async (page) => {
      await openFailingPhoto(page);
      await page.unroute(ATTACHMENT_URL_PATTERN);
      await pressButton(page, 'Retry');
      await page.getByText('This image didn’t load.').waitFor({ state: 'hidden' });
    }),
    expectedConsoleErrors: /ERR_FAILED|Failed to fetch/,
  },
];
