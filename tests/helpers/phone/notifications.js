// A stand-in for the local notifications of expo-notifications.
const requestsById = new Map();
const responseListeners = new Set();
let permissionStatus;
let promptResult;
let lastResponse;

const getPermission = () => ({ status: permissionStatus, granted: permissionStatus === 'granted' });

export const notificationsMock = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getPermissionsAsync: async () => getPermission(),
  requestPermissionsAsync: jest.fn(async () => {
    if (permissionStatus === 'undetermined') permissionStatus = promptResult;
    return getPermission();
  }),
  async scheduleNotificationAsync(request) {
    requestsById.set(request.identifier, request);
    return request.identifier;
  },
  cancelAllScheduledNotificationsAsync: jest.fn(async () => requestsById.clear()),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};

export function resetNotifications() {
  requestsById.clear();
  permissionStatus = 'undetermined';
  promptResult = 'granted';
  lastResponse = null;
}

export function setNotificationPermission(status) {
  permissionStatus = status;
}

export function denyNotificationPrompt() {
  promptResult = 'denied';
}

export function listScheduledNotifications() {
  return [...requestsById.values()];
}

/** request is an element of listScheduledNotifications(). A closed app reads the response at launch. */
export function tapNotification(request) {
  lastResponse = { notification: { request } };
  responseListeners.forEach((listener) => listener(lastResponse));
}
