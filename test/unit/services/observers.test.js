import fc from 'fast-check';

import { createQuerySource } from '../../../services/sources';
import { flushResponses, openTestSession, subscribeToSource } from './testSession';

jest.mock('firebase/firestore', () => require('../../fakes/firebase/firestore'));

const SOURCE = createQuerySource({
  path: 'rows',
  filters: [],
  orderBy: [['rank', 'asc']],
  limit: 2,
});

/** Subscribes to rows with `ranks`, in pages of 2, 4, 8 and so on, and loads `pageCount` of them. */
async function subscribeToRows(ranks, pageCount = 1) {
  const session = await openTestSession();
  ranks.forEach((rank, index) => session.db.set(`rows/${index}`, { rank }));
  const rows = await subscribeToSource(session, SOURCE);
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex += 1) {
    rows.loadMore();
    await flushResponses();
  }
  return { ...rows, db: session.db };
}

test('loads one page at first', async () => {
  const rows = await subscribeToRows([10, 20, 30]);
  expect(rows.getState()).toMatchObject({ data: [{ rank: 10 }, { rank: 20 }], hasMore: true });
});

test('a short page ends the list', async () => {
  const rows = await subscribeToRows([10, 20, 30], 3);
  expect(rows.getState()).toMatchObject({ data: { length: 3 }, hasMore: false });
  expect(rows.db.listeners.size).toBe(2);
});

test('a second loadMore while a page is loading opens no further page', async () => {
  const rows = await subscribeToRows([1, 2, 3, 4, 5, 6, 7, 8]);
  rows.loadMore();
  rows.loadMore();
  await flushResponses();
  expect(rows.getValues('rank')).toEqual([1, 2, 3, 4, 5, 6]);
});

test('a row that an insertion pushes out of its page moves to the next one', async () => {
  const rows = await subscribeToRows([10, 20, 30], 2);
  rows.db.set('rows/new', { rank: 5 });
  await flushResponses();
  expect(rows.getValues('rank')).toEqual([5, 10, 20, 30]);
});

test('unsubscribing releases the listener of every page', async () => {
  const rows = await subscribeToRows([1, 2, 3, 4, 5, 6, 7], 3);
  rows.unsubscribe();
  await flushResponses();
  expect(rows.db.listeners.size).toBe(0);
});

test('after any inserts, moves, deletes and paging, the rows are a prefix of the query', () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom('set', 'set', 'delete', 'loadMore'),
    index: fc.nat(14),
    rank: fc.nat(9),
  });

  async function checkSteps(steps) {
    const rows = await subscribeToRows([0, 1, 2, 3, 4, 5, 6, 7]);
    for (const { type, index, rank } of steps) {
      if (type === 'set') rows.db.set(`rows/${index}`, { rank });
      else if (type === 'delete') rows.db.delete(`rows/${index}`);
      else rows.loadMore();
      await flushResponses();

      const storedRanks = rows.db.list('rows').map((row) => row.rank);
      const { data, hasMore } = rows.getState();
      const expectedRanks = storedRanks.sort().slice(0, hasMore ? data.length : Infinity);
      expect(rows.getValues('rank')).toEqual(expectedRanks);
    }
  }

  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' });
  return fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { seed: 1, numRuns: 60 });
});
