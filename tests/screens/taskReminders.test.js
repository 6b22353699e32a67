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

test('a new task gets a reminder at its due time', async () => {
  await openLead();

  await addTask('Send samples');

  const [{ dueAt }] = await listDocuments('Task');
  const [{ trigger }] = await waitForReminders([
    { content: { title: 'Send samples', body: 'Banyan Design Studio' } },
  ]);
  expect(trigger).toMatchObject({ type: 'date', date: dueAt.toMillis() });
});

describe('notification permission', () => {
  test('is not requested before the first task', async () => {
    await openLead();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is not requested again after a denial', async () => {
    denyNotificationPrompt();
    await openLead();

    await addTask('Send samples');
    await addTask('Call back');

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('when denied, leaves a saved task without a reminder', async () => {
    denyNotificationPrompt();
    await openLead();

    await addTask('Send samples');

    expect(listScheduledNotifications()).toEqual([]);
  });

  test('takes effect on return from Settings', async () => {
    setNotificationPermission('denied');
    await openCrm({ tasks: [buildTask()] });
    await waitFor(() => expect(Notifications.getAllScheduledNotificationsAsync).toHaveBeenCalled());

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

  test('loses the reminder when completed', async () => {
    await pressElement('checkbox', TASK_TITLE);

    expect(await screen.findByText('Task completed')).toBeOnTheScreen();
    await waitForReminders([]);
  });

  test('is restored with its reminder by Undo', async () => {
    await pressElement('checkbox', TASK_TITLE);
    await screen.findByText('Task completed');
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
