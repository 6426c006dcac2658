import * as Notifications from 'expo-notifications';

import { pushGateway } from '../../../adapters/pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: 'first', title: 'Lunch 5k', body: 'Starts soon', path: 'runs/1' };
const TAP_RESPONSE = { notification: { request: { content: { data: { path: 'runs/1' } } } } };

const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder.at(-1);
const getScheduledRequests = () => Notifications.scheduleNotificationAsync.mock.calls.flat();

beforeEach(() => jest.clearAllMocks());

test('the channel exists before the permission prompt', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await pushGateway.requestPermission()).toBe(true);
  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(Notifications.requestPermissionsAsync),
  );
});

test('getPermission shows no prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pushGateway.getPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('registerDevice resolves to the native token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token' });
  expect(await pushGateway.registerDevice()).toBe('token');
});

test('present shows a notification at once, with its path', async () => {
  await pushGateway.present(NOTIFICATION);
  expect(getScheduledRequests()).toEqual([
    {
      identifier: 'first',
      content: { title: 'Lunch 5k', body: 'Starts soon', sound: true, data: { path: 'runs/1' } },
      trigger: { channelId: 'default' },
    },
  ]);
});

test('only the 64 earliest reminders are scheduled', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) => ({
    ...NOTIFICATION,
    fireAt: 70 - index,
  }));
  await pushGateway.replaceReminders(reminders);
  expect(getScheduledRequests()).toHaveLength(64);
  expect(getScheduledRequests().at(-1).trigger).toEqual({
    type: 'date',
    date: 64,
    channelId: 'default',
  });
});

test('clearAll also cancels reminders that are still being scheduled', async () => {
  await Promise.all([
    pushGateway.replaceReminders([{ ...NOTIFICATION, fireAt: 1 }]),
    pushGateway.clearAll(),
  ]);
  expect(getCallOrder(Notifications.cancelAllScheduledNotificationsAsync)).toBeGreaterThan(
    getCallOrder(Notifications.scheduleNotificationAsync),
  );
});

test('a tap delivers the path', () => {
  const onTap = jest.fn();
  pushGateway.subscribeToTaps(onTap);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(TAP_RESPONSE);
  expect(onTap.mock.calls).toEqual([['runs/1']]);
});

test('the tap that launched the app is delivered and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  const onTap = jest.fn();
  pushGateway.subscribeToTaps(onTap);
  expect(onTap.mock.calls).toEqual([['runs/1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
