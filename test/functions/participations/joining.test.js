import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host', 'ben', 'cem']);

function getJoinRefusal(userId, runId) {
  return server.getRefusalReason(userId, 'joinRun', { runId });
}

test('joining an open run adds the user to the count and the chat', async () => {
  const runId = await server.createRun('host');

  expect(await server.call('ben', 'joinRun', { runId })).toEqual({ state: 'going' });

  expect(await server.getRun(runId)).toMatchObject({ goingCount: 2 });
  expect(await server.getMemberIds(runId)).toEqual(['ben', 'host']);
});

test('leaving removes the user from the count and the chat', async () => {
  const runId = await server.createRun('host');
  await server.joinRun(runId, ['ben']);

  await server.call('ben', 'leaveRun', { runId });

  expect(await server.getRun(runId)).toMatchObject({ goingCount: 1 });
  expect(await server.getMemberIds(runId)).toEqual(['host']);
});

test('a user who left can join again', async () => {
  const runId = await server.createRun('host');
  await server.joinRun(runId, ['ben']);
  await server.call('ben', 'leaveRun', { runId });

  expect(await server.call('ben', 'joinRun', { runId })).toEqual({ state: 'going' });
});

test('the host cannot leave', async () => {
  const runId = await server.createRun('host');

  expect(await server.getRefusalReason('host', 'leaveRun', { runId })).toBe('host_cannot_leave');
});

test('the host counts toward the capacity', async () => {
  const runId = await server.createRun('host', { capacity: 2 });
  await server.joinRun(runId, ['ben']);

  expect(await getJoinRefusal('cem', runId)).toBe('run_full');
});

test("only the host's friends can join a friends run", async () => {
  await server.createFriendships('host', ['ben']);
  const runId = await server.createRun('host', { visibility: 'friends' });

  expect(await getJoinRefusal('ben', runId)).toBeNull();
  expect(await getJoinRefusal('cem', runId)).toBe('run_not_found');
});

test.each([
  ['joinRun', {}],
  ['joinWaitlist', {}],
  ['leaveRun', {}],
  ['respondToInvitation', { isAccepted: true }],
  ['setParticipationPace', { paceSec: 300 }],
  ['cancelRun', { seriesScope: 'single' }],
])('%s refuses a private run to an outsider as it does a missing one', async (name, input) => {
  const privateRunId = await server.createRun('host', { visibility: 'private' });

  for (const runId of [privateRunId, randomUUID()]) {
    expect(await server.getRefusalReason('ben', name, { runId, ...input })).toBe('run_not_found');
  }
});

test('joining closes at the start', async () => {
  const runId = await server.createRun('host');
  server.setTime('2027-02-02T18:00:00Z');

  expect(await getJoinRefusal('ben', runId)).toBe('run_started');
});

test('a cancelled run cannot be joined', async () => {
  const runId = await server.createRun('host');
  await server.call('host', 'cancelRun', { runId, seriesScope: 'single' });

  expect(await getJoinRefusal('ben', runId)).toBe('run_cancelled');
});

test('a removed user loses the chat and cannot rejoin', async () => {
  const runId = await server.createRun('host');
  await server.joinRun(runId, ['ben']);

  await server.call('host', 'removeAttendee', { runId, userId: 'ben' });

  expect(await server.getMemberIds(runId)).toEqual(['host']);
  expect(await getJoinRefusal('ben', runId)).toBe('not_allowed');
});

test('leaving does not reset a removal', async () => {
  const runId = await server.createRun('host');
  await server.joinRun(runId, ['ben']);
  await server.call('host', 'removeAttendee', { runId, userId: 'ben' });

  await server.call('ben', 'leaveRun', { runId });

  expect(await server.getStates(runId)).toMatchObject({ ben: 'removed' });
});

test.each([
  ['ben', 'cem', 'not_host'],
  ['host', 'host', 'self_target'],
])('%s cannot remove %s', async (callerId, userId, expectedReason) => {
  const input = { runId: await server.createRun('host'), userId };

  expect(await server.getRefusalReason(callerId, 'removeAttendee', input)).toBe(expectedReason);
});

describe("a participation's pace", () => {
  test.each([
    ['the input', 400, 300, 400],
    ["else the profile's", null, 300, 300],
    ["else the run's midpoint", null, null, 345],
  ])('is %s', async (_, paceSec, paceMinSecPerKm, expectedPaceSec) => {
    await server.createUsers(['ben'], { paceMinSecPerKm });
    const runId = await server.createRun('host');

    await server.call('ben', 'joinRun', { runId, paceSec });

    expect(await server.getParticipation(runId, 'ben')).toMatchObject({ paceSec: expectedPaceSec });
  });

  test('changes without moving the runner in the list', async () => {
    const runId = await server.createRun('host');
    await server.joinRun(runId, ['ben']);
    const participation = await server.getParticipation(runId, 'ben');

    await server.call('ben', 'setParticipationPace', { runId, paceSec: 420 });

    expect(await server.getParticipation(runId, 'ben')).toEqual({ ...participation, paceSec: 420 });
  });

  test('cannot be set without a participation', async () => {
    const input = { runId: await server.createRun('host'), paceSec: 420 };

    expect(await server.getRefusalReason('ben', 'setParticipationPace', input)).toBe(
      'invalid_transition',
    );
  });
});
