import { screen } from '@testing-library/react-native';

import {
  addBlock,
  addNotification,
  addRun,
  HOUR_MS,
  NOW,
  RUN_ID,
  RUN_TITLE,
  setParticipation,
} from '../../fakes/documents';
import { app } from '../support/testApp';
import { flushUpdates, getHeading, openDrawerItem, press, setSwitch } from '../support/userActions';

const SYSTEM_SETTINGS_HINT = 'Allowed in system settings';

const getStoredSettings = () => app.db.get('pushSettings/lena');
const getPresentedBodies = () =>
  app.adapters.pushGateway.present.mock.calls.map(([{ body }]) => body);

async function openSettings() {
  await app.launch();
  await openDrawerItem('Notifications');
}

describe('Notification settings', () => {
  test('prompt only after Enable, then store the permission and the token', async () => {
    await openSettings();
    expect(app.adapters.pushGateway.requestPermission).not.toHaveBeenCalled();

    await press('Enable');
    expect(getStoredSettings()).toMatchObject({
      isPermissionGranted: true,
      deviceTokens: ['device-token'],
    });
  });

  test('link to the system settings after a refusal, and check again on return', async () => {
    const { pushGateway, system } = app.adapters;
    pushGateway.isAllowed = false;
    await openSettings();
    await press('Enable');
    expect(getHeading(SYSTEM_SETTINGS_HINT)).toBeOnTheScreen();

    await press('Open system settings');
    expect(system.openSettings).toHaveBeenCalledTimes(1);

    await app.setAppState('background');
    pushGateway.isGranted = true;
    await app.setAppState('active');
    expect(screen.queryByText(SYSTEM_SETTINGS_HINT)).toBeNull();
    expect(getStoredSettings().isPermissionGranted).toBe(true);
  });

  test('tell the server when the permission was revoked in the background', async () => {
    app.enableNotifications();
    await app.launch();
    await app.setAppState('background');
    app.adapters.pushGateway.isGranted = false;
    await app.setAppState('active');

    expect(getStoredSettings().isPermissionGranted).toBe(false);
  });
});

describe('A notification', () => {
  beforeEach(() => {
    app.enableNotifications({ friends: false });
    addRun(app.db, { viewerState: 'going' });
  });

  test('is presented once, also across a reconnect and a restart', async () => {
    await app.launch();
    addNotification(app.db, 'first', { body: 'Moved' });
    await flushUpdates();
    await app.setConnected(false);
    await app.setConnected(true);
    await app.restart();

    expect(getPresentedBodies()).toEqual(['Moved']);
  });

  test('is not presented for a blocked user, a disabled category or old news', async () => {
    addBlock(app.db, 'tom');
    addNotification(app.db, 'blocked', { actorId: 'tom' });
    addNotification(app.db, 'disabled', { category: 'friends' });
    addNotification(app.db, 'old', { createdAt: new Date(NOW - 25 * HOUR_MS) });
    addNotification(app.db, 'relevant', { body: 'Moved' });
    await app.launch();

    expect(getPresentedBodies()).toEqual(['Moved']);
  });

  test('of the open chat is presented only while the app is in the background', async () => {
    const chatNotification = { category: 'messages', path: `chats/${RUN_ID}` };
    await app.launch(chatNotification.path);
    addNotification(app.db, 'first', { ...chatNotification, body: 'Foreground' });
    await flushUpdates();
    await app.setAppState('background');
    addNotification(app.db, 'second', { ...chatNotification, body: 'Background' });
    await flushUpdates();

    expect(getPresentedBodies()).toEqual(['Background']);
  });

  test('opens its run from a cold start, above the Feed', async () => {
    app.adapters.pushGateway.emitTap(`runs/${RUN_ID}`);
    await app.launch();
    expect(getHeading(RUN_TITLE)).toBeOnTheScreen();

    await press('Back');
    expect(getHeading('Berlin')).toBeOnTheScreen();
  });
});

describe('The reminder of a run', () => {
  const getFireTimes = () => app.adapters.pushGateway.reminders.map(({ fireAt }) => fireAt);
  const REMINDER_TIME = Date.parse('2027-02-02T17:00+01:00');

  beforeEach(async () => {
    app.enableNotifications();
    addRun(app.db, { viewerState: 'going' });
    await app.launch();
  });

  test('follows an edit of the start', async () => {
    addRun(app.db, { viewerState: 'going', localTime: '20:00' });
    await flushUpdates();
    expect(getFireTimes()).toEqual([REMINDER_TIME + HOUR_MS]);
  });

  test('stays scheduled after an offline restart', async () => {
    await app.setConnected(false);
    await app.restart();
    expect(getFireTimes()).toEqual([REMINDER_TIME]);
  });

  test.each([
    ['leaving', () => setParticipation(app.db, { state: 'left' })],
    ['cancellation', () => app.db.update(`runs/${RUN_ID}`, { status: 'cancelled' })],
    [
      'turning its category off',
      () => openDrawerItem('Notifications').then(() => setSwitch('Runs', false)),
    ],
  ])('is removed by %s', async (_, applyChange) => {
    expect(getFireTimes()).toEqual([REMINDER_TIME]);
    await applyChange();
    await flushUpdates();
    expect(getFireTimes()).toEqual([]);
  });
});
