import { Linking } from 'react-native';
import { TasksScreen } from '../../../screens/crm/TasksScreen.js';
import {
  buildQuote,
  buildTask,
  pressButton,
  pressElement,
  renderScreen,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

const SALES = [
  { currency: 'INR', revenue: '340000.00', orders: 3 },
  { currency: 'USD', revenue: '900.00', orders: 1 },
];

const buildTaskRecord = (overrides) => buildTask({ title: 'Send samples', dueAt: Date.now(), ...overrides });

function renderTasks({
  tasks = [buildTaskRecord()],
  quotes = [],
  leads = [],
  phone = '+919000000001',
  monthlyTarget = null,
  getNextSteps = async () => ({ quotes, leads }),
} = {}) {
  const services = {
    catalogue: { listProducts: async () => [] },
    quotes: { getClient: async () => ({ name: 'Banyan Design Studio', phone }) },
    tasks: {
      listOpenTasks: async () => ({ items: tasks, nextCursor: null }),
      getNextSteps,
      getOwnSalesFigures: async () => ({ currencies: SALES }),
      saveTask: async ({ record, values }) => ({
        ...record,
        ...values,
        doneAt: Date.now(),
        version: record.version + 1,
      }),
    },
  };
  return renderScreen(TasksScreen, { services, user: { monthlyTarget }, currentDate: '2027-01-09' });
}

test('a completed task keeps its position, so a second tap cannot reach the next one', async () => {
  renderTasks({ tasks: [buildTaskRecord(), buildTaskRecord({ id: 'task-2', title: 'Call back' })] });

  await pressElement('checkbox', 'Send samples');

  await screen.findByText('Task completed');
  const [firstCheckbox, secondCheckbox] = screen.getAllByRole('checkbox');
  expect(firstCheckbox).toBeChecked();
  expect(secondCheckbox).not.toBeChecked();
});

test('next steps are listed between today’s tasks and the upcoming ones', async () => {
  const quote = buildQuote({
    status: 'sent',
    validUntil: '2027-01-11',
    createdAt: 0,
    updatedAt: 0,
    sentAt: 0,
  });
  renderTasks({
    tasks: [buildTaskRecord(), buildTaskRecord({ id: 'task-2', dueAt: Date.parse('2099-01-01') })],
    quotes: [quote, { ...quote, id: 'quote-2', status: 'approved' }],
    leads: [{ id: 'lead-2', name: 'Meera Iyer' }],
  });

  await screen.findByText('Needs a next step');

  expect(screen.root).toHaveTextContent(
    /Today.*Expires in 2 days.*Approved, no order yet.*Meera IyerNew lead, no task.*Upcoming/,
  );
});

test('shows today’s tasks, but no upcoming ones, while the next steps load', async () => {
  renderTasks({
    tasks: [buildTaskRecord(), buildTaskRecord({ id: 'task-2', dueAt: Date.parse('2099-01-01') })],
    getNextSteps: () => new Promise(() => {}),
  });

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

test.each([
  ['Call Banyan Design Studio', 'tel:+919000000001'],
  ['Message Banyan Design Studio', 'https://wa.me/919000000001'],
])('"%s" opens %s', async (buttonName, expectedUrl) => {
  Linking.openURL.mockResolvedValueOnce();
  renderTasks();

  await pressButton(buttonName);

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl));
});

test('calling a client without a phone number shows an error', async () => {
  renderTasks({ phone: null });

  await pressButton('Call Banyan Design Studio');

  expect(await screen.findByText('Banyan Design Studio has no phone number.')).toBeOnTheScreen();
});

test('only revenue in the target’s currency counts towards it', async () => {
  renderTasks({ monthlyTarget: { amount: '800000.00', currency: 'INR' } });

  await screen.findByText('₹3.4 L');

  expect(screen.root).toHaveTextContent(/Your January22 days left₹3.4 Lof ₹8 L· also \$900/);
  expect(screen.getByRole('progressbar', { name: 'Progress to your target' })).toHaveAccessibilityValue({
    now: 43,
  });
});

test('shows the revenue alone without a target', async () => {
  renderTasks();

  expect(await screen.findByText('₹3.4 L + $900')).toBeOnTheScreen();
});

test.each([
  ['completed', { done: true, doneAt: Date.parse('2027-01-05T10:00Z') }, 'Completed 5 Jan 2027, 10 am'],
  ['read-only', { ownerId: 'user-2', dueAt: Date.parse('2027-01-05T10:00Z') }, 'Due 5 Jan 2027, 10 am'],
])('a %s task opens', async (description, overrides, expectedText) => {
  renderTasks({ tasks: [buildTaskRecord(overrides)] });

  await pressButton('Send samples');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a task’s sheet opens its lead', async () => {
  const { onNavigate } = renderTasks();
  await pressButton('Send samples');

  await pressButton('Open lead');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('LeadDetail', { leadId: 'lead-1' }));
});
