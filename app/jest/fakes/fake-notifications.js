/** The phone's notification centre. */
const notifications = {
  scheduled: new Map(),
  granted: false,
  willGrant: true,
  lastResponse: null,
  reset: () =>
    Object.assign(notifications, { scheduled: new Map(), granted: false, willGrant: true, lastResponse: null }),
};

const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: notifications.granted }),
  requestPermissionsAsync: async () => ({ granted: (notifications.granted = notifications.willGrant) }),
  getAllScheduledNotificationsAsync: async () => [...notifications.scheduled.values()],
  scheduleNotificationAsync: async (request) => void notifications.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => void notifications.scheduled.delete(id),
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse: () => void (notifications.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
};

module.exports = { notifications, expoNotifications };
