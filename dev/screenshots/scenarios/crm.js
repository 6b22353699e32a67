import {
  chooseFiles,
  fillField,
  fillSearch,
  pressButton,
  pressControl,
  selectTab,
  waitForText,
} from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';
import { emptyCollection } from '../firestoreRoutes.js';

const ATTACHMENT_URL_PATTERN = /serveMedia\/attachments\/[^.]+$/;

const openCrm = (page) => selectTab(page, 'CRM');

async function openLead(page, tabLabel = 'Activity', leadName = 'Banyan') {
  await openCrm(page);
  await fillSearch(page, leadName);
  await page.waitForResponse((response) => response.request().postData()?.includes('searchTokens'));
  await pressButton(page, new RegExp(leadName));
  await selectTab(page, tabLabel);
}

async function attachPdf(page, sizeBytes) {
  await openLead(page, 'Attachments');
  await pressButton(page, 'Attach');
  await chooseFiles(page, 'Files', {
    name: 'Elevations.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(sizeBytes),
  });
}

async function openFailingPhoto(page) {
  await page.route(ATTACHMENT_URL_PATTERN, (route) => route.abort());
  await openLead(page);
  await pressButton(page, /^Open .*\.jpg$/);
  await waitForText(page, 'This image didn’t load.');
}

export const scenarios = [
  buildScenario('crm--loaded', openCrm),
  buildScenario('lead-detail--quote-events', async (page) => {
    await openLead(page, 'Activity', 'Hitesh');
    await page.getByText('Quote sent').first().scrollIntoViewIfNeeded();
  }),
  buildScenario('lead-detail--loss-reason', async (page) => {
    await openLead(page);
    await pressButton(page, /^Status/);
    await pressControl(page, 'radio', 'Lost');
    await waitForText(page, 'Why was it lost?');
  }),
  buildScenario('lead-import--preview', async (page) => {
    const rows = [
      'Name,Firm,Mobile',
      'Ravi Nair,Nair Builders,9000000077',
      'Meera Nair,,9000000077',
      'Kabir Rao,,9000000078',
    ];
    await openCrm(page);
    await pressButton(page, 'Import or export');
    await pressButton(page, 'Import leads');
    await chooseFiles(page, 'Choose a file', {
      name: 'Expo visitors.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(rows.join('\n')),
    });
    await waitForText(page, 'Import 2 leads');
  }),
  buildScenario('crm--empty', async (page) => {
    await emptyCollection(page, 'Lead');
    await openCrm(page);
  }),
  buildScenario('crm--no-match', async (page) => {
    await openCrm(page);
    await fillSearch(page, 'airport');
    await waitForText(page, 'No leads match');
  }),
  buildScenario('lead-form--duplicate-phone', async (page) => {
    await openCrm(page);
    await pressButton(page, 'New lead');
    await fillField(page, 'Name', 'Ravi Deshmukh');
    await fillField(page, 'Phone', '090000 00011');
    await waitForText(page, 'You already have a lead');
  }),
  buildScenario('lead-detail--activity', openLead),
  buildScenario('lead-detail--tasks', (page) => openLead(page, 'Tasks')),
  buildScenario('lead-detail--attachments', (page) => openLead(page, 'Attachments')),
  buildScenario('lead-detail--quotes', (page) => openLead(page, 'Quotes')),
  buildScenario('lead-detail--empty', (page) => openLead(page, 'Activity', 'Nisha')),
  { ...buildScenario('lead-detail--read-only', openLead), login: 'admin' },
  buildScenario('lead-detail--attach-menu', (page) => openLead(page, 'Attachments'), 'Attach'),
  buildScenario('lead-detail--file-too-large', async (page) => {
    await attachPdf(page, 25 * 1024 * 1024);
    await waitForText(page, 'The limit is 20 MB');
  }),
  buildScenario('lead-detail--uploading', async (page) => {
    await page.route(ATTACHMENT_URL_PATTERN, () => {});
    await attachPdf(page, 1024);
  }),
  {
    ...buildScenario('lead-detail--upload-failed', async (page) => {
      await attachPdf(page, 1024);
      await waitForText(page, 'This file can’t be attached');
    }),
    expectedConsoleErrors: /status of 4/,
  },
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
  buildScenario('activity-sheet--call', openLead, 'Log activity', 'Wants a quote'),
  buildScenario('activity-sheet--files', openLead, 'Edit site visit'),
  buildScenario('activity-sheet--follow-up', async (page) => {
    await openLead(page);
    await pressButton(page, 'Log activity');
    await pressControl(page, 'checkbox', 'Schedule a follow-up');
  }),
  buildScenario('task-sheet--new', (page) => openLead(page, 'Tasks'), 'Add task'),
  buildScenario('tasks--loaded', openCrm, 'My tasks'),
  buildScenario('tasks--next-steps', async (page) => {
    await openCrm(page);
    await pressButton(page, 'My tasks');
    await page
      .getByRole('heading', { name: 'Needs a next step' })
      .evaluate((element) => element.scrollIntoView());
  }),
  buildScenario('tasks--empty', async (page) => {
    for (const collectionName of ['Lead', 'Quote', 'Task']) await emptyCollection(page, collectionName);
    await openCrm(page);
    await pressButton(page, 'My tasks');
  }),
];
