import { extendSeries } from '../../../functions/series/extendSeries.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host', 'ben', 'cem']);

const ONE_WEEK_LATER = '2027-02-08T08:00:00Z';

async function runJobAt(isoInstant, options) {
  server.setTime(isoInstant);
  await extendSeries(server.dependencies, options);
}

test('the end date is inclusive', async () => {
  const { seriesId } = await server.createSeries('host', '2027-03-09');

  expect(await server.getScheduledDates(seriesId)).toEqual(
    ['02-02', '02-09', '02-16', '02-23', '03-02', '03-09'].map((date) => `2027-${date}`),
  );
});

test('posting creates occurrences up to 8 weeks ahead', async () => {
  const { seriesId } = await server.createSeries('host', '2027-12-31');

  expect((await server.getScheduledDates(seriesId)).at(-1)).toBe('2027-03-23');
});

test('the first occurrence is created even beyond 8 weeks', async () => {
  const { seriesId } = await server.createSeries('host', '2027-12-31', { localDate: '2027-06-01' });

  expect(await server.getScheduledDates(seriesId)).toEqual(['2027-06-01']);
});

test('the local time holds across the change to summer time', async () => {
  const { seriesId } = await server.createSeries('host', '2027-12-31', { localDate: '2027-03-23' });

  await runJobAt(ONE_WEEK_LATER);

  const runs = await server.getOccurrences(seriesId);
  expect(runs.map(({ startsAt }) => startsAt.toDate().toISOString())).toEqual([
    '2027-03-23T18:00:00.000Z',
    '2027-03-30T17:00:00.000Z',
  ]);
});

test('a skipped local time moves forward on that date only', async () => {
  const overrides = { localDate: '2027-03-28', localTime: '02:30' };
  const { seriesId } = await server.createSeries('host', '2027-04-04', overrides);

  await runJobAt(ONE_WEEK_LATER);

  const runs = await server.getOccurrences(seriesId);
  expect(runs.map(({ localTime }) => localTime)).toEqual(['03:30', '02:30']);
});

test('a second run of the job changes nothing', async () => {
  await server.createSeries('host', '2027-12-31', { localDate: '2027-03-23' });
  await runJobAt(ONE_WEEK_LATER);
  const database = await server.dumpDatabase();

  await runJobAt(ONE_WEEK_LATER);

  expect(await server.dumpDatabase()).toEqual(database);
});

test('two overlapping runs of the job create an occurrence once', async () => {
  const { seriesId } = await server.createSeries('host', '2027-12-31', { localDate: '2027-03-23' });

  await Promise.all([runJobAt(ONE_WEEK_LATER), runJobAt(ONE_WEEK_LATER)]);

  expect(await server.getScheduledDates(seriesId)).toEqual(['2027-03-23', '2027-03-30']);
});

test('the job continues past the first page', async () => {
  for (const hostId of ['host', 'ben', 'cem']) {
    await server.createSeries(hostId, '2027-12-31', { localDate: '2027-03-23' });
  }

  await runJobAt(ONE_WEEK_LATER, { pageSize: 2 });

  expect(await server.listDocuments('runs', [['localDate', '==', '2027-03-30']])).toHaveLength(3);
});

test('one failing series stops no other, and fails the job', async () => {
  const overrides = { localDate: '2027-03-23' };
  const corrupt = await server.createSeries('ben', '2027-12-31', {
    ...overrides,
    localTime: '08:00',
  });
  const { seriesId } = await server.createSeries('host', '2027-12-31', overrides);
  await server.db.doc(`runSeries/${corrupt.seriesId}`).update({ template: null });

  await expect(runJobAt(ONE_WEEK_LATER, { pageSize: 1 })).rejects.toThrow('failed for 1 series');

  expect(await server.getScheduledDates(seriesId)).toHaveLength(2);
});

test('after an outage the job creates no run in the past', async () => {
  const { seriesId } = await server.createSeries('host', '2027-04-13', { localDate: '2027-03-23' });

  await runJobAt('2027-04-07T08:00:00Z');

  expect(await server.getScheduledDates(seriesId)).toEqual(['2027-03-23', '2027-04-13']);
});

test('a demoted admin stops posting as the club', async () => {
  const clubId = await server.createClub('host', ['ben']);
  const overrides = { localDate: '2027-03-16', clubId };
  const { seriesId } = await server.createSeries('host', '2027-12-31', overrides);
  await server.call('host', 'setClubRole', { clubId, userId: 'ben', role: 'admin' });
  await server.call('ben', 'setClubRole', { clubId, userId: 'host', role: 'member' });

  await runJobAt(ONE_WEEK_LATER);

  const runs = await server.getOccurrences(seriesId);
  expect(runs.map((run) => run.clubId)).toEqual([clubId, clubId, null]);
});

describe('an invitation to a series', () => {
  async function createInvitedSeries(visibility) {
    await server.createFriendships('host', ['ben']);
    const overrides = { localDate: '2027-03-16', visibility };
    const series = await server.createSeries('host', '2027-12-31', overrides);
    server.takeSends();
    await server.call('host', 'inviteFriends', { runId: series.runId, userIds: ['ben'] });
    return series;
  }

  async function getStatesAfterJob(seriesId) {
    await runJobAt(ONE_WEEK_LATER);
    const runs = await server.getOccurrences(seriesId);
    return Promise.all(runs.map(async ({ id }) => (await server.getStates(id)).ben ?? null));
  }

  test('covers the current and future dates of a private one, with one notification', async () => {
    const { seriesId } = await createInvitedSeries('private');

    expect(await getStatesAfterJob(seriesId)).toEqual(['invited', 'invited', 'invited']);
    expect(server.takeRecipientIds()).toEqual(['ben']);
  });

  test('covers one date of an open one', async () => {
    const { seriesId } = await createInvitedSeries('open');

    expect(await getStatesAfterJob(seriesId)).toEqual(['invited', null, null]);
  });

  test('is accepted for one date', async () => {
    const { runId, seriesId } = await createInvitedSeries('private');

    await server.call('ben', 'respondToInvitation', { runId, isAccepted: true });

    expect(await getStatesAfterJob(seriesId)).toEqual(['going', 'invited', 'invited']);
  });

  test('ends for every date when the host withdraws it', async () => {
    const { runId, seriesId } = await createInvitedSeries('private');

    await server.call('host', 'removeAttendee', { runId, userId: 'ben' });

    expect(await getStatesAfterJob(seriesId)).toEqual(['removed', 'removed', null]);
  });

  test('ends for every date with the friendship', async () => {
    const { seriesId } = await createInvitedSeries('private');

    await server.call('ben', 'removeFriend', { userId: 'host' });

    expect(await getStatesAfterJob(seriesId)).toEqual(['left', 'left', null]);
  });
});
