import fc from 'fast-check';

import {
  addLocalDays,
  countOccurrences,
  DAY_MS,
  getWeekday,
} from '../../../functions/domain/recurrence.js';
import { resolveLocalStart } from '../../../functions/runs/localTime.js';
import { planOccurrences } from '../../../functions/series/schedule.js';

const PROPERTY_OPTIONS = { seed: 20270201, numRuns: 100 };
const TIMEZONES = ['Europe/Berlin', 'America/New_York', 'Australia/Sydney', 'Asia/Kolkata'];

const scheduleArbitrary = fc
  .record({
    firstDayOffset: fc.integer({ min: 0, max: 730 }),
    lengthInDays: fc.integer({ min: 0, max: 366 }),
    localTime: fc.constantFrom('00:00', '06:15', '19:00', '23:59'),
    timezone: fc.constantFrom(...TIMEZONES),
  })
  .map(({ firstDayOffset, lengthInDays, ...rest }) => ({
    ...rest,
    nextLocalDate: addLocalDays('2027-01-01', firstDayOffset),
    untilDate: addLocalDays('2027-01-01', firstDayOffset + lengthInDays),
    nextOccurrenceIndex: 0,
  }));

/** Runs the job every `intervalDays` until the series ends. Returns the dates that it created. */
function generateAllDates(initialSchedule, intervalDays) {
  const localDates = [];
  let schedule = initialSchedule;
  let now = Date.parse(schedule.nextLocalDate) - 2 * DAY_MS;
  while (schedule.nextStartsAtMs !== null) {
    const { occurrences, ...cursor } = planOccurrences(schedule, now);
    localDates.push(...occurrences.map(({ localDate }) => localDate));
    schedule = { ...schedule, ...cursor };
    now += intervalDays * DAY_MS;
  }
  return localDates;
}

test.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-27', 7, '2027-04-03'],
  ['2027-01-01', -1, '2026-12-31'],
])('addLocalDays(%s, %i) is %s', (localDate, dayCount, expectedDate) => {
  expect(addLocalDays(localDate, dayCount)).toBe(expectedDate);
});

test.each([
  ['2027-02-01', 0],
  ['2027-02-02', 1],
  ['2027-03-08', 5],
  ['2027-03-09', 6],
])('a series from 2 February until %s has %i occurrences', (untilDate, expectedCount) => {
  expect(countOccurrences('2027-02-02', untilDate)).toBe(expectedCount);
});

test('weekdays run from Monday, 1, to Sunday, 7', () => {
  expect(['2027-02-01', '2027-02-07'].map(getWeekday)).toEqual([1, 7]);
});

test('a local time that daylight saving skips moves forward an hour', () => {
  expect(
    resolveLocalStart({ localDate: '2027-03-28', localTime: '02:30' }, 'Europe/Berlin'),
  ).toMatchObject({ localTime: '03:30', startsAtMs: Date.parse('2027-03-28T01:30:00Z') });
});

test('a local time that occurs twice takes the first', () => {
  expect(
    resolveLocalStart({ localDate: '2027-10-31', localTime: '02:30' }, 'Europe/Berlin'),
  ).toMatchObject({ localTime: '02:30', startsAtMs: Date.parse('2027-10-31T00:30:00Z') });
});

test('the job creates every weekly date exactly once, whatever its interval', () => {
  fc.assert(
    fc.property(scheduleArbitrary, fc.integer({ min: 1, max: 50 }), (schedule, intervalDays) => {
      const { nextLocalDate, untilDate } = schedule;
      const expectedDates = Array.from(
        { length: countOccurrences(nextLocalDate, untilDate) },
        (_, index) => addLocalDays(nextLocalDate, index * 7),
      );
      expect(generateAllDates(schedule, intervalDays)).toEqual(expectedDates);
    }),
    PROPERTY_OPTIONS,
  );
});

test("every occurrence starts at the series' local time in its zone", () => {
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      const { localTime, timezone } = schedule;
      // The Swedish locale formats as YYYY-MM-DD HH:mm.
      const formatter = new Intl.DateTimeFormat('sv-SE', {
        timeZone: timezone,
        dateStyle: 'short',
        timeStyle: 'short',
      });
      for (const localDate of generateAllDates(schedule, 50)) {
        const { startsAtMs } = resolveLocalStart({ localDate, localTime }, timezone);
        expect(formatter.format(startsAtMs)).toBe(`${localDate} ${localTime}`);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('planned occurrences start after now and within 8 weeks', () => {
  fc.assert(
    fc.property(scheduleArbitrary, fc.integer({ min: -100, max: 400 }), (schedule, dayOffset) => {
      const now = Date.parse(schedule.nextLocalDate) + dayOffset * DAY_MS;
      return planOccurrences(schedule, now).occurrences.every(({ localDate }) => {
        const { startsAtMs } = resolveLocalStart({ ...schedule, localDate }, schedule.timezone);
        return startsAtMs > now && startsAtMs <= now + 56 * DAY_MS;
      });
    }),
    PROPERTY_OPTIONS,
  );
});
