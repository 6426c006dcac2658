import { LIMITS } from './limits.js';

// A pace group is `{ paceFromSec, paceToSec }`. Runs store their groups sorted, fastest first.

export function getMidpointPace({ paceFromSec, paceToSec }) {
  return Math.ceil((paceFromSec + paceToSec) / 2);
}

export function sortPaceGroups(paceGroups) {
  return [...paceGroups].sort((a, b) => a.paceFromSec - b.paceFromSec || a.paceToSec - b.paceToSec);
}

/** Groups may share a boundary, which belongs to the faster one, so the slower must extend past it. */
export function hasPaceGroupOverlap(paceGroups) {
  return paceGroups.slice(1).some((group, index) => {
    const { paceToSec: previousPaceToSec } = paceGroups[index];
    return group.paceFromSec < previousPaceToSec || group.paceToSec <= previousPaceToSec;
  });
}

export function getPaceGroupSpan(paceGroups) {
  return {
    paceFromSec: paceGroups[0].paceFromSec,
    paceToSec: paceGroups[paceGroups.length - 1].paceToSec,
  };
}

/** Partitions LIMITS.paceSec into one inclusive range per group: the paces closest to it. */
export function getPaceGroupBounds(paceGroups) {
  const maxPaces = paceGroups.map((group, index) => {
    const nextGroup = paceGroups[index + 1];
    if (!nextGroup) return LIMITS.paceSec.max;
    return Math.floor((group.paceToSec + nextGroup.paceFromSec) / 2);
  });
  return maxPaces.map((maxPaceSec, index) => ({
    minPaceSec: index === 0 ? LIMITS.paceSec.min : maxPaces[index - 1] + 1,
    maxPaceSec,
  }));
}

/** The index of the group closest to `paceSec`. A tie goes to the faster group. */
export function getPaceGroupIndex(paceGroups, paceSec) {
  const index = getPaceGroupBounds(paceGroups).findIndex(({ maxPaceSec }) => paceSec <= maxPaceSec);
  return index === -1 ? paceGroups.length - 1 : index;
}
