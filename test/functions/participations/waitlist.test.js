import { LIMITS } from '../../../functions/domain/limits.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host', 'ben', 'cem', 'dana', 'eva']);

/** A full open run that Ben is going to. */
async function createFullRun(waitlistedIds) {
  const runId = await server.createRun('host', { capacity: 2 });
  await server.joinRun(runId, ['ben']);
  await server.joinWaitlist(runId, waitlistedIds);
  return runId;
}

test('positions follow the order of joining', async () => {
  const runId = await createFullRun(['dana', 'cem']);

  expect(await server.getWaitlist(runId)).toEqual({ dana: 1, cem: 2 });
  expect(await server.getRun(runId)).toMatchObject({ goingCount: 2, waitlistCount: 2 });
});

test('a freed spot goes to the longest-waiting user only, who is notified', async () => {
  const runId = await createFullRun(['cem', 'dana']);

  await server.call('ben', 'leaveRun', { runId });

  expect(await server.getMemberIds(runId)).toEqual(['cem', 'host']);
  expect(await server.getWaitlist(runId)).toEqual({ dana: 1 });
  expect(await server.getRun(runId)).toMatchObject({ goingCount: 2, waitlistCount: 1 });
  expect(server.takeRecipientIds()).toEqual(['cem']);
});

test('a removal promotes too', async () => {
  const runId = await createFullRun(['cem']);

  await server.call('host', 'removeAttendee', { runId, userId: 'ben' });

  expect(await server.getParticipation(runId, 'cem')).toMatchObject({
    state: 'going',
    waitlistPosition: null,
  });
});

test('a higher capacity promotes as many as fit', async () => {
  const runId = await createFullRun(['eva', 'dana', 'cem']);

  await server.updateRun('host', runId, { capacity: 4 });

  expect(await server.getMemberIds(runId)).toEqual(['ben', 'dana', 'eva', 'host']);
  expect(await server.getWaitlist(runId)).toEqual({ cem: 1 });
});

test('leaving the waitlist moves the others up, and rejoining appends', async () => {
  const runId = await createFullRun(['cem', 'dana', 'eva']);

  await server.call('cem', 'leaveRun', { runId });
  await server.joinWaitlist(runId, ['cem']);

  expect(await server.getWaitlist(runId)).toEqual({ dana: 1, eva: 2, cem: 3 });
});

test('nobody is promoted after the start', async () => {
  const runId = await createFullRun(['cem']);
  server.setTime('2027-02-02T18:00:00Z');

  await server.call('ben', 'leaveRun', { runId });

  expect(await server.getWaitlist(runId)).toEqual({ cem: 1 });
});

test('joining the waitlist takes a spot that has just freed', async () => {
  const runId = await server.createRun('host', { capacity: 2 });

  expect(await server.call('ben', 'joinWaitlist', { runId })).toEqual({ state: 'going' });
});

test('a request run has no waitlist', async () => {
  const runId = await server.createRun('host', { visibility: 'request' });

  expect(await server.getRefusalReason('ben', 'joinWaitlist', { runId })).toBe(
    'invalid_transition',
  );
});

test('a waitlist at its limit refuses the next user', async () => {
  const runId = await createFullRun([]);
  await server.db.doc(`runs/${runId}`).update({ waitlistCount: LIMITS.waitlist.max });

  expect(await server.getRefusalReason('cem', 'joinWaitlist', { runId })).toBe('waitlist_full');
});
