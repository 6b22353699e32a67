import { buildTask, openTasks, pressButton, screen, setPhoneTime } from '../helpers/phone/index.js';

beforeEach(async () => {
  setPhoneTime('2024-06-10T12:00Z');
  await openTasks([
    buildTask({ id: 'task-1', title: 'Task C', dueAt: new Date('2024-06-12T10:00Z') }),
    buildTask({ id: 'task-2', title: 'Task B', dueAt: new Date('2024-06-10T10:00Z') }),
    buildTask({ id: 'task-3', title: 'Task A', dueAt: new Date('2024-06-09T10:00Z') }),
    buildTask({ id: 'task-4', title: 'Task D', dueAt: new Date('2024-06-10T10:00Z'), done: true }),
  ]);
});

test('groups open tasks by due date', async () => {
  await screen.findByText('Upcoming');

  expect(screen.root).toHaveTextContent(/Overdue.*Task A.*Today.*Task B.*Upcoming.*Task C/);
});

test('omits a completed task', async () => {
  await screen.findByText('Upcoming');

  expect(screen.queryByText('Task D')).not.toBeOnTheScreen();
});

test('counts the overdue and today’s tasks on the CRM tab', async () => {
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'CRM, 2 due' })).toBeOnTheScreen();
});
