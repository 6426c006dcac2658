import { finishRuns } from '../../../functions/runs/finishRuns.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host', 'ben', 'cem', 'dana']);

const FINISH_TIME = '2027-02-02T21:00:00Z';

function cancelRun(callerId, runId) {
  return server.getRefusalReason(callerId, 'cancelRun', { runId, seriesScope: 'single' });
}

describe('cancelRun', () => {
  test('sets the status and posts a system message', async () => {
    const runId = await server.createRun('host');

    await cancelRun('host', runId);

    expect(await server.getRun(runId)).toMatchObject({ status: 'cancelled' });
    expect(await server.listDocuments(`conversations/${runId}/messages`)).toMatchObject([
      {
        id: expect.stringMatching(/^system_/),
        kind: 'system',
        senderId: null,
        body: 'This run was cancelled',
      },
    ]);
  });

  test('notifies those going and waiting, and not those who left', async () => {
    const runId = await server.createRun('host', { capacity: 2 });
    await server.joinRun(runId, ['ben']);
    await server.joinWaitlist(runId, ['cem', 'dana']);
    await server.call('dana', 'leaveRun', { runId });

    await cancelRun('host', runId);

    expect(server.takeRecipientIds()).toEqual(['ben', 'cem']);
  });

  test('refuses anyone but the host', async () => {
    expect(await cancelRun('ben', await server.createRun('host'))).toBe('not_host');
  });

  test.each([
    ['accepts a started run', '2027-02-02T18:30:00Z', null],
    ['refuses a finished run', FINISH_TIME, 'run_started'],
  ])('%s', async (_, time, expectedReason) => {
    const runId = await server.createRun('host');
    server.setTime(time);

    expect(await cancelRun('host', runId)).toBe(expectedReason);
  });
});

describe('finishRuns', () => {
  async function getStatuses(runIds) {
    const runs = await Promise.all(runIds.map((runId) => server.getRun(runId)));
    return runs.map(({ status }) => status);
  }

  test('finishes only scheduled runs that started 3 hours ago', async () => {
    const runIds = [
      await server.createRun('host'),
      await server.createRun('host', { localTime: '19:01' }),
      await server.createRun('host'),
    ];
    await cancelRun('host', runIds[2]);
    server.setTime(FINISH_TIME);

    await finishRuns(server.dependencies);

    expect(await getStatuses(runIds)).toEqual(['finished', 'scheduled', 'cancelled']);
  });

  test('continues past the first page', async () => {
    const runIds = await Promise.all(['host', 'ben', 'cem'].map((id) => server.createRun(id)));
    server.setTime(FINISH_TIME);

    await finishRuns(server.dependencies, { pageSize: 2 });

    expect(await getStatuses(runIds)).toEqual(['finished', 'finished', 'finished']);
  });

  test('a second run of the job changes nothing', async () => {
    await server.createRun('host');
    server.setTime(FINISH_TIME);
    await finishRuns(server.dependencies);
    const database = await server.dumpDatabase();
    server.setTime('2027-02-02T21:15:00Z');

    await finishRuns(server.dependencies);

    expect(await server.dumpDatabase()).toEqual(database);
  });
});
