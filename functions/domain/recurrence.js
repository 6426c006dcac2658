// Calendar arithmetic on `YYYY-MM-DD` strings. It runs in UTC, where every day has 24 hours, so
// the results are independent of the machine's time zone.

export const DAY_MS = 24 * 60 * 60 * 1000;
export const DAYS_PER_WEEK = 7;

function parseLocalDate(localDate) {
  return Date.parse(`${localDate}T00:00:00Z`);
}

/** The UTC date of `epochMs`. */
export function formatLocalDate(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** False for a malformed string and for a date that does not exist, such as 2027-02-30. */
export function isValidLocalDate(localDate) {
  const epochMs = parseLocalDate(localDate);
  return !Number.isNaN(epochMs) && formatLocalDate(epochMs) === localDate;
}

export function addLocalDays(localDate, dayCount) {
  return formatLocalDate(parseLocalDate(localDate) + dayCount * DAY_MS);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (parseLocalDate(endDate) - parseLocalDate(startDate)) / DAY_MS;
}

/** The ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(localDate) {
  return new Date(parseLocalDate(localDate)).getUTCDay() || DAYS_PER_WEEK;
}

/** Counts the weekly dates from `firstLocalDate` through `untilDate`, both inclusive. */
export function countOccurrences(firstLocalDate, untilDate) {
  const weekCount = Math.floor(countDaysBetween(firstLocalDate, untilDate) / DAYS_PER_WEEK);
  return Math.max(0, weekCount + 1);
}
