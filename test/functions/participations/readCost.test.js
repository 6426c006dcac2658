import { Transaction } from 'firebase-admin/firestore';

import { setUpTestServer } from '../../support/testServer.js';

const attendeeIds = Array.from({ length: 20 }, (_, index) => `attendee${index}`);
const server = setUpTestServer(['host', 'ben', ...attendeeIds]);

/** Returns the number of documents that the transactions of one call read. */
async function countReads(name, runId) {
  const spies = ['get', 'getAll'].map((method) => jest.spyOn(Transaction.prototype, method));
  await server.call('ben', name, { runId });
  const results = await Promise.all(spies.flatMap((spy) => spy.mock.results.map((r) => r.value)));
  jest.restoreAllMocks();
  return results.flatMap((result) => result.docs ?? result).length;
}

test('a join reads 6 documents and a leave 2, however many are going', async () => {
  const runId = await server.createRun('host');
  await server.joinRun(runId, attendeeIds);

  expect(await countReads('joinRun', runId)).toBe(6);
  expect(await countReads('leaveRun', runId)).toBe(2);
});
