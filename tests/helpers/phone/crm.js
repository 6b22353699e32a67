import { screen, waitFor } from '@testing-library/react-native';
import { buildLead, buildTask } from '../builders.js';
import { renderApp } from './app.js';
import { seedDocuments } from './backend.js';
import { pressButton, pressTab } from './interactions.js';
import { listScheduledNotifications } from './notifications.js';

/** Seeds the records and opens the CRM tab. Other options go to renderApp. */
export async function openCrm({ leads = [buildLead()], tasks = [], activities = [], ...appOptions } = {}) {
  await Promise.all([
    seedDocuments('Lead', leads),
    seedDocuments('Task', tasks),
    seedDocuments('Activity', activities),
  ]);
  await renderApp(appOptions);
  await pressTab(/^CRM/);
}

/** Opens the detail screen of buildLead(lead). Other options go to openCrm. */
export async function openLead({ lead: leadOverrides, ...crmOptions } = {}) {
  const lead = buildLead(leadOverrides);
  await openCrm({ leads: [lead], ...crmOptions });
  await pressButton(lead.name);
  await screen.findByRole('heading', { name: lead.name });
}

export async function openAttachments(leadOptions) {
  await openLead(leadOptions);
  await pressTab('Attachments');
}

export async function openAttachMenu(leadOptions) {
  await openAttachments(leadOptions);
  await screen.findByText('No attachments yet');
  await pressButton('Attach');
}

export async function openTasks(tasks = [buildTask()]) {
  await openCrm({ tasks });
  await pressButton('My tasks');
  await screen.findAllByRole('checkbox');
}

/** Returns the scheduled notification requests once they match expectedRequests. */
export function waitForReminders(expectedRequests) {
  return waitFor(() => {
    const requests = listScheduledNotifications();
    expect(requests).toMatchObject(expectedRequests);
    return requests;
  });
}
