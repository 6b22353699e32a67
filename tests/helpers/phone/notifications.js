// A stand-in for the local notifications of expo-notifications.
import { Platform } from 'react-native';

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
  // Android behaves as it does in Expo Go.
  setNotificationChannelAsync: jest.fn(async () => {
    if (Platform.OS === 'ios') return null;
    throw new Error(
      "Call to function 'ExpoNotificationChannelManager.setNotificationChannelAsync' has been rejected.",
    );
  }),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getPermissionsAsync: async () => getPermission(),
  requestPermissionsAsync: jest.fn(async () => {
    if (permissionStatus === 'undetermined') permissionStatus = promptResult;
    return getPermission();
  }),
  /** For a past date, iOS rejects and Android removes the request with that identifier. */
  scheduleNotificationAsync: jest.fn(async (request) => {
    const isPast = request.trigger.date <= Date.now();
    if (isPast && Platform.OS === 'ios') {
      throw new Error('Failed to schedule: time interval must be greater than 0');
    }
    if (isPast) requestsById.delete(request.identifier);
    else requestsById.set(request.identifier, request);
    return request.identifier;
  }),
  getAllScheduledNotificationsAsync: jest.fn(async () => listScheduledNotifications()),
  async cancelScheduledNotificationAsync(identifier) {
    requestsById.delete(identifier);
  },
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
