import { setUpTestServer, TestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host']);

const RACE_TIMEOUT_MS = 120_000;

function createUserIds(prefix, userCount) {
  return Array.from({ length: userCount }, (_, index) => `${prefix}${index}`);
}

// One instance queues its calls for a run, so only separate instances race for Firestore's locks.
const instances = Array.from({ length: 5 }, () => new TestServer());
afterAll(() => Promise.all(instances.map((instance) => instance.close())));

function callConcurrently(userIds, name, runId, instanceCount) {
  return Promise.all(
    userIds.map((userId, index) =>
      instances[index % instanceCount].getRefusalReason(userId, name, { runId }),
    ),
  );
}

async function getGoingUserIds(runId) {
  const states = await server.getStates(runId);
  return Object.keys(states)
    .filter((userId) => states[userId] === 'going')
    .sort();
}

test(
  'five concurrent joins for one spot admit one user and tell four that the run is full',
  async () => {
    const userIds = createUserIds('runner', 5);
    await server.createUsers(userIds);
    const runId = await server.createRun('host', { capacity: 2 });

    const reasons = await callConcurrently(userIds, 'joinRun', runId, 5);

    expect(reasons.filter((reason) => reason === null)).toHaveLength(1);
    expect(reasons.filter((reason) => reason === 'run_full')).toHaveLength(4);
    expect(await getGoingUserIds(runId)).toHaveLength(2);
  },
  RACE_TIMEOUT_MS,
);

test(
  '50 concurrent joins on 10 spots, with leaves, each get a definite answer and never overbook',
  async () => {
    const leaverIds = createUserIds('leaver', 4);
    const joinerIds = createUserIds('joiner', 50);
    await server.createUsers([...leaverIds, ...joinerIds]);
    const runId = await server.createRun('host', { capacity: 10 });
    await server.joinRun(runId, leaverIds);

    const [earlyReasons, leaveReasons, lateReasons] = await Promise.all([
      callConcurrently(joinerIds.slice(0, 25), 'joinRun', runId, 2),
      callConcurrently(leaverIds, 'leaveRun', runId, 2),
      callConcurrently(joinerIds.slice(25), 'joinRun', runId, 2),
    ]);

    const joinReasons = [...earlyReasons, ...lateReasons];
    const admittedIds = joinerIds.filter((_, index) => joinReasons[index] === null);
    const goingUserIds = await getGoingUserIds(runId);
    expect(leaveReasons).toEqual([null, null, null, null]);
    expect(new Set(joinReasons)).toEqual(new Set([null, 'run_full']));
    expect(goingUserIds).toEqual(['host', ...admittedIds].sort());
    expect(goingUserIds.length).toBeLessThanOrEqual(10);
    expect(await server.getRun(runId)).toMatchObject({ goingCount: goingUserIds.length });
    expect(await server.getMemberIds(runId)).toEqual(goingUserIds);
  },
  RACE_TIMEOUT_MS,
);
