import { act, screen } from '@testing-library/react-native';

import { addBlock, addMessage, addNotification, addRun, RUN_ID } from '../../fakes/documents';
import { TEST_PASSWORD } from '../../fakes/firebase/auth';
import { createFirebaseError } from '../../fakes/firebase/errors';
import { MEETING_POINT } from '../../support/builders';
import { app } from '../support/testApp';
import {
  advanceTime,
  flushUpdates,
  getButton,
  getHeading,
  getRunTitles,
  openDrawerItem,
  press,
  sendMessage,
  signIn,
  typeText,
} from '../support/userActions';

const TOKEN_REMOVAL_TIMEOUT_MS = 3000;

async function openAccount() {
  await app.launch();
  await openDrawerItem('Account');
}

describe('Account', () => {
  test('saves an edited profile', async () => {
    await openAccount();
    await press('Edit profile');
    await typeText('Display name', 'Lena Berg');
    await press('Save');

    expect(getHeading('Lena Berg')).toBeOnTheScreen();
  });

  test('hands the export to the share sheet as a JSON file', async () => {
    const accountData = { profile: { displayName: 'Lena Vogel' } };
    app.functions.handlers.exportAccountData = () => accountData;
    await openAccount();
    await press(/Export my data/);

    const [[{ fileName, json }]] = app.adapters.shareSheet.shareJsonFile.mock.calls;
    expect(fileName).toMatch(/\.json$/);
    expect(JSON.parse(json)).toEqual(accountData);
  });

  test('unblocks a user', async () => {
    addBlock(app.db, 'tom');
    app.functions.handlers.deleteBlock = ({ userId }) =>
      app.db.delete(`profiles/lena/blocks/${userId}`);
    await openAccount();
    await press(/Blocked users/);
    await press('Unblock Tom Berg');

    expect(getHeading('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});

describe('Deleting the account', () => {
  test('signs out and leaves nothing on the phone', async () => {
    await openAccount();
    await press('Delete account');
    await press('Delete my account');

    expect(app.functions.getInputs('deleteAccount')).toHaveLength(1);
    expect(getButton('Sign in')).toBeOnTheScreen();
    expect(app.adapters.storage.getContents()).toBe('');
  });

  test('makes one call although the deletion screen opens meanwhile', async () => {
    app.functions.handlers.deleteAccount = () => {
      app.db.set('deletedUsers/lena', { deletedAt: new Date() });
      return new Promise(() => {});
    };
    await openAccount();
    await press('Delete account');
    await press('Delete my account');

    expect(getHeading('Deleting your account')).toBeOnTheScreen();
    expect(app.functions.getInputs('deleteAccount')).toHaveLength(1);
  });

  test('resumes at launch after an interruption, with Retry', async () => {
    app.db.set('deletedUsers/lena', { deletedAt: new Date() });
    app.functions.handlers.deleteAccount = () =>
      Promise.reject(createFirebaseError('functions/unavailable'));
    await app.launch();
    expect(getHeading('Your account isn’t fully deleted yet')).toBeOnTheScreen();

    delete app.functions.handlers.deleteAccount;
    await press('Retry');
    expect(getButton('Sign in')).toBeOnTheScreen();
  });
});

describe('Signing out', () => {
  test.each([[[]], [['device-token']]])(
    'removes the token of this phone only, when the server also held %j',
    async (knownTokens) => {
      app.enableNotifications({ deviceTokens: ['other-phone', ...knownTokens] });
      await openAccount();
      await press('Sign out');

      expect(app.db.get('pushSettings/lena').deviceTokens).toEqual(['other-phone']);
    },
  );

  test('through a revoked token erases the cached meeting points', async () => {
    addRun(app.db, { visibility: 'private', viewerState: 'going' });
    await app.launch();
    expect(app.adapters.storage.getContents()).toContain(MEETING_POINT.meetAddress);

    act(() => app.auth.setUser(null));
    await flushUpdates();
    expect(app.adapters.storage.getContents()).not.toContain(MEETING_POINT.meetAddress);
  });

  test('leaves the next user no cache, draft, message, reminder or notification', async () => {
    const { pushGateway, storage } = app.adapters;
    app.enableNotifications();
    addRun(app.db, { visibility: 'private', viewerState: 'going' });
    addMessage(app.db, { body: 'For members only' });
    await app.launch(`chats/${RUN_ID}`);
    await app.setConnected(false);
    await sendMessage('Unsent');
    await press('Back');
    await press('Post');
    await typeText('Title', 'Draft');
    await app.restart();
    expect(pushGateway.reminders).toHaveLength(1);

    await openDrawerItem('Account');
    await press('Sign out');
    await press('Sign out anyway');
    await advanceTime(TOKEN_REMOVAL_TIMEOUT_MS);
    expect(storage.getContents()).toBe('');
    expect(pushGateway.clearAll).toHaveBeenCalled();

    app.db.resetClient();
    addNotification(app.db, 'for-lena');
    await app.setConnected(true);
    await signIn('tom@example.com', TEST_PASSWORD);
    expect(getHeading('Berlin')).toBeOnTheScreen();
    expect(getRunTitles()).toEqual([]);
    expect(app.db.list(`conversations/${RUN_ID}/messages`)).toHaveLength(1);
    expect(pushGateway.reminders).toEqual([]);
    expect(pushGateway.present).not.toHaveBeenCalled();
  });
});

describe('The error boundary', () => {
  afterEach(() => console.error.mockRestore());

  test('restarts without the cached data that failed to render, and keeps the draft', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await app.launch();
    await press('Post');
    await typeText('Title', 'Draft');
    addRun(app.db, { title: { isUnrenderable: true } });
    await flushUpdates();
    expect(getHeading('Kiezrun tripped')).toBeOnTheScreen();

    addRun(app.db);
    await press('Restart');
    await press('Post');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft');
  });
});
