import { screen } from '@testing-library/react-native';
import { buildLead } from '../builders.js';
import { renderApp } from './app.js';
import { seedDocuments } from './backend.js';
import { pressButton, pressTab } from './interactions.js';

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
