import * as Notifications from 'expo-notifications';
import { TaskSheet } from '../../../components/tasks/TaskSheet.js';
import { buildTask } from '../../../domain/crm/tasks.js';
import { nativeReminders } from '../../../services/device/nativeReminders.js';
import {
  buildLead,
  pressButton,
  renderSheet,
  takeReportedErrors,
  waitFor,
} from '../../helpers/components/index.js';
import { listScheduledNotifications, resetNotifications } from '../../helpers/phone/notifications.js';

const START_TIME = Date.parse('2027-01-09T10:00Z');
const MINUTE_MS = 60_000;

const buildReminder = (id, minuteOffset) => ({
  id,
  title: id,
  leadId: 'lead-1',
  time: START_TIME + minuteOffset * MINUTE_MS,
});
const listScheduledIds = () => listScheduledNotifications().map(({ identifier }) => identifier);

describe('replaceAll', () => {
  let getCurrentTime;

  beforeEach(async () => {
    getCurrentTime = jest.spyOn(Date, 'now').mockReturnValue(START_TIME);
    resetNotifications();
    await nativeReminders.requestPermission();
  });

  afterEach(() => getCurrentTime.mockRestore());

  test('uses the Follow-ups channel when it can be created', async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValueOnce({ id: 'follow-ups' });

    await nativeReminders.replaceAll([buildReminder('task-1', 5)]);

    expect(listScheduledNotifications()).toMatchObject([{ trigger: { channelId: 'follow-ups' } }]);
  });

  test('skips a past time and schedules the rest', async () => {
    await nativeReminders.replaceAll([buildReminder('task-1', -1), buildReminder('task-2', 5)]);

    expect(listScheduledIds()).toEqual(['task-2']);
  });

  test('schedules the rest when one reminder fails', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));

    const replacement = nativeReminders.replaceAll([buildReminder('task-1', 1), buildReminder('task-2', 5)]);

    await expect(replacement).rejects.toThrow('Failed to schedule');
    expect(listScheduledIds()).toEqual(['task-2']);
  });

  test.each([
    ['keeps', 'is still open', [buildReminder('task-1', 5)], ['task-1']],
    ['cancels', 'was completed', [], []],
    ['cancels', 'moved to another past time', [buildReminder('task-1', 2)], []],
  ])('%s a due alarm that has not fired when its task %s', async (verb, state, reminders, expectedIds) => {
    await nativeReminders.replaceAll([buildReminder('task-1', 5)]);
    getCurrentTime.mockReturnValue(START_TIME + 10 * MINUTE_MS);

    await nativeReminders.replaceAll(reminders);

    expect(listScheduledIds()).toEqual(expectedIds);
  });
});

test('a task is saved when the permission request fails', async () => {
  const error = new Error('requestPermissionsAsync has been rejected');
  Notifications.requestPermissionsAsync.mockRejectedValueOnce(error);
  const services = {
    device: { reminders: nativeReminders },
    preferences: { hasAskedForReminders: async () => false },
    tasks: { saveTask: jest.fn(async ({ id, values }) => ({ id, version: 1, ...values })) },
  };
  const { onClose } = renderSheet(
    TaskSheet,
    { task: buildTask(buildLead(), { title: 'Call' }), newTaskHeading: 'New task' },
    { services },
  );

  await pressButton('Save task');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(services.tasks.saveTask).toHaveBeenCalledTimes(1);
  expect(takeReportedErrors()).toEqual([error]);
});
