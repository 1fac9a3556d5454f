import { createEmitter } from "@/lib/emitter";

function createNotificationSystem() {
  return {
    permissions: { status: "granted", granted: true, canAskAgain: true },
    scheduledRequests: new Map(),
    lastResponse: null,
    arrivals: createEmitter(),
    responses: createEmitter(),
  };
}

/** The operating system's side of expo-notifications. */
export const notificationSystem = createNotificationSystem();

export function resetNotificationSystem() {
  Object.assign(notificationSystem, createNotificationSystem());
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const dismissAllNotificationsAsync = jest.fn();
export const getDevicePushTokenAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();

export const getPermissionsAsync = async () => notificationSystem.permissions;
export const getLastNotificationResponse = () => notificationSystem.lastResponse;

export function clearLastNotificationResponse() {
  notificationSystem.lastResponse = null;
}

export function addNotificationReceivedListener(listener) {
  return { remove: notificationSystem.arrivals.subscribe(listener) };
}

export function addNotificationResponseReceivedListener(listener) {
  return { remove: notificationSystem.responses.subscribe(listener) };
}

export async function scheduleNotificationAsync(request) {
  const { date } = request.trigger;
  if (!date) return notificationSystem.arrivals.emit({ request });
  const trigger = { type: "date", value: date.getTime() };
  notificationSystem.scheduledRequests.set(request.identifier, { ...request, trigger });
}

export async function getAllScheduledNotificationsAsync() {
  return [...notificationSystem.scheduledRequests.values()];
}

export async function cancelScheduledNotificationAsync(identifier) {
  notificationSystem.scheduledRequests.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationSystem.scheduledRequests.clear();
}
