import { randomUUID } from 'node:crypto';

import { paths } from '../../../functions/core/paths.js';
import { runTransaction } from '../../../functions/core/transaction.js';
import { insertRun } from '../../../functions/runs/insertRun.js';
import { buildRunFields } from '../../support/builders.js';
import { setUpTestServer } from '../../support/testServer.js';

const RUN_COUNT = 500;
const MESSAGE_COUNT = 10_000;
const BATCH_SIZE = 500;

const server = setUpTestServer(['anna', 'ben']);

/** Bypasses `createRun`, which has a daily limit. One run in ten is upcoming. */
async function insertRuns(host) {
  await runTransaction(server.dependencies, (transaction) => {
    for (let index = 0; index < RUN_COUNT; index += 1) {
      const localDate = index % 10 === 0 ? '2027-02-02' : '2026-06-02';
      const fields = buildRunFields({ localDate, capacity: null, clubId: null, paceGroups: null });
      insertRun(transaction, { runId: randomUUID(), fields, host });
    }
  });
}

async function insertMessages(conversationId, senderId) {
  for (let offset = 0; offset < MESSAGE_COUNT; offset += BATCH_SIZE) {
    const batch = server.db.batch();
    for (let index = offset; index < offset + BATCH_SIZE; index += 1) {
      const path = paths.message(conversationId, `message${index}`);
      batch.set(server.db.doc(path), { senderId, body: 'Hello' });
    }
    await batch.commit();
  }
}

async function countMatches(collectionId, field, value) {
  const query = server.db.collectionGroup(collectionId).where(field, '==', value);
  return (await query.count().get()).data().count;
}

test(`deletion finishes for ${MESSAGE_COUNT} messages and ${RUN_COUNT} runs`, async () => {
  const sharedRunId = await server.createRun('ben');
  await server.joinRun(sharedRunId, ['anna']);
  await insertRuns({ id: 'anna' });
  await insertMessages(sharedRunId, 'anna');

  await server.call('anna', 'deleteAccount');

  expect({
    messages: await countMatches('messages', 'senderId', 'anna'),
    participations: await countMatches('participations', 'userId', 'anna'),
    erasedRuns: await countMatches('runs', 'hostId', null),
  }).toEqual({ messages: 0, participations: 0, erasedRuns: RUN_COUNT });
}, 300_000);
