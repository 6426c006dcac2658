import fc from 'fast-check';

import { compareRuns, mergeRuns } from '../../../utils/mergeRuns';

const SOURCE_COUNT = 3;

const buildRun = (id, startsAt) => ({ id, startsAt });
const getIds = (runs) => runs.map(({ id }) => id);

test('ends at the incomplete source that ends first, and names it', () => {
  const results = [
    { data: [buildRun('a', 1), buildRun('e', 5)], hasMore: true },
    { data: [buildRun('c', 3)], hasMore: true },
  ];
  const { runs, nextSourceIndex } = mergeRuns(results, [buildRun('b', 2), buildRun('d', 4)]);
  expect(getIds(runs)).toEqual(['a', 'b', 'c']);
  expect(nextSourceIndex).toBe(1);
});

test('skips a source that has no data yet', () => {
  expect(mergeRuns([{ data: undefined, hasMore: false }], [buildRun('a', 1)])).toEqual({
    runs: [buildRun('a', 1)],
    nextSourceIndex: -1,
  });
});

test('paging only appends, and ends with every run once, in order', () => {
  const runArbitrary = fc.record({
    startsAt: fc.nat(8),
    // SOURCE_COUNT stands for a private run, which no query returns.
    sourceIndex: fc.nat(SOURCE_COUNT),
    isOwn: fc.boolean(),
  });

  function checkPaging(generatedRuns, pageSize) {
    const allRuns = generatedRuns.map((run, index) => ({ ...run, id: `${index}` }));
    allRuns.sort(compareRuns);
    const ownRuns = allRuns.filter((run) => run.isOwn || run.sourceIndex === SOURCE_COUNT);
    const limits = Array(SOURCE_COUNT).fill(pageSize);
    const getResult = (limit, sourceIndex) => {
      const data = allRuns.filter((run) => run.sourceIndex === sourceIndex).slice(0, limit);
      return { data, hasMore: data.length === limit };
    };

    let merged = mergeRuns(limits.map(getResult), ownRuns);
    while (merged.nextSourceIndex >= 0) {
      expect(merged.runs).toEqual(allRuns.slice(0, merged.runs.length));
      limits[merged.nextSourceIndex] += pageSize;
      merged = mergeRuns(limits.map(getResult), ownRuns);
    }
    expect(merged.runs).toEqual(allRuns);
  }

  const runsArbitrary = fc.array(runArbitrary, { maxLength: 40, size: 'max' });
  fc.assert(fc.property(runsArbitrary, fc.integer({ min: 1, max: 5 }), checkPaging), { seed: 1 });
});
