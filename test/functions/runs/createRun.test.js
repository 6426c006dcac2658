import { buildRun, MEETING_POINT } from '../../support/builders.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host', 'ben']);

test('stores the run with its derived fields', async () => {
  const runId = await server.createRun('host');

  expect(await server.getRun(runId)).toMatchObject({
    hostId: 'host',
    status: 'scheduled',
    timezone: 'Europe/Berlin',
    cityId: 'berlin',
    areaName: 'Prenzlauer Berg',
    goingCount: 1,
    waitlistCount: 0,
    capacity: null,
    seriesId: null,
  });
});

test('makes the host the first attendee and chat member', async () => {
  const runId = await server.createRun('host');

  expect(await server.getParticipation(runId, 'host')).toMatchObject({
    role: 'host',
    state: 'going',
    requestCount: 0,
  });
  expect(await server.getMemberIds(runId)).toEqual(['host']);
});

test.each([
  ['Berlin', MEETING_POINT, '2027-03-16T18:00:00.000Z'],
  ['New York', { meetLat: 40.78, meetLng: -73.97 }, '2027-03-16T23:00:00.000Z'],
])("reads 16 March 19:00 in the meeting point's zone, %s", async (_, point, expectedInstant) => {
  const run = await server.getRun(
    await server.createRun('host', { ...point, localDate: '2027-03-16' }),
  );

  expect(run.startsAt.toDate().toISOString()).toBe(expectedInstant);
  expect(run).toMatchObject({ localDate: '2027-03-16', localTime: '19:00' });
});

test.each(['<b>hi</b>', '🏃‍♀️ 🌧️ ☕', 'ריצת בוקר بالعربية'])('stores %s as typed', async (text) => {
  const runId = await server.createRun('host', { title: text, vibe: text });

  expect(await server.getRun(runId)).toMatchObject({ title: text, vibe: text });
});

test('a double tap posts one series', async () => {
  const input = buildRun({ repeatUntilDate: '2027-02-09' });

  const results = await Promise.all([1, 2].map(() => server.call('host', 'createRun', input)));

  expect(results[0]).toEqual(results[1]);
  expect(await server.listDocuments('runs')).toHaveLength(2);
});

test("refuses the id of another host's run", async () => {
  const input = buildRun({ runId: await server.createRun('host') });

  expect(await server.getRefusalReason('ben', 'createRun', input)).toBe('id_conflict');
});

test('refuses a caller without a profile', async () => {
  expect(await server.getRefusalReason('nobody', 'createRun', buildRun())).toBe('profile_required');
});

test.each([
  [{ localDate: '2027-02-01', localTime: '09:00' }, 'start_in_past'],
  [{ localDate: '2027-08-01' }, 'start_too_far'],
  [{ repeatUntilDate: '2027-02-01' }, 'repeat_until_out_of_range'],
  [{ repeatUntilDate: '2028-02-03' }, 'repeat_until_out_of_range'],
  [{ paceFromSec: 360, paceToSec: 300 }, 'invalid_input'],
  [{ title: '     ' }, 'invalid_input'],
])('refuses %j with %s and saves nothing', async (overrides, expectedReason) => {
  const database = await server.dumpDatabase();

  const reason = await server.getRefusalReason('host', 'createRun', buildRun(overrides));

  expect(reason).toBe(expectedReason);
  expect(await server.dumpDatabase()).toEqual(database);
});
