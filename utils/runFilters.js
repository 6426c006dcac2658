import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { startOfDay } from 'date-fns/startOfDay';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { formatPace, overlapsPaceRange } from './pace';

/** `period` is `all`, `today` or `week`. `pace` (seconds) and `distance` (km) are `{ from, to }`. */
export const NO_FILTERS = { period: 'all', pace: null, distance: null };

/** The consecutive ranges that `boundaries` divide `limits` into. */
function createPresets(limits, boundaries) {
  const edges = [limits.min, ...boundaries, limits.max];
  return edges.slice(1).map((to, edgeIndex) => ({ from: edges[edgeIndex], to }));
}

export const RANGE_FILTERS = {
  pace: {
    title: 'Pace',
    unit: '/km',
    limits: LIMITS.paceSec,
    step: 15,
    presets: createPresets(LIMITS.paceSec, [300, 330, 360, 390, 420]),
    formatValue: formatPace,
  },
  distance: {
    title: 'Distance',
    unit: 'km',
    limits: LIMITS.distanceKm,
    step: 1,
    presets: createPresets(LIMITS.distanceKm, [5, 8, 12, 16, 22]),
    formatValue: String,
  },
};

export function formatFilterRange({ limits, unit, formatValue }, { from, to }) {
  if (from === limits.min) return `Up to ${formatValue(to)} ${unit}`;
  if (to === limits.max) return `From ${formatValue(from)} ${unit}`;
  return `${formatValue(from)}–${formatValue(to)} ${unit}`;
}

export const hasActiveFilter = ({ period, pace, distance }) =>
  period !== 'all' || Boolean(pace || distance);

/** The exclusive end of `period` in the phone's zone, in epoch milliseconds; null for `all`. */
export function getPeriodEnd(period, now) {
  if (period === 'all') return null;
  return startOfDay(period === 'today' ? addDays(now, 1) : nextMonday(now)).getTime();
}

export function matchesFilters(run, { period, pace, distance }, now) {
  return (
    run.startsAt < (getPeriodEnd(period, now) ?? Infinity) &&
    (!pace || overlapsPaceRange(run, pace.from, pace.to)) &&
    (!distance || (run.distanceKm >= distance.from && run.distanceKm <= distance.to))
  );
}
