import { serverTimestamp } from 'firebase/firestore';
import { LIMITS } from 'kiezrun-functions/domain/limits';
import { buildNotification, buildPushSettings, PAST_DATE } from '../support/documents';
import { resetDocuments, SIGNED_OUT } from '../support/environment';
import { ALLOWED, DENIED, tryGet, trySet, tryUpdate } from '../support/requests';

const FAR_FUTURE_DATE = new Date('9000-01-01T00:00:00Z');
const MAX_TOKEN_LENGTH = 512;

function buildTokens(tokenCount, tokenLength = 20) {
  return Array.from({ length: tokenCount }, (_, index) => `${index}:`.padEnd(tokenLength, 'a'));
}

function describePushSettings() {
  const path = 'pushSettings/anna';

  test.each([
    ['every field', {}],
    ['no tokens', { deviceTokens: [] }],
    [
      'the largest tokens',
      { deviceTokens: buildTokens(LIMITS.deviceTokens.max, MAX_TOKEN_LENGTH) },
    ],
  ])('the owner writes settings with %s', async (_name, fields) => {
    expect(await trySet('anna', path, buildPushSettings('anna', fields))).toBe(ALLOWED);
  });

  test('the owner changes one toggle', async () => {
    await trySet('anna', path, buildPushSettings('anna'));
    expect(await tryUpdate('anna', path, { runs: false })).toBe(ALLOWED);
  });

  test.each(['ben', SIGNED_OUT])("%s cannot write another user's settings", async (userId) => {
    expect(await trySet(userId, path, buildPushSettings('anna'))).toBe(DENIED);
  });

  test.each([
    ['an extra field', { isPremium: true }],
    ["another user's id", { userId: 'ben' }],
    ['a string for runs', { runs: 'yes' }],
    ['a number for messages', { messages: 1 }],
    ['null for friends', { friends: null }],
    ['a string for isPermissionGranted', { isPermissionGranted: 'granted' }],
    ['a string for the token list', { deviceTokens: 'device-token' }],
    ['too many tokens', { deviceTokens: buildTokens(LIMITS.deviceTokens.max + 1) }],
    ['a token that is too long', { deviceTokens: buildTokens(1, MAX_TOKEN_LENGTH + 1) }],
    ['a numeric token', { deviceTokens: [1234] }],
    ['a map as a token', { deviceTokens: [{ role: 'admin' }] }],
  ])('settings with %s are denied', async (_name, fields) => {
    expect(await trySet('anna', path, buildPushSettings('anna', fields))).toBe(DENIED);
  });
}

function describeConversationStates() {
  const path = 'profiles/anna/conversationStates/chat';

  test.each([
    ['the server time', { lastReadAt: serverTimestamp() }],
    ["a message's time", { lastReadAt: PAST_DATE }],
    ['the mute flag', { isMuted: true }],
  ])('a member stores %s', async (_name, fields) => {
    expect(await trySet('anna', path, fields, { merge: true })).toBe(ALLOWED);
  });

  test.each([
    ['an extra field', { isMuted: true, isAdmin: true }],
    ['a future lastReadAt', { lastReadAt: FAR_FUTURE_DATE }],
    ['a numeric lastReadAt', { lastReadAt: 1 }],
    ['a string for isMuted', { isMuted: 'yes' }],
  ])('a state with %s is denied', async (_name, fields) => {
    expect(await trySet('anna', path, fields, { merge: true })).toBe(DENIED);
  });

  test.each(['ben', SIGNED_OUT])("%s cannot write another user's state", async (userId) => {
    expect(await trySet(userId, path, { isMuted: true })).toBe(DENIED);
  });

  test('a user stores no state for a conversation that they are not in', async () => {
    const otherPath = 'profiles/anna/conversationStates/otherChat';
    expect(await trySet('anna', otherPath, { isMuted: true })).toBe(DENIED);
  });

  test('the owner gets a state that does not exist', async () => {
    expect(await tryGet('anna', path)).toBe(ALLOWED);
  });
}

function describeNotifications() {
  const path = 'profiles/anna/notifications/notification';

  test('the owner sets readAt to the server time', async () => {
    expect(await tryUpdate('anna', path, { readAt: serverTimestamp() })).toBe(ALLOWED);
  });

  test.each([
    ['another time', { readAt: PAST_DATE }],
    ['a second field', { readAt: serverTimestamp(), body: 'Changed' }],
  ])('an update with %s is denied', async (_name, fields) => {
    expect(await tryUpdate('anna', path, fields)).toBe(DENIED);
  });

  test.each(['ben', SIGNED_OUT])("%s cannot mark another user's as read", async (userId) => {
    expect(await tryUpdate(userId, path, { readAt: serverTimestamp() })).toBe(DENIED);
  });

  test('the owner cannot create one', async () => {
    const newPath = 'profiles/anna/notifications/new';
    expect(await trySet('anna', newPath, buildNotification())).toBe(DENIED);
  });
}

export function describeSettings() {
  beforeEach(() =>
    resetDocuments({
      'conversations/chat': { memberIds: ['anna', 'ben'] },
      'profiles/anna/notifications/notification': buildNotification(),
    }),
  );

  describe('push settings', describePushSettings);
  describe('conversation states', describeConversationStates);
  describe('notifications', describeNotifications);
}
