// Local notifications only. A reminder is { id, title, body, time, leadId }.
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'follow-ups';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Follow-ups',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission() {
  // Android shows the permission prompt only once the app has a channel.
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

async function scheduleReminders(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;
  await createChannel();
  for (const { id, title, body, time, leadId } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { leadId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
    });
  }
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
