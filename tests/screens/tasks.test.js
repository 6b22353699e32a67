import { addDays } from 'date-fns/addDays';
import * as Notifications from 'expo-notifications';
import {
  buildTask,
  closeApp,
  denyNotificationPrompt,
  emitAppState,
  fillFields,
  launchApp,
  listDocuments,
  listScheduledNotifications,
  openCrm,
  openLead,
  openTasks,
  pressButton,
  pressElement,
  pressTab,
  screen,
  setNotificationPermission,
  signOut,
  tapNotification,
  waitFor,
  waitForReminders,
} from '../helpers/phone/index.js';

const TASK_TITLE = 'Drop off the zellige sample';

async function addTask(title) {
  await pressTab('Tasks');
  await pressButton('Add task');
  await fillFields({ Task: title });
  await pressButton('Save task');
  await screen.findAllByRole('checkbox', { name: title });
}

test('groups open tasks, and counts the overdue and today’s on the CRM tab', async () => {
  await openTasks([
    buildTask({ id: 'task-1', title: 'Task C', dueAt: addDays(new Date(), 2) }),
    buildTask({ id: 'task-2', title: 'Task B', dueAt: new Date() }),
    buildTask({ id: 'task-3', title: 'Task A', dueAt: addDays(new Date(), -1) }),
    buildTask({ id: 'task-4', title: 'Task D', dueAt: new Date(), done: true }),
  ]);

  expect(screen.root).toHaveTextContent(/Overdue.*Task A.*Today.*Task B.*Upcoming.*Task C/);
  expect(screen.queryByText('Task D')).not.toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('tab', { name: 'CRM, 2 due' })).toBeOnTheScreen();
});

describe('notification permission', () => {
  test('is requested with the first task, which gets a reminder', async () => {
    await openLead();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    await addTask('Send samples');

    const [{ dueAt }] = await listDocuments('Task');
    await waitForReminders([
      {
        content: { title: 'Send samples', body: 'Banyan Design Studio' },
        trigger: { type: 'date', date: dueAt.toMillis() },
      },
    ]);
  });

  test('is requested once when denied, and tasks still save', async () => {
    denyNotificationPrompt();
    await openLead();

    await addTask('Send samples');
    await addTask('Call back');

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(listScheduledNotifications()).toEqual([]);
  });

  test('takes effect on return from Settings', async () => {
    setNotificationPermission('denied');
    await openCrm({ tasks: [buildTask()] });
    await waitFor(() => expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled());

    setNotificationPermission('granted');
    emitAppState('active');

    expect(await waitForReminders([{ identifier: 'task-1' }])).toHaveLength(1);
  });
});

describe('a task with a scheduled reminder', () => {
  let reminder;

  beforeEach(async () => {
    setNotificationPermission('granted');
    await openTasks();
    [reminder] = await waitForReminders([{ identifier: 'task-1' }]);
  });

  test('loses the reminder when completed, and Undo restores both', async () => {
    await pressElement('checkbox', TASK_TITLE);
    await screen.findByText('You’re all caught up');
    await waitForReminders([]);

    await pressButton('Undo');

    expect(await screen.findByRole('checkbox', { name: TASK_TITLE })).not.toBeChecked();
    await waitForReminders([reminder]);
  });

  test('loses the reminder on sign-out', async () => {
    await pressButton('Back');

    await signOut();

    await waitForReminders([]);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('opens its lead when the reminder is tapped', async () => {
    tapNotification(reminder);

    expect(await screen.findByRole('heading', { name: 'Banyan Design Studio' })).toBeOnTheScreen();
  });

  test('opens its lead above the CRM list when the reminder launches the app', async () => {
    await closeApp();

    tapNotification(reminder);
    launchApp();

    await screen.findByRole('heading', { name: 'Banyan Design Studio' });
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'New lead' })).toBeOnTheScreen();
  });
});
