import { CrmScreen } from '../../../screens/crm/CrmScreen.js';
import { LeadDetailScreen } from '../../../screens/crm/LeadDetailScreen.js';
import { ServiceError } from '../../../services/ServiceError.js';
import {
  buildLead,
  buildQuote,
  buildTask,
  buildUser,
  pressButton,
  pressElement,
  renderScreen,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

const buildPage = (items) => ({ items, nextCursor: null });

function renderLead({ quotes = [], nextTask = null, services }) {
  const leads = {
    getLead: async () => ({ ...buildLead({ createdAt: 0, updatedAt: 0 }), nextTask, laterTasks: [] }),
    listLeadRecords: async ({ collectionName }) => buildPage(collectionName === 'Quote' ? quotes : []),
    saveLead: jest.fn(async ({ record, values }) => ({ ...record, ...values })),
    getOpenRecords: async () => ({ tasks: [nextTask].filter(Boolean), quotes }),
    completeTasks: jest.fn(),
  };
  return {
    ...renderScreen(LeadDetailScreen, { params: { leadId: 'lead-1' }, services: { leads, ...services } }),
    leads,
  };
}

function renderLeads(leads) {
  const services = {
    leads: { listLeads: async () => buildPage(leads) },
    tasks: { countDueTasks: async () => 0 },
    users: { listUsers: async () => [buildUser({ id: 'user-2', name: 'Ravi Nair' })] },
  };
  renderScreen(CrmScreen, { services, user: { role: 'super_admin' } });
}

test('the timeline shows a quote’s steps, and opens its order', async () => {
  const quote = buildQuote({
    status: 'ordered',
    sentAt: 1000,
    approvedAt: 2000,
    orderedAt: 3000,
    orderId: 'order-1',
  });
  const { onNavigate } = renderLead({ quotes: [quote] });

  await pressButton('Order confirmed');

  expect(screen.root).toHaveTextContent(/Order confirmed.*Quote approved.*Quote sent/);
  expect(onNavigate).toHaveBeenCalledWith('OrderDetail', { orderId: 'order-1' });
});

test('saving an activity again after a failed follow-up completes no other task', async () => {
  const buildSavedRecord = async ({ id, record, values }) => ({
    ...record,
    ...values,
    id,
    version: (record?.version ?? 0) + 1,
  });
  const saveTask = jest
    .fn(buildSavedRecord)
    .mockImplementationOnce(buildSavedRecord)
    .mockRejectedValueOnce(new ServiceError('unconfirmed', 'The commit timed out'));
  const services = {
    activities: { saveActivity: buildSavedRecord },
    tasks: { saveTask },
    preferences: { hasAskedForReminders: async () => true },
  };
  const { leads } = renderLead({ nextTask: buildTask({ dueAt: 0 }), services });
  await pressButton('Log activity');
  leads.getLead = async () => ({
    ...buildLead(),
    nextTask: buildTask({ id: 'task-2', dueAt: 0 }),
    laterTasks: [],
  });
  await pressElement('checkbox', /^Complete/);
  await pressElement('checkbox', 'Schedule a follow-up');
  await pressButton('Save activity');
  await screen.findByText(/couldn’t confirm/);

  await pressButton('Save activity');

  await screen.findByText('Activity saved');
  expect(saveTask).not.toHaveBeenCalledWith(expect.objectContaining({ id: 'task-2' }));
});

test('labels the earliest open task as the next follow-up', async () => {
  renderLead({ nextTask: buildTask({ dueAt: 0 }) });

  expect(await screen.findByText('Next follow-up')).toBeOnTheScreen();
});

describe('marking a lead with a task and a sent quote lost', () => {
  const task = buildTask({ dueAt: 0 });
  const quote = buildQuote({ status: 'sent', sentAt: 1000 });
  let leads;
  let changeStatus;

  beforeEach(async () => {
    changeStatus = jest.fn(async ({ status }) => ({ ...quote, status }));
    ({ leads } = renderLead({ nextTask: task, quotes: [quote], services: { quotes: { changeStatus } } }));
    await pressButton('Status: New');
    await pressElement('radio', 'Lost');
    await screen.findByText('Why was it lost?');
  });

  test('saves nothing when the reason sheet is dismissed', async () => {
    await pressButton('Close');

    await screen.findByText('Choose a reason to mark this lead lost.');
    expect(leads.saveLead).not.toHaveBeenCalled();
  });

  test('shows the chosen reason', async () => {
    await pressElement('radio', 'Price too high');
    await pressButton('Keep open');

    expect(await screen.findByText('Lost: Price too high')).toBeOnTheScreen();
    expect(leads.completeTasks).not.toHaveBeenCalled();
  });

  test('completes the task and rejects the quote after a confirmation', async () => {
    await pressElement('radio', 'Price too high');
    await screen.findByText('1 open task is marked done, and 1 sent quote is marked rejected.');

    await pressButton('Close all');

    await waitFor(() => expect(leads.completeTasks).toHaveBeenCalledWith([task]));
    expect(changeStatus).toHaveBeenCalledWith({
      quote,
      status: 'rejected',
      rejectionReason: 'Price too high',
    });
  });
});

test('a lead’s card shows its last contact and open quote value', async () => {
  const openQuotes = { 'quote-1': { currency: 'INR', amountPayable: '16000.00', validUntil: '2099-01-01' } };
  renderLeads([buildLead({ lastContactAt: Date.parse('2024-06-10T10:00Z'), openQuotes })]);

  expect(await screen.findByRole('button', { name: 'Banyan Design Studio' })).toHaveTextContent(
    /Last contact: 10 Jun 2024.*₹16,000 open/,
  );
});

test('an admin is not asked to add a colleague’s first lead', async () => {
  renderLeads([]);
  await pressButton('Owner: Everyone');

  await pressButton('Ravi Nair');

  expect(await screen.findByText('This person has no leads')).toBeOnTheScreen();
});
