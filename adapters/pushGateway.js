import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'default';
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 64;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 and later show no permission prompt before a channel exists. No effect on iOS. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Runs, messages and friends',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function scheduleNotification({ id, title, body, path }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

let lastScheduleUpdate = Promise.resolve();

/** Runs `updateSchedule` after the earlier updates, so that a stale list never wins. */
function enqueueScheduleUpdate(updateSchedule) {
  lastScheduleUpdate = lastScheduleUpdate.then(updateSchedule, updateSchedule);
  return lastScheduleUpdate;
}

/** The device half of the PushGateway. The server half, `send`, is in functions/push/. */
export const pushGateway = {
  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async getPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  /** Resolves to the APNs or FCM token. Rejects on Android without google-services.json. */
  async registerDevice() {
    return (await Notifications.getDevicePushTokenAsync()).data;
  },

  async present(notification) {
    await createChannel();
    await scheduleNotification(notification);
  },

  replaceReminders(reminders) {
    const earliestReminders = [...reminders]
      .sort((first, second) => first.fireAt - second.fireAt)
      .slice(0, MAX_REMINDER_COUNT);
    return enqueueScheduleUpdate(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await createChannel();
      for (const reminder of earliestReminders) {
        await scheduleNotification(reminder, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.fireAt,
        });
      }
    });
  },

  clearAll() {
    return enqueueScheduleUpdate(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    });
  },

  /** Calls `onTap(path)` for each tap, and once for the tap that launched the app. */
  subscribeToTaps(onTap) {
    const deliverTap = (response) => {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data.path);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) deliverTap(launchResponse);
    return () => subscription.remove();
  },
};
