import { Temporal } from 'temporal-polyfill';

/**
 * Converts a local start to epoch milliseconds. A time that daylight saving skips moves forward,
 * and one that occurs twice takes the first, so the returned local date and time can differ.
 */
export function resolveLocalStart({ localDate, localTime }, timezone) {
  const start = Temporal.PlainDateTime.from(`${localDate}T${localTime}`).toZonedDateTime(timezone, {
    disambiguation: 'compatible',
  });
  return {
    startsAtMs: start.epochMilliseconds,
    localDate: start.toPlainDate().toString(),
    localTime: start.toPlainTime().toString({ smallestUnit: 'minute' }),
  };
}

export function getLocalDate(epochMs, timezone) {
  return Temporal.Instant.fromEpochMilliseconds(epochMs)
    .toZonedDateTimeISO(timezone)
    .toPlainDate()
    .toString();
}
