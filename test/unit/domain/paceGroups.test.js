import fc from 'fast-check';

import { LIMITS } from '../../../functions/domain/limits.js';
import {
  getMidpointPace,
  getPaceGroupBounds,
  getPaceGroupIndex,
  hasPaceGroupOverlap,
} from '../../../functions/domain/paceGroups.js';

const PROPERTY_OPTIONS = { seed: 20270201, numRuns: 500 };

function buildGroups(ranges) {
  return ranges.map(([paceFromSec, paceToSec]) => ({ paceFromSec, paceToSec }));
}

// A narrow range makes touching and single-pace groups common.
const paceGroupsArbitrary = fc
  .array(fc.integer({ min: 300, max: 330 }), { minLength: 6, maxLength: 6 })
  .map((paces) => paces.sort((a, b) => a - b))
  .map((paces) => buildGroups([paces.slice(0, 2), paces.slice(2, 4), paces.slice(4)]))
  .filter((paceGroups) => !hasPaceGroupOverlap(paceGroups));

test.each([
  [180, 0],
  [315, 0],
  [316, 1],
  [360, 1],
  [361, 2],
  [720, 2],
])('pace %i belongs to the closest group, index %i', (paceSec, expectedIndex) => {
  const paceGroups = buildGroups([
    [270, 300],
    [330, 360],
    [360, 390],
  ]);

  expect(getPaceGroupIndex(paceGroups, paceSec)).toBe(expectedIndex);
});

test("a group's midpoint belongs to that group", () => {
  fc.assert(
    fc.property(paceGroupsArbitrary, (paceGroups) =>
      paceGroups.every(
        (group, index) => getPaceGroupIndex(paceGroups, getMidpointPace(group)) === index,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('every pace is within the bounds of its own group and of no other', () => {
  const paceArbitrary = fc.oneof(fc.integer(LIMITS.paceSec), fc.integer({ min: 300, max: 330 }));
  fc.assert(
    fc.property(paceGroupsArbitrary, paceArbitrary, (paceGroups, paceSec) => {
      const matchingIndexes = getPaceGroupBounds(paceGroups).flatMap((bounds, index) =>
        paceSec >= bounds.minPaceSec && paceSec <= bounds.maxPaceSec ? [index] : [],
      );
      expect(matchingIndexes).toEqual([getPaceGroupIndex(paceGroups, paceSec)]);
    }),
    PROPERTY_OPTIONS,
  );
});
