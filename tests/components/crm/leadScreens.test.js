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
import { buildSavedRecord, createSaveStub } from '../../helpers/components/saveStubs.js';

const buildPage = (items) => ({ items, nextCursor: null });

function renderLead({ quotes = [], nextTask = null, laterTasks = [], services }) {
  const leads = {
    getLead: async () => ({ ...buildLead({ createdAt: 0, updatedAt: 0 }), nextTask, laterTasks }),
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
  const saveTask = createSaveStub()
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

test('a double tap completes one task, although the next has replaced it', async () => {
  const saveTask = createSaveStub();
  renderLead({
    nextTask: buildTask({ title: 'Call back', dueAt: 0 }),
    laterTasks: [buildTask({ id: 'task-2', title: 'Send samples', dueAt: 1 })],
    services: { tasks: { saveTask } },
  });
  const firstTapTime = Date.now();
  await pressElement('checkbox', 'Call back');
  await screen.findByText('Task completed');

  const clock = jest.spyOn(Date, 'now').mockReturnValue(firstTapTime + 200);
  await pressElement('checkbox', 'Send samples');
  clock.mockRestore();

  await screen.findByRole('checkbox', { name: 'Send samples', checked: false });
  expect(saveTask).toHaveBeenCalledTimes(1);
});

test('shows that a status change is being saved', async () => {
  const { leads } = renderLead({});
  leads.saveLead.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Status: New');

  await pressElement('radio', 'Qualified');

  expect(await screen.findByText('Saving…')).toBeOnTheScreen();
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

test('"New lead" clears the status filter', async () => {
  renderLeads([]);
  await pressElement('tab', 'Won');

  await pressButton('New lead');

  expect(await screen.findByRole('tab', { name: 'All', selected: true })).toBeOnTheScreen();
});

test('an admin is not asked to add a colleague’s first lead', async () => {
  renderLeads([]);
  await pressButton('Owner: Everyone');

  await pressButton('Ravi Nair');

  expect(await screen.findByText('This person has no leads')).toBeOnTheScreen();
});
