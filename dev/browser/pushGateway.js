import { device, showSystemBanner, subscribeToDeviceEvent } from './device';

// Like a phone's permission, the prompt's answer outlives a restart.
const PROMPTED_STORAGE_KEY = 'kiezrun-dev:hasPromptedForNotifications';

export const pushGateway = {
  async requestPermission() {
    device.permissionRequestCount += 1;
    localStorage.setItem(PROMPTED_STORAGE_KEY, 'true');
    return device.grantsNotificationPermission;
  },

  async getPermission() {
    return (
      localStorage.getItem(PROMPTED_STORAGE_KEY) !== null && device.grantsNotificationPermission
    );
  },

  registerDevice: async () => 'browser-preview-token',

  async present(notification) {
    device.presentedNotifications.push(notification);
    showSystemBanner(`${notification.title}\n${notification.body}`, () =>
      device.tapNotification(notification.path),
    );
  },

  async replaceReminders(reminders) {
    device.reminders = reminders;
  },

  async clearAll() {
    device.reminders = [];
    device.presentedNotifications = [];
  },

  subscribeToTaps: (onTap) => subscribeToDeviceEvent('notificationTap', onTap),
};
