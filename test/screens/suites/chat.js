import { screen } from '@testing-library/react-native';

import { addBlock, addMessage, addRun, RUN_ID, setParticipation } from '../../fakes/documents';
import { MEETING_POINT } from '../../support/builders';
import { app } from '../support/testApp';
import {
  flushUpdates,
  getButton,
  getHeading,
  press,
  queryButton,
  sendMessage,
  typeText,
} from '../support/userActions';

const CHAT_PATH = `chats/${RUN_ID}`;
const MESSAGES_PATH = `conversations/${RUN_ID}/messages`;

const getStoredBodies = () => app.db.list(MESSAGES_PATH).map(({ body }) => body);

describe('A run chat', () => {
  beforeEach(() => addRun(app.db, { visibility: 'request', viewerState: 'going' }));

  test('shows an error with Retry, then the empty state', async () => {
    app.db.readErrorCodes.set(MESSAGES_PATH, 'internal');
    await app.launch(CHAT_PATH);
    app.db.readErrorCodes.clear();
    await press('Retry');

    expect(getHeading('No messages yet')).toBeOnTheScreen();
  });

  test('stores and shows markup, emoji and right-to-left text as typed', async () => {
    const body = '<b>hi</b> 🏃‍♀️ مرحبا';
    await app.launch(CHAT_PATH);
    await sendMessage(body);

    expect(getStoredBodies()).toEqual([body]);
    expect(screen.getByText(body)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('sends between 1 and 1,000 characters, not counting outer spaces', async () => {
    await app.launch(CHAT_PATH);
    await typeText('Message', ' \n ');
    expect(getButton('Send')).toBeDisabled();

    await typeText('Message', ` ${'x'.repeat(1000)} `);
    expect(getButton('Send')).toBeEnabled();

    await typeText('Message', 'x'.repeat(1001));
    expect(getButton('Send')).toBeDisabled();
    expect(screen.getByText(/1001 \/ 1000/)).toBeOnTheScreen();
  });

  test('keeps an offline message pending across a restart, then delivers it once', async () => {
    await app.launch(CHAT_PATH);
    await app.setConnected(false);
    await sendMessage('Running late');
    await app.restart(CHAT_PATH);
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    await app.setConnected(true);
    expect(screen.queryByText('Pending')).toBeNull();
    expect(getButton('You: Running late')).toBeOnTheScreen();
    expect(getStoredBodies()).toEqual(['Running late']);
  });

  describe('with a refused message', () => {
    beforeEach(async () => {
      app.db.writeErrorCodes.set(MESSAGES_PATH, 'permission-denied');
      await app.launch(CHAT_PATH);
      await sendMessage('On my way');
      app.db.writeErrorCodes.clear();
    });

    test('keeps its text, and Retry delivers it', async () => {
      expect(getButton('You: On my way')).toBeOnTheScreen();
      await press('Retry');
      expect(getStoredBodies()).toEqual(['On my way']);
      expect(screen.queryByText('Not sent')).toBeNull();
    });

    test('Delete erases it', async () => {
      await press('Delete');
      expect(queryButton('You: On my way')).toBeNull();
      expect(app.adapters.storage.getContents()).not.toContain('On my way');
    });
  });

  test('keeps unsent text when it is closed', async () => {
    await app.launch(CHAT_PATH);
    await typeText('Message', 'Half a thought');
    await press('Back');
    await app.openLink(CHAT_PATH);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('shows system messages, and hides those of a blocked user', async () => {
    addMessage(app.db, { senderId: null, body: 'The meeting point changed' });
    addMessage(app.db, { senderId: 'tom', body: 'Unwelcome' });
    addBlock(app.db, 'tom');
    await app.launch(CHAT_PATH);

    expect(screen.getByText('The meeting point changed')).toBeOnTheScreen();
    expect(screen.queryByText('Unwelcome')).toBeNull();
  });

  test('reports a message from its menu', async () => {
    addMessage(app.db, { body: 'Buy shoes' });
    await app.launch(CHAT_PATH);
    await press('Mara Klein: Buy shoes');
    await press('Report message');
    await press('Spam or a scam', 'radio');
    await press('Send report');

    expect(app.functions.getInputs('createReport')).toMatchObject([
      { targetType: 'message', targetId: 'message-1', conversationId: RUN_ID, reason: 'spam' },
    ]);
  });

  test('marks no message read while the app is in the background', async () => {
    const statePath = `profiles/lena/conversationStates/${RUN_ID}`;
    await app.launch(CHAT_PATH);
    await app.setAppState('background');
    addMessage(app.db, { body: 'Hello' });
    await flushUpdates();
    expect(app.db.get(statePath)).toBeUndefined();

    await app.setAppState('active');
    expect(app.db.get(statePath).lastReadAt).toEqual(app.db.list(MESSAGES_PATH)[0].sentAt);
  });

  test.each(['request', 'private'])(
    'of a %s run is erased on removal, without a further answer',
    async (visibility) => {
      app.db.update(`runs/${RUN_ID}`, { visibility });
      addMessage(app.db, { body: 'The door code is 4711' });
      await app.launch(CHAT_PATH);
      expect(screen.getByText('The door code is 4711')).toBeOnTheScreen();

      app.db.stalledPaths.add(`participations/${RUN_ID}_lena`);
      setParticipation(app.db, { state: 'removed' });
      app.db.update(`conversations/${RUN_ID}`, { memberIds: ['mara'] });
      await flushUpdates();
      const memberOnlyText = new RegExp(`door code|${MEETING_POINT.meetAddress}`);
      expect(screen.queryByText(memberOnlyText, { includeHiddenElements: true })).toBeNull();
      expect(app.adapters.storage.getContents()).not.toMatch(memberOnlyText);
    },
  );

  test('is unavailable to a pending user', async () => {
    setParticipation(app.db, { state: 'requested' });
    app.db.readErrorCodes.set(MESSAGES_PATH, 'permission-denied');
    await app.launch(CHAT_PATH);

    expect(getHeading('This chat isn’t available')).toBeOnTheScreen();
  });
});
