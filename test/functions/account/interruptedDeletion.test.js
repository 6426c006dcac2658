import { WriteBatch } from 'firebase-admin/firestore';

import { DELETION_STEPS, deleteAccount } from '../../../functions/account/deleteAccount.js';
import { paths } from '../../../functions/core/paths.js';
import { findMatchingPaths } from '../../support/invariants/database.js';
import { findInvariantViolations } from '../../support/invariants/index.js';
import { TestServer } from '../../support/testServer.js';
import { resetAuthUser } from '../../support/userActions.js';
import { createAccountWithAllData, USER_DATA_PATTERN, USER_ID } from './accountFixture.js';

const server = new TestServer();
let fixtureDump;
let fixtureTime;
let expectedState;

async function restoreFixture() {
  await server.reset();
  server.now = fixtureTime;
  const batch = server.db.batch();
  for (const [path, fields] of Object.entries(fixtureDump)) batch.set(server.db.doc(path), fields);
  await Promise.all([batch.commit(), resetAuthUser(server.auth, USER_ID)]);
}

/** Describes the database without the ids and commit times that differ between two deletions. */
async function readComparableState() {
  const dump = await server.dumpDatabase();
  const replaceVolatile = (key, value) => (['sentAt', 'createdAt'].includes(key) ? null : value);
  return Object.entries(dump)
    .map((entry) => JSON.stringify(entry, replaceVolatile).replace(/system_[\w-]+/g, 'system'))
    .sort();
}

beforeAll(async () => {
  await createAccountWithAllData(server);
  fixtureDump = await server.dumpDatabase();
  fixtureTime = server.now;
  await deleteAccount(server.dependencies, USER_ID);
  expectedState = await readComparableState();
}, 60_000);

beforeEach(restoreFixture);
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

test.each(DELETION_STEPS.map((step, index) => [step.name, index + 1]))(
  'a deletion that stopped after %s ends like an uninterrupted one when repeated',
  async (_name, stepCount) => {
    for (const runStep of DELETION_STEPS.slice(0, stepCount)) {
      await runStep(server.dependencies, USER_ID);
    }
    await deleteAccount(server.dependencies, USER_ID);
    expect(await readComparableState()).toEqual(expectedState);
  },
);

test('a deletion that fails after each of its commits completes when repeated', async () => {
  const connectionError = new Error('The connection was lost.');
  let previousState = JSON.stringify(await server.dumpDatabase());

  // Lets the commit through, and then fails the call if the commit changed anything.
  function failAfterChange(target, methodName) {
    const commit = target[methodName];
    jest.spyOn(target, methodName).mockImplementation(async function (...parameters) {
      const result = await commit.apply(this, parameters);
      const state = JSON.stringify(await server.dumpDatabase());
      if (state === previousState) return result;
      previousState = state;
      throw connectionError;
    });
  }
  failAfterChange(server.db, 'runTransaction');
  failAfterChange(WriteBatch.prototype, 'commit');

  let failureCount = 0;
  const attemptDeletion = () =>
    deleteAccount(server.dependencies, USER_ID).then(
      () => true,
      (error) => (error === connectionError ? false : Promise.reject(error)),
    );
  while (!(await attemptDeletion())) failureCount += 1;

  const dump = await server.dumpDatabase();
  const remainingPaths = findMatchingPaths(dump, USER_DATA_PATTERN);
  expect(failureCount).toBeGreaterThan(DELETION_STEPS.length);
  expect(remainingPaths.filter((path) => !path.startsWith('reports/'))).toEqual([
    paths.deletedUser(USER_ID),
  ]);
  expect(findInvariantViolations(dump, server.now)).toEqual([]);
}, 120_000);

test('the user can still sign in until every other step has succeeded', async () => {
  jest.spyOn(server.db, 'recursiveDelete').mockRejectedValue(new Error('Unavailable.'));
  await expect(deleteAccount(server.dependencies, USER_ID)).rejects.toThrow('Unavailable.');
  expect(await server.auth.getUser(USER_ID)).toMatchObject({ uid: USER_ID, disabled: false });
});
