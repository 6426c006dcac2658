import { extendSeries } from '../../../functions/series/extendSeries.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host', 'ben', 'cem']);

/** Posts a series from Tuesday 2 February, and returns its id and its runs' ids in date order. */
async function createTuesdays(untilDate = '2027-02-23', overrides = {}) {
  const { seriesId } = await server.createSeries('host', untilDate, overrides);
  const runs = await server.getOccurrences(seriesId);
  return { seriesId, runIds: runs.map(({ id }) => id) };
}

function cancelRun(runId, seriesScope) {
  return server.call('host', 'cancelRun', { runId, seriesScope });
}

async function getFieldValues(seriesId, name) {
  const runs = await server.getOccurrences(seriesId);
  return runs.map((run) => run[name]);
}

test('a weekday change moves the following dates, and keeps attendees and cancellations', async () => {
  const { seriesId, runIds } = await createTuesdays();
  await server.joinRun(runIds[2], ['ben']);
  await cancelRun(runIds[0], 'single');

  await server.updateRun('host', runIds[1], { localDate: '2027-02-10' }, 'following');
  await extendSeries(server.dependencies);

  expect(await server.getOccurrences(seriesId)).toMatchObject([
    { localDate: '2027-02-02', status: 'cancelled' },
    { localDate: '2027-02-10', status: 'scheduled' },
    { localDate: '2027-02-17', status: 'scheduled', goingCount: 2 },
    { localDate: '2027-02-24', status: 'scheduled' },
  ]);
  expect(await server.getDocument(`runSeries/${seriesId}`)).toMatchObject({
    weekday: 3,
    untilDate: '2027-02-24',
  });
});

test('"this run" changes no other date', async () => {
  const { seriesId, runIds } = await createTuesdays();

  await server.updateRun('host', runIds[1], { distanceKm: 5 });

  expect(await getFieldValues(seriesId, 'distanceKm')).toEqual([10, 5, 10, 10]);
});

test('"this and following" applies only the changed fields', async () => {
  const { seriesId, runIds } = await createTuesdays();
  await server.updateRun('host', runIds[2], { distanceKm: 5 });

  await server.updateRun('host', runIds[1], { localTime: '18:00', distanceKm: 10 }, 'following');

  expect(await getFieldValues(seriesId, 'localTime')).toEqual(['19:00', '18:00', '18:00', '18:00']);
  expect(await getFieldValues(seriesId, 'distanceKm')).toEqual([10, 10, 5, 10]);
});

test('a pace range propagates whole, so that no following run gets an inverted one', async () => {
  const { runIds } = await createTuesdays();
  await server.updateRun('host', runIds[1], { paceFromSec: 240, paceToSec: 270 });

  await server.updateRun('host', runIds[0], { paceFromSec: 345 }, 'following');

  expect(await server.getRun(runIds[1])).toMatchObject({ paceFromSec: 345, paceToSec: 360 });
});

test('the job creates later dates from the edited template', async () => {
  const { seriesId, runIds } = await createTuesdays('2027-12-31');
  const changedFields = { title: 'Wednesday hills', localDate: '2027-03-24' };
  await server.updateRun('host', runIds.at(-1), changedFields, 'following');
  server.setTime('2027-02-08T08:00:00Z');

  await extendSeries(server.dependencies);

  expect((await server.getOccurrences(seriesId)).slice(-2)).toMatchObject([
    { title: 'Wednesday hills', localDate: '2027-03-24' },
    { title: 'Wednesday hills', localDate: '2027-03-31' },
  ]);
});

test('an edit posts a message per run and one notification per attendee', async () => {
  const { runIds } = await createTuesdays('2027-02-16');
  await server.joinRun(runIds[1], ['ben']);
  await server.joinRun(runIds[2], ['ben', 'cem']);

  await server.updateRun('host', runIds[0], { localTime: '19:30' }, 'following');

  for (const runId of runIds) expect(await server.getMessageBodies(runId)).toHaveLength(1);
  expect(server.takeRecipientIds()).toEqual(['ben', 'cem']);
});

test('an edit that one date refuses changes none', async () => {
  const { runIds } = await createTuesdays();
  await server.joinRun(runIds[3], ['ben', 'cem']);
  const database = await server.dumpDatabase();

  const reason = await server.getRefusalReason('host', 'updateRun', {
    runId: runIds[0],
    seriesScope: 'following',
    changedFields: { capacity: 2, localTime: '20:00' },
  });

  expect(reason).toBe('capacity_below_going');
  expect(await server.dumpDatabase()).toEqual(database);
});

test('an earlier end date cancels the dates after it', async () => {
  const { seriesId, runIds } = await createTuesdays();

  await server.updateRun('host', runIds[0], { repeatUntilDate: '2027-02-09' }, 'following');

  expect(await server.getScheduledDates(seriesId)).toEqual(['2027-02-02', '2027-02-09']);
});

test('a later end date adds dates, and revives no cancelled one', async () => {
  const { seriesId, runIds } = await createTuesdays('2027-02-09');
  await cancelRun(runIds[1], 'following');

  await server.updateRun('host', runIds[0], { repeatUntilDate: '2027-02-16' }, 'following');

  expect(await server.getScheduledDates(seriesId)).toEqual(['2027-02-02', '2027-02-16']);
});

test('an end date before the edited run is refused', async () => {
  const { runIds } = await createTuesdays();

  const update = server.updateRun('host', runIds[2], { repeatUntilDate: '2027-02-09' });

  await expect(update).rejects.toMatchObject({ details: { reason: 'repeat_until_out_of_range' } });
});

test('an end date turns a single private run into a series with the same guests', async () => {
  await server.createFriendships('host', ['ben']);
  const runId = await server.createRun('host', { visibility: 'private' });
  await server.call('host', 'inviteFriends', { runId, userIds: ['ben'] });

  await server.updateRun('host', runId, { repeatUntilDate: '2027-02-09' });

  const runs = await server.getOccurrences((await server.getRun(runId)).seriesId);
  expect(runs).toMatchObject([{ id: runId }, { localDate: '2027-02-09' }]);
  expect(await server.getStates(runs[1].id)).toEqual({ host: 'going', ben: 'invited' });
});

test('cancelling one date keeps the others', async () => {
  const { seriesId, runIds } = await createTuesdays('2027-02-16');

  await cancelRun(runIds[1], 'single');

  expect(await server.getScheduledDates(seriesId)).toEqual(['2027-02-02', '2027-02-16']);
});

test('cancelling this and following ends the series, with one notification each', async () => {
  const { seriesId, runIds } = await createTuesdays('2027-12-31');
  await server.joinRun(runIds[1], ['ben']);
  await server.joinRun(runIds[2], ['ben']);

  await cancelRun(runIds[1], 'following');
  server.setTime('2027-03-01T08:00:00Z');
  await extendSeries(server.dependencies);

  expect(await server.getScheduledDates(seriesId)).toEqual(['2027-02-02']);
  expect(server.takeSends()).toMatchObject([
    { userId: 'ben', body: 'The runs from Tue 9 Feb on were cancelled' },
  ]);
});
