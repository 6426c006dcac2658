import { randomUUID } from 'node:crypto';

import { paths } from '../../../functions/core/paths.js';
import { DAILY_RATE_LIMITS, LIMITS } from '../../../functions/domain/limits.js';
import { MEETING_POINT } from '../../support/builders.js';
import { setUpTestServer } from '../../support/testServer.js';
import { buildReport, createReport, sendMessage } from '../../support/userActions.js';

const USER_TARGET = { targetType: 'user', targetId: 'anna' };

const server = setUpTestServer(['anna', 'ben', 'cem']);

async function createAndReadReport(target) {
  return server.getDocument(paths.report(await createReport(server, 'ben', target)));
}

function tryReport(target, reporterId = 'ben') {
  return server.getRefusalReason(reporterId, 'createReport', buildReport(target));
}

async function createMessageTarget() {
  const conversationId = await server.createRun('anna');
  await server.joinRun(conversationId, ['ben']);
  const targetId = await sendMessage(server, conversationId, 'anna', 'Buy my shoes');
  return { targetType: 'message', targetId, conversationId };
}

describe('the stored report', () => {
  test('has the reporter, the reason and the trimmed details', async () => {
    const input = { ...USER_TARGET, reason: 'harassment', details: ' At the start ' };
    expect(await createAndReadReport(input)).toMatchObject({
      status: 'open',
      reporterId: 'ben',
      reason: 'harassment',
      details: 'At the start',
    });
  });

  test('copies a profile', async () => {
    expect(await createAndReadReport(USER_TARGET)).toMatchObject({
      authorId: 'anna',
      content: { displayName: 'anna', homeCity: 'Berlin', photoUrl: null },
    });
  });

  test('copies an open run with its public address', async () => {
    const targetId = await server.createRun('anna', { title: 'Buy my shoes' });
    expect(await createAndReadReport({ targetType: 'run', targetId })).toMatchObject({
      authorId: 'anna',
      content: { title: 'Buy my shoes', meetAddress: MEETING_POINT.meetAddress },
    });
  });

  test('holds no hidden meeting point, even from a going reporter', async () => {
    const runId = await server.createRun('anna', { visibility: 'request' });
    await server.joinRun(runId, ['ben']);
    await server.call('anna', 'approveAllJoinRequests', { runId });
    const json = JSON.stringify(await createAndReadReport({ targetType: 'run', targetId: runId }));
    expect(Object.values(MEETING_POINT).filter((value) => json.includes(value))).toEqual([]);
  });

  test('copies a club', async () => {
    const targetId = await server.createClub('anna', [], { name: 'Buy my shoes' });
    expect(await createAndReadReport({ targetType: 'club', targetId })).toMatchObject({
      authorId: 'anna',
      content: { name: 'Buy my shoes' },
    });
  });

  test('copies a message', async () => {
    expect(await createAndReadReport(await createMessageTarget())).toMatchObject({
      authorId: 'anna',
      content: { body: 'Buy my shoes' },
    });
  });

  test('copies a direct message after its sender was blocked', async () => {
    await server.createFriendships('anna', ['ben']);
    const targetId = await sendMessage(server, 'anna_ben', 'anna', 'Buy my shoes');
    await server.call('ben', 'createBlock', { userId: 'anna' });
    const target = { targetType: 'message', targetId, conversationId: 'anna_ben' };
    expect((await createAndReadReport(target)).content.body).toBe('Buy my shoes');
  });

  test('is written once when the call is repeated', async () => {
    const input = buildReport(USER_TARGET);
    await server.call('ben', 'createReport', input);
    const dump = await server.dumpDatabase();
    await server.call('ben', 'createReport', input);
    expect(await server.dumpDatabase()).toEqual(dump);
  });
});

describe('refusals', () => {
  test.each(['friends', 'private'])('a %s run that the caller cannot see', async (visibility) => {
    const targetId = await server.createRun('anna', { visibility });
    expect(await tryReport({ targetType: 'run', targetId })).toBe('target_not_found');
  });

  test('a message of a chat that the caller is not in', async () => {
    expect(await tryReport(await createMessageTarget(), 'cem')).toBe('target_not_found');
  });

  test.each(['user', 'run', 'club', 'message'])('a missing %s', async (targetType) => {
    const target = { targetType, targetId: randomUUID(), conversationId: randomUUID() };
    expect(await tryReport(target)).toBe('target_not_found');
  });

  test.each([
    ['a message without a conversationId', { targetType: 'message' }],
    ['a targetId that is a path', { targetType: 'run', targetId: 'run/private/meeting' }],
    ['a conversationId that is a path', { targetType: 'message', conversationId: 'a/messages/b' }],
    ['an unknown reason', { reason: 'boring' }],
    ['details that are too long', { details: 'a'.repeat(LIMITS.reportDetails.max + 1) }],
  ])('%s', async (_name, fields) => {
    expect(await tryReport({ ...USER_TARGET, ...fields })).toBe('invalid_input');
  });

  test("the caller's own profile", async () => {
    expect(await tryReport(USER_TARGET, 'anna')).toBe('self_target');
  });

  test("the id of another user's report", async () => {
    const reportId = await createReport(server, 'cem', USER_TARGET);
    expect(await tryReport({ ...USER_TARGET, reportId })).toBe('id_conflict');
  });

  test('a report past the daily limit', async () => {
    for (let index = 0; index < DAILY_RATE_LIMITS.reports; index += 1) {
      await createReport(server, 'ben', USER_TARGET);
    }
    expect(await tryReport(USER_TARGET)).toBe('rate_limited');
  });
});
