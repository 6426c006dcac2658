import fc from 'fast-check';

import { OUTBOX_RETRY_DELAY_MS } from '../../../services/outbox';
import { flushResponses, openTestSession } from './testSession';

const MESSAGES_PATH = 'conversations/run-1/messages';

let session;
let db;

async function startSession(previousSession) {
  previousSession?.outbox.stop();
  session = await openTestSession(previousSession);
  db = session.db;
  session.outbox.start();
}

async function restartSession() {
  await startSession(session);
  await flushResponses();
}

async function enqueueMessage(body, conversationId = 'run-1') {
  await session.outbox.enqueue({ clientId: `id-${body}`, conversationId, body });
  await flushResponses();
}

async function setReachable(isReachable) {
  db.setReachable(isReachable);
  await flushResponses();
}

const getDeliveredBodies = () => db.list(MESSAGES_PATH).map(({ body }) => body);
const getQueuedBodies = () => session.outbox.getMessages().map(({ body }) => body);

beforeEach(() => startSession());

test('a message is listed at once, and removed on its acknowledgement', async () => {
  const enqueueing = enqueueMessage('1');
  expect(getQueuedBodies()).toEqual(['1']);
  await enqueueing;
  expect(getQueuedBodies()).toEqual([]);
  expect(db.get(`${MESSAGES_PATH}/id-1`)).toMatchObject({ senderId: 'lena', clientId: 'id-1' });
});

describe('while the write to the storage is pending', () => {
  let completeWrite;

  beforeEach(async () => {
    session.storage.setItem.mockReturnValueOnce(
      new Promise((resolve) => (completeWrite = resolve)),
    );
    enqueueMessage('1');
    await flushResponses();
  });

  test('the message is not sent', async () => {
    expect(getDeliveredBodies()).toEqual([]);
    completeWrite();
    await flushResponses();
    expect(getDeliveredBodies()).toEqual(['1']);
  });

  test('stopping the outbox keeps the message from being sent', async () => {
    session.outbox.stop();
    completeWrite();
    await flushResponses();
    expect(getDeliveredBodies()).toEqual([]);
  });
});

test('a message is sent although the disk is full', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  session.storage.setItem.mockRejectedValue(new Error('database or disk is full'));
  await enqueueMessage('1');
  warnSpy.mockRestore();
  expect(getDeliveredBodies()).toEqual(['1']);
});

test('offline messages arrive once and in order after a restart and a lost acknowledgement', async () => {
  await setReachable(false);
  for (const body of ['1', '2', '3']) await enqueueMessage(body);
  await restartSession();
  db.unacknowledgedIds.add('id-2');
  await setReachable(true);
  expect(getQueuedBodies()).toEqual(['2', '3']);

  await restartSession();
  expect(getDeliveredBodies()).toEqual(['1', '2', '3']);
  expect(getQueuedBodies()).toEqual([]);
});

test('a message stays pending while its delivery cannot be checked, and is retried', async () => {
  db.unacknowledgedIds.add('id-1');
  await enqueueMessage('1');
  db.readErrorCodes.set(`${MESSAGES_PATH}/id-1`, 'unavailable');
  await restartSession();
  expect(session.outbox.getMessages()).toMatchObject([{ isFailed: false }]);

  db.readErrorCodes.clear();
  await jest.advanceTimersByTimeAsync(OUTBOX_RETRY_DELAY_MS);
  await flushResponses();
  expect(getQueuedBodies()).toEqual([]);
});

describe.each(['permission-denied', 'invalid-argument'])('a message refused with %s', (code) => {
  beforeEach(async () => {
    db.writeErrorCodes.set(MESSAGES_PATH, code);
    await enqueueMessage('1');
  });

  test('keeps its text across a restart, and is not sent again by itself', async () => {
    db.writeErrorCodes.clear();
    await restartSession();
    expect(session.outbox.getMessages()).toMatchObject([{ body: '1', isFailed: true }]);
  });

  test('does not hold up another conversation', async () => {
    await enqueueMessage('2', 'run-2');
    expect(db.list('conversations/run-2/messages')).toHaveLength(1);
  });

  test('is delivered by a retry', async () => {
    db.writeErrorCodes.clear();
    await enqueueMessage('1');
    expect(getDeliveredBodies()).toEqual(['1']);
    expect(getQueuedBodies()).toEqual([]);
  });
});

test('random disconnects, restarts and lost acknowledgements lose, double and reorder nothing', () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom('send', 'send', 'sendUnacknowledged', 'disconnect', 'connect', 'restart'),
    // Few timers leave a delivery half done when the next step happens.
    timerCount: fc.nat(4),
  });

  async function checkSteps(steps) {
    await startSession();
    const sentBodies = [];
    for (const { type, timerCount } of steps) {
      if (type.startsWith('send')) {
        const body = String(sentBodies.length);
        if (type === 'sendUnacknowledged') db.unacknowledgedIds.add(`id-${body}`);
        sentBodies.push(body);
        await session.outbox.enqueue({ clientId: `id-${body}`, conversationId: 'run-1', body });
      } else if (type === 'restart') {
        await startSession(session);
      } else {
        db.setReachable(type === 'connect');
      }
      await jest.advanceTimersToNextTimerAsync(timerCount);
      expect([...new Set([...getDeliveredBodies(), ...getQueuedBodies()])]).toEqual(sentBodies);
    }

    db.unacknowledgedIds.clear();
    db.setReachable(true);
    await startSession(session);
    await jest.runAllTimersAsync();
    expect(getDeliveredBodies()).toEqual(sentBodies);
    expect(getQueuedBodies()).toEqual([]);
  }

  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
  return fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { seed: 1, numRuns: 150 });
});
