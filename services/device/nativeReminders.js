// Local notifications only. A reminder is { id, title, body, time, leadId }.
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'follow-ups';
// iOS truncates a trigger to whole seconds and rejects it unless it is in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Returns the channel's ID. Expo Go on Android cannot create one, and without an ID the default channel is used. */
function createChannel() {
  const channel = { name: 'Follow-ups', importance: Notifications.AndroidImportance.HIGH };
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, channel).then(
    () => CHANNEL_ID,
    () => undefined,
  );
}

async function requestPermission() {
  // Android shows the permission prompt only once the app has a channel.
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

/** Android fires an alarm up to an hour late, and a past time cannot be scheduled again, so current ones are kept. */
async function cancelObsoleteReminders(reminders) {
  const timesById = new Map(reminders.map(({ id, time }) => [id, time]));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const isCurrent = timesById.has(identifier) && timesById.get(identifier) === content.data?.time;
    if (!isCurrent) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

function scheduleReminder({ id, title, body, time, leadId }, channelId) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { leadId, time } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId },
  });
}

/** Rejects with the first failure, after the other reminders have been scheduled. */
async function scheduleReminders(reminders) {
  await cancelObsoleteReminders(reminders);
  if (reminders.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;
  const channelId = await createChannel();
  const futureReminders = reminders.filter(({ time }) => time > Date.now() + MIN_TRIGGER_DELAY_MS);
  const results = await Promise.allSettled(
    futureReminders.map((reminder) => scheduleReminder(reminder, channelId)),
  );
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

let lastReplacement = Promise.resolve();

/** Replacements run one at a time, so an earlier one cannot schedule after a later one has cancelled. */
function replaceAll(reminders) {
  const scheduleNext = () => scheduleReminders(reminders);
  lastReplacement = lastReplacement.then(scheduleNext, scheduleNext);
  return lastReplacement;
}

function clearAll() {
  Notifications.clearLastNotificationResponse();
  return Promise.all([replaceAll([]), Notifications.dismissAllNotificationsAsync()]);
}

/** Calls listener(leadId) for each tapped reminder, including one that launched the app. Returns the unsubscribe function. */
function subscribeToTaps(listener) {
  function handleResponse(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data.leadId);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const nativeReminders = { requestPermission, replaceAll, clearAll, subscribeToTaps };
