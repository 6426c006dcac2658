import { LIMITS } from '../domain/limits.js';
import { addLocalDays, DAY_MS, DAYS_PER_WEEK } from '../domain/recurrence.js';
import { resolveLocalStart } from '../runs/localTime.js';

export function getOccurrenceHorizon(now) {
  return now + LIMITS.occurrenceDaysAhead.max * DAY_MS;
}

/**
 * Advances a series' cursor to the horizon. Returns the occurrences to create, without those whose
 * start has passed, and the new cursor. `nextStartsAtMs` is null once the cursor passes `untilDate`.
 * The cursor only moves forward, so a moved or cancelled occurrence is never created again.
 */
export function planOccurrences(schedule, now) {
  const { localTime, timezone, untilDate } = schedule;
  let { nextLocalDate, nextOccurrenceIndex } = schedule;
  const occurrences = [];

  while (nextLocalDate <= untilDate) {
    const { startsAtMs } = resolveLocalStart({ localDate: nextLocalDate, localTime }, timezone);
    if (startsAtMs > getOccurrenceHorizon(now)) {
      return { occurrences, nextLocalDate, nextOccurrenceIndex, nextStartsAtMs: startsAtMs };
    }
    if (startsAtMs > now) {
      occurrences.push({ localDate: nextLocalDate, occurrenceIndex: nextOccurrenceIndex });
    }
    nextLocalDate = addLocalDays(nextLocalDate, DAYS_PER_WEEK);
    nextOccurrenceIndex += 1;
  }
  return { occurrences, nextLocalDate, nextOccurrenceIndex, nextStartsAtMs: null };
}
