import { randomUUID } from 'node:crypto';

import { handleMessageCreated } from '../../../functions/chat/handleMessageCreated.js';
import { paths } from '../../../functions/core/paths.js';
import {
  closeReport,
  disableAccount,
  enableAccount,
  listOpenReports,
  removeReportedContent,
} from '../../../functions/moderation/operatorActions.js';
import { buildRun } from '../../support/builders.js';
import { findMatchingPaths } from '../../support/invariants/database.js';
import { findInvariantViolations } from '../../support/invariants/index.js';
import { setUpTestServer } from '../../support/testServer.js';
import { createReport, resetAuthUser, sendMessage } from '../../support/userActions.js';

const ABUSIVE_TEXT = 'Buy my shoes';
const USER_TARGET = { targetType: 'user', targetId: 'anna' };

const server = setUpTestServer(['anna', 'ben']);

// Each function creates content by anna that holds ABUSIVE_TEXT, and returns the report's target.

async function createAbusiveProfile() {
  await server.createUsers(['anna'], { displayName: ABUSIVE_TEXT, homeCity: ABUSIVE_TEXT });
  return USER_TARGET;
}

async function createAbusiveRun(overrides) {
  const input = buildRun({ title: ABUSIVE_TEXT, vibe: ABUSIVE_TEXT, meetAddress: ABUSIVE_TEXT });
  const { runId } = await server.call('anna', 'createRun', { ...input, ...overrides });
  await server.createFriendships('anna', ['ben']);
  await server.call('anna', 'inviteFriends', { runId, userIds: ['ben'] });
  return { targetType: 'run', targetId: runId };
}

function createAbusiveSeries() {
  return createAbusiveRun({ repeatUntilDate: '2027-06-01' });
}

async function createAbusiveClub() {
  const targetId = await server.createClub('anna', ['ben'], { name: ABUSIVE_TEXT });
  await server.createRun('anna', { clubId: targetId });
  return { targetType: 'club', targetId };
}

async function createAbusiveMessage() {
  await server.createFriendships('anna', ['ben']);
  await sendMessage(server, 'anna_ben', 'ben', 'Hello');
  const targetId = await sendMessage(server, 'anna_ben', 'anna', ABUSIVE_TEXT);
  return { targetType: 'message', targetId, conversationId: 'anna_ben' };
}

async function createAbusiveAnnouncement() {
  const conversationId = await server.createRun('anna');
  const messageId = randomUUID();
  await server.joinRun(conversationId, ['ben']);
  const announcement = { runId: conversationId, messageId, body: ABUSIVE_TEXT };
  await server.call('anna', 'postAnnouncement', announcement);
  await handleMessageCreated(server.dependencies, { conversationId, messageId });
  return { targetType: 'message', targetId: messageId, conversationId };
}

async function reportAndRemove(target) {
  const reportId = await createReport(server, 'ben', target);
  await removeReportedContent(server.dependencies, reportId);
  return reportId;
}

describe('removeReportedContent', () => {
  describe.each([
    ['a profile', createAbusiveProfile],
    ['a run', createAbusiveRun],
    ['a series', createAbusiveSeries],
    ['a club', createAbusiveClub],
    ['a message', createAbusiveMessage],
    ['an announcement', createAbusiveAnnouncement],
  ])('of %s', (_name, createContent) => {
    test('leaves the text only in the report', async () => {
      const reportId = await reportAndRemove(await createContent());
      const dump = await server.dumpDatabase();
      expect(findMatchingPaths(dump, new RegExp(ABUSIVE_TEXT))).toEqual([paths.report(reportId)]);
    });

    test('keeps the database consistent, also when repeated', async () => {
      const reportId = await reportAndRemove(await createContent());
      await removeReportedContent(server.dependencies, reportId);
      expect(findInvariantViolations(await server.dumpDatabase(), server.now)).toEqual([]);
    });
  });

  test('cancels a removed run and tells its invitee', async () => {
    const target = await createAbusiveRun();
    server.takeSends();
    await reportAndRemove(target);
    expect((await server.getRun(target.targetId)).status).toBe('cancelled');
    expect(server.takeSends()).toMatchObject([{ userId: 'ben', title: 'Run cancelled' }]);
  });

  test('previews the message before a removed one', async () => {
    await reportAndRemove(await createAbusiveMessage());
    const { latestMessage } = await server.getDocument(paths.conversation('anna_ben'));
    expect(latestMessage.body).toBe('Hello');
  });

  test('rejects an unknown report', async () => {
    await expect(removeReportedContent(server.dependencies, 'missing')).rejects.toThrow(
      'No open report has the id missing.',
    );
  });
});

describe('reports', () => {
  test('the list has the open ones, oldest first', async () => {
    const firstId = await createReport(server, 'ben', USER_TARGET);
    const closedId = await createReport(server, 'ben', USER_TARGET);
    const lastId = await createReport(server, 'ben', USER_TARGET);
    await closeReport(server.dependencies, closedId);
    const reports = await listOpenReports(server.dependencies);
    expect(reports.map(({ id }) => id)).toEqual([firstId, lastId]);
  });

  test('a closed one keeps no user id and no content', async () => {
    const reportId = await createReport(server, 'ben', await createAbusiveMessage());
    await closeReport(server.dependencies, reportId);
    expect(await server.getDocument(paths.report(reportId))).toEqual({
      id: reportId,
      status: 'closed',
      targetType: 'message',
      reason: 'spam',
      createdAt: expect.anything(),
      closedAt: expect.anything(),
    });
  });

  test('closing one twice is rejected', async () => {
    const reportId = await createReport(server, 'ben', USER_TARGET);
    await closeReport(server.dependencies, reportId);
    await expect(closeReport(server.dependencies, reportId)).rejects.toThrow('No open report');
  });
});

describe('accounts', () => {
  beforeEach(() => resetAuthUser(server.auth, 'anna'));

  test('disableAccount disables the auth user', async () => {
    await disableAccount(server.dependencies, 'anna');
    expect((await server.auth.getUser('anna')).disabled).toBe(true);
  });

  test('enableAccount reverses it', async () => {
    await disableAccount(server.dependencies, 'anna');
    await enableAccount(server.dependencies, 'anna');
    expect((await server.auth.getUser('anna')).disabled).toBe(false);
  });
});
