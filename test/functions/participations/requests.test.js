import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host', 'ben', 'cem', 'dana']);

async function createRequestedRun(requesterIds, overrides) {
  const runId = await server.createRun('host', { visibility: 'request', ...overrides });
  await server.joinRun(runId, requesterIds);
  server.takeSends();
  return runId;
}

function respondToRequest(runId, userId, isApproved, callerId = 'host') {
  return server.getRefusalReason(callerId, 'respondToJoinRequest', { runId, userId, isApproved });
}

async function getRequestCount(runId) {
  return (await server.getParticipation(runId, 'host')).requestCount;
}

test('a request is pending, outside the chat, and notifies the host', async () => {
  const runId = await createRequestedRun([]);

  expect(await server.call('ben', 'joinRun', { runId })).toEqual({ state: 'requested' });

  expect(await server.getMemberIds(runId)).toEqual(['host']);
  expect(await getRequestCount(runId)).toBe(1);
  expect(server.takeSends()).toMatchObject([{ userId: 'host', category: 'runs', actorId: 'ben' }]);
});

test('approval admits and notifies the requester', async () => {
  const runId = await createRequestedRun(['ben']);

  await respondToRequest(runId, 'ben', true);

  expect(await server.getMemberIds(runId)).toEqual(['ben', 'host']);
  expect(await getRequestCount(runId)).toBe(0);
  expect(server.takeRecipientIds()).toEqual(['ben']);
});

test('a declined user is notified and cannot ask again', async () => {
  const runId = await createRequestedRun(['ben']);

  await respondToRequest(runId, 'ben', false);

  expect(server.takeRecipientIds()).toEqual(['ben']);
  expect(await server.getRefusalReason('ben', 'joinRun', { runId })).toBe('not_allowed');
});

test('a withdrawn request cannot be approved', async () => {
  const runId = await createRequestedRun(['ben']);

  await server.call('ben', 'leaveRun', { runId });

  expect(await getRequestCount(runId)).toBe(0);
  expect(await respondToRequest(runId, 'ben', true)).toBe('invalid_transition');
});

test('a requester cannot approve themselves', async () => {
  const runId = await createRequestedRun(['ben']);

  expect(await respondToRequest(runId, 'ben', true, 'ben')).toBe('not_host');
  expect(await server.getRefusalReason('ben', 'approveAllJoinRequests', { runId })).toBe(
    'not_host',
  );
  expect(
    await server.getRefusalReason('ben', 'respondToInvitation', { runId, isAccepted: true }),
  ).toBe('invalid_transition');
});

test('a full run blocks approval', async () => {
  const runId = await createRequestedRun(['ben', 'cem'], { capacity: 2 });
  await respondToRequest(runId, 'ben', true);

  expect(await respondToRequest(runId, 'cem', true)).toBe('run_full');
  expect(await server.getRefusalReason('host', 'approveAllJoinRequests', { runId })).toBe(
    'run_full',
  );
});

test('approving closes at the start', async () => {
  const runId = await createRequestedRun(['ben']);
  server.setTime('2027-02-02T18:00:00Z');

  expect(await respondToRequest(runId, 'ben', true)).toBe('run_started');
});

test('a request stays pending when a spot frees', async () => {
  const runId = await createRequestedRun(['ben', 'cem'], { capacity: 2 });
  await respondToRequest(runId, 'ben', true);

  await server.call('ben', 'leaveRun', { runId });

  expect(await server.getStates(runId)).toMatchObject({ cem: 'requested' });
  expect(await server.getMemberIds(runId)).toEqual(['host']);
});

test('approve all fills the free spots in order', async () => {
  const runId = await createRequestedRun(['dana', 'cem', 'ben'], { capacity: 3 });

  const result = await server.call('host', 'approveAllJoinRequests', { runId });

  expect(result).toEqual({ approvedCount: 2 });
  expect(await server.getStates(runId)).toMatchObject({
    dana: 'going',
    cem: 'going',
    ben: 'requested',
  });
});
