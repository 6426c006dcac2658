import { screen } from '@testing-library/react-native';

import { addBlock, addFriend, addMessage, addRun, RUN_TITLE } from '../../fakes/documents';
import { app } from '../support/testApp';
import {
  flushUpdates,
  getButton,
  getHeading,
  openTab,
  press,
  queryButton,
  sendMessage,
} from '../support/userActions';

async function openMessages() {
  await app.launch();
  await openTab('Messages');
}

describe('Messages', () => {
  test('shows an error with Retry, then the empty state', async () => {
    app.db.readErrorCodes.set('conversations', 'internal');
    await openMessages();
    app.db.readErrorCodes.clear();
    await press('Retry');

    expect(getHeading('No chats yet')).toBeOnTheScreen();
  });

  test('lists a chat without messages only when its run is within a week', async () => {
    addRun(app.db, { viewerState: 'going' });
    addRun(app.db, { id: 'run-2', title: 'Later', localDate: '2027-02-09', viewerState: 'going' });
    await openMessages();

    expect(getButton(`${RUN_TITLE}, No messages yet. Say hello!`)).toBeOnTheScreen();
    expect(queryButton(/^Later/)).toBeNull();
  });

  test('counts unread messages on the row and the tab until the chat is opened', async () => {
    addRun(app.db, { viewerState: 'going' });
    for (const senderId of ['mara', 'lena', 'mara']) addMessage(app.db, { senderId, body: 'Hi' });
    await app.launch();
    await press('Messages, 2 unread', 'tab');
    await press(`${RUN_TITLE}, 2 unread, Mara: Hi`);
    await press('Back');

    expect(screen.getByLabelText('Messages')).toBeOnTheScreen();
  });

  test('hides the previews, unread counts and direct chat of a blocked user', async () => {
    addRun(app.db, { viewerState: 'going' });
    addFriend(app.db, 'tom');
    app.db.update('conversations/run-1', { memberIds: ['lena', 'mara', 'tom'] });
    addMessage(app.db, { senderId: 'tom', body: 'Unwelcome' });
    addMessage(app.db, { conversationId: 'lena_tom', senderId: 'tom', body: 'Unwelcome' });
    addBlock(app.db, 'tom');
    await openMessages();

    expect(getButton(`${RUN_TITLE}, Message hidden`)).toBeOnTheScreen();
    expect(screen.queryByText(/Unwelcome|Tom/)).toBeNull();
  });

  test('starts a direct chat with a friend', async () => {
    addFriend(app.db, 'tom');
    await openMessages();
    await press('New message');
    await press(/^Tom Berg/);
    await sendMessage('Sunday?');

    expect(app.db.list('conversations/lena_tom/messages')).toMatchObject([{ body: 'Sunday?' }]);
  });

  test('a direct chat becomes read-only when the friendship ends', async () => {
    addFriend(app.db, 'tom');
    addMessage(app.db, { conversationId: 'lena_tom', senderId: 'tom', body: 'Sunday?' });
    await app.launch('chats/lena_tom');
    app.db.set('friendLists/lena', { friendIds: [] });
    await flushUpdates();

    expect(screen.getByText('Sunday?')).toBeOnTheScreen();
    expect(queryButton('Send')).toBeNull();
  });
});
