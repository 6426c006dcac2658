import { buildRun, MEETING_POINT } from '../../support/builders.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host', 'ben', 'cem']);

const MEETING_POINT_PATTERN = /Oderberger|52\.540123|13\.409876/;

/** Returns the path of every document that holds part of the exact meeting point. */
async function findMeetingPointPaths() {
  const database = await server.dumpDatabase();
  return Object.keys(database).filter((path) =>
    MEETING_POINT_PATTERN.test(JSON.stringify(database[path])),
  );
}

test.each(['open', 'friends'])('a %s run publishes its meeting point', async (visibility) => {
  const runId = await server.createRun('host', { visibility });

  expect((await server.getRun(runId)).publicMeetingPoint).toEqual(MEETING_POINT);
});

test.each(['request', 'private'])('a run that becomes %s unpublishes it', async (visibility) => {
  const runId = await server.createRun('host');

  await server.updateRun('host', runId, { visibility });

  expect(await findMeetingPointPaths()).toEqual([`runs/${runId}/private/meeting`]);
});

test("a request run's whole life leaves the point only in its private document", async () => {
  const runId = await server.createRun('host', { visibility: 'request', meetAddress: 'Old' });
  await server.joinRun(runId, ['ben', 'cem']);
  await server.call('host', 'respondToJoinRequest', { runId, userId: 'ben', isApproved: true });
  await server.updateRun('host', runId, { ...MEETING_POINT, localTime: '20:00' });
  await server.call('host', 'cancelRun', { runId, seriesScope: 'single' });

  expect(await findMeetingPointPaths()).toEqual([`runs/${runId}/private/meeting`]);
});

test('a series that becomes hidden keeps the point in its template and private documents', async () => {
  const input = buildRun({ repeatUntilDate: '2027-02-16' });
  const { runId, seriesId } = await server.call('host', 'createRun', input);

  await server.updateRun('host', runId, { visibility: 'request' }, 'following');

  const runs = await server.getOccurrences(seriesId);
  expect(new Set(await findMeetingPointPaths())).toEqual(
    new Set([`runSeries/${seriesId}`, ...runs.map(({ id }) => `runs/${id}/private/meeting`)]),
  );
});

test('a hidden point is not copied to a following date that is open', async () => {
  const overrides = { visibility: 'request', meetAddress: 'Old', meetLat: 52.5, meetLng: 13.4 };
  const { runId, seriesId } = await server.createSeries('host', '2027-02-09', overrides);
  const [, secondRun] = await server.getOccurrences(seriesId);
  await server.updateRun('host', secondRun.id, { visibility: 'open' });

  const update = server.updateRun('host', runId, MEETING_POINT, 'following');

  await expect(update).rejects.toMatchObject({ details: { reason: 'meeting_point_exposed' } });
  expect(await findMeetingPointPaths()).toEqual([]);
});

test('an open series can be hidden and moved in one edit', async () => {
  const { runId, seriesId } = await server.createSeries('host', '2027-02-09', { meetAddress: '' });

  await server.updateRun('host', runId, { ...MEETING_POINT, visibility: 'private' }, 'following');

  const runs = await server.getOccurrences(seriesId);
  expect(runs.map(({ publicMeetingPoint }) => publicMeetingPoint)).toEqual([null, null]);
});

test('moving the point within its grid cell leaves the approximate point unchanged', async () => {
  const runId = await server.createRun('host', { visibility: 'request' });
  const { approxLat, approxLng } = await server.getRun(runId);

  await server.updateRun('host', runId, { meetLat: MEETING_POINT.meetLat + 0.0001 });

  expect(await server.getRun(runId)).toMatchObject({ approxLat, approxLng });
});

test('a validation error does not quote the address or the coordinate', async () => {
  const input = buildRun({ meetLat: '52.540123', meetLng: MEETING_POINT.meetAddress });

  const error = await server.call('host', 'createRun', input).catch((refusal) => refusal);

  expect(error.details.fields).toEqual(['meetLat', 'meetLng']);
  expect(JSON.stringify(error)).not.toMatch(MEETING_POINT_PATTERN);
});
