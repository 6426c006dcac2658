import { buildRunFields } from '../../support/builders.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host', 'ben', 'cem', 'dana']);

async function createAttendedRun(overrides) {
  const runId = await server.createRun('host', overrides);
  await server.joinRun(runId, ['ben']);
  return runId;
}

function getUpdateRefusal(callerId, runId, changedFields) {
  const input = { runId, seriesScope: 'single', changedFields };
  return server.getRefusalReason(callerId, 'updateRun', input);
}

test('saving a run unchanged writes nothing and notifies nobody', async () => {
  const runId = await createAttendedRun({ localDate: '2027-03-16' });
  const database = await server.dumpDatabase();

  await server.updateRun('host', runId, buildRunFields({ localDate: '2027-03-16' }));

  expect(await server.dumpDatabase()).toEqual(database);
  expect(server.takeSends()).toEqual([]);
});

test.each([
  [{ localTime: '19:15' }, 'Start moved from 19:00 to 19:15'],
  [{ localDate: '2027-02-03' }, 'Start moved from Tue 2 Feb, 19:00 to Wed 3 Feb, 19:00'],
  [{ meetAddress: 'Kastanienallee 1' }, 'The meeting point changed'],
  [{ paceToSec: 365 }, 'Pace changed from 5:30–6:00 to 5:30–6:05 /km'],
  [
    { meetLat: 52.5, distanceKm: 12.5 },
    'The meeting point changed. Distance changed from 10 km to 12.5 km',
  ],
])('%j posts one message and notifies each attendee once', async (changedFields, body) => {
  const runId = await createAttendedRun();

  await server.updateRun('host', runId, changedFields);

  expect(await server.getMessageBodies(runId)).toEqual([body]);
  expect(server.takeSends()).toMatchObject([{ userId: 'ben', body, path: `runs/${runId}` }]);
});

test('a new title is saved silently', async () => {
  const runId = await createAttendedRun();

  await server.updateRun('host', runId, { title: 'Hill repeats' });

  expect(await server.getRun(runId)).toMatchObject({ title: 'Hill repeats' });
  expect(await server.getMessageBodies(runId)).toEqual([]);
});

test('a new start is copied to the participations', async () => {
  const runId = await createAttendedRun();

  await server.updateRun('host', runId, { localTime: '20:00' });

  const { startsAt } = await server.getParticipation(runId, 'ben');
  expect(startsAt.toDate()).toEqual(new Date('2027-02-02T19:00:00Z'));
});

test('null clears the capacity, and leaves a required field unchanged', async () => {
  const runId = await server.createRun('host', { capacity: 5, title: 'Hills' });

  await server.updateRun('host', runId, { capacity: null, title: null });

  expect(await server.getRun(runId)).toMatchObject({ capacity: null, title: 'Hills' });
});

test('an absent capacity is kept', async () => {
  const runId = await server.createRun('host', { capacity: 5 });

  await server.updateRun('host', runId, { vibe: '' });

  expect(await server.getRun(runId)).toMatchObject({ capacity: 5, vibe: '' });
});

test("new pace groups set the run's range", async () => {
  const runId = await server.createRun('host');
  const paceGroups = [
    { paceFromSec: 270, paceToSec: 300 },
    { paceFromSec: 360, paceToSec: 400 },
  ];

  await server.updateRun('host', runId, { paceGroups });

  expect(await server.getRun(runId)).toMatchObject({ paceFromSec: 270, paceToSec: 400 });
});

test.each([
  ['host', { capacity: 2 }, 'capacity_below_going'],
  ['host', { localDate: '2027-01-31' }, 'start_in_past'],
  ['host', { localDate: '2027-09-01' }, 'start_too_far'],
  ['host', { paceFromSec: 400 }, 'invalid_input'],
  ['ben', { title: 'Mine now' }, 'not_host'],
])('refuses %s changing %j with %s', async (callerId, changedFields, expectedReason) => {
  const runId = await createAttendedRun();
  await server.joinRun(runId, ['cem']);

  expect(await getUpdateRefusal(callerId, runId, changedFields)).toBe(expectedReason);
});

test('editing closes at the start', async () => {
  const runId = await server.createRun('host');
  server.setTime('2027-02-02T18:00:00Z');

  expect(await getUpdateRefusal('host', runId, { localTime: '21:00' })).toBe('run_started');
});

describe('a visibility change', () => {
  test('to request turns the waitlist into requests and keeps those going', async () => {
    const runId = await createAttendedRun({ capacity: 2 });
    await server.joinWaitlist(runId, ['cem']);

    await server.updateRun('host', runId, { visibility: 'request', capacity: 10 });

    expect(await server.getStates(runId)).toMatchObject({ ben: 'going', cem: 'requested' });
    expect(await server.getRun(runId)).toMatchObject({ goingCount: 2, waitlistCount: 0 });
    expect(await server.getParticipation(runId, 'host')).toMatchObject({ requestCount: 1 });
  });

  test("to request keeps the waitlist's order", async () => {
    const runId = await createAttendedRun({ capacity: 2 });
    await server.joinWaitlist(runId, ['dana', 'cem']);

    await server.updateRun('host', runId, { visibility: 'request', capacity: 3 });
    await server.call('host', 'approveAllJoinRequests', { runId });

    expect(await server.getStates(runId)).toMatchObject({ dana: 'going', cem: 'requested' });
  });

  test('to open admits requests in order, then waitlists the rest', async () => {
    const runId = await server.createRun('host', { visibility: 'request', capacity: 2 });
    await server.joinRun(runId, ['dana', 'cem', 'ben']);
    server.takeSends();

    await server.updateRun('host', runId, { visibility: 'open' });

    expect(await server.getMemberIds(runId)).toEqual(['dana', 'host']);
    expect(await server.getWaitlist(runId)).toEqual({ cem: 1, ben: 2 });
    expect(server.takeSends()).toMatchObject([{ userId: 'dana' }]);
  });

  test("to friends admits only the requests of the host's friends", async () => {
    await server.createFriendships('host', ['cem']);
    const runId = await server.createRun('host', { visibility: 'request' });
    await server.joinRun(runId, ['ben', 'cem']);

    await server.updateRun('host', runId, { visibility: 'friends' });

    expect(await server.getStates(runId)).toMatchObject({ ben: 'left', cem: 'going' });
  });

  test('to private ends the waitlist, even if the capacity rises', async () => {
    const runId = await createAttendedRun({ capacity: 2 });
    await server.joinWaitlist(runId, ['cem']);

    await server.updateRun('host', runId, { visibility: 'private', capacity: 10 });

    expect(await server.getStates(runId)).toMatchObject({ ben: 'going', cem: 'left' });
  });
});
