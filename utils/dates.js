import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween } from 'kiezrun-functions/domain/recurrence';

// `now` and other instants are epoch milliseconds. A `localDate` is `YYYY-MM-DD`.

const MINUTE_MS = 60 * 1000;
const formattersByTimezone = new Map();

// On iOS, Hermes formats only numeric en-US parts reliably.
const FORMAT_OPTIONS = {
  hourCycle: 'h23',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
};

/** Falls back to the phone's zone when an old system lacks `timezone`, such as Europe/Kyiv. */
function createFormatter(timezone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone: timezone });
  } catch {
    return new Intl.DateTimeFormat('en-US', FORMAT_OPTIONS);
  }
}

function getFormatter(timezone) {
  if (!formattersByTimezone.has(timezone)) {
    formattersByTimezone.set(timezone, createFormatter(timezone));
  }
  return formattersByTimezone.get(timezone);
}

/** Returns the `{ localDate, localTime }` of `instant` in `timezone`. */
export function getLocalDateTime(instant, timezone) {
  const [month, day, year, hour, minute] = getFormatter(timezone).format(instant).match(/\d+/g);
  return { localDate: `${year}-${month}-${day}`, localTime: `${hour}:${minute}` };
}

export const getPhoneDate = (instant) => format(instant, 'yyyy-MM-dd');

export const formatClockTime = (instant) => format(instant, 'HH:mm');

export const formatLocalDate = (localDate, pattern = 'EEE d MMM') =>
  format(parseISO(localDate), pattern);

/** "Today", "Tomorrow" or "Yesterday", else `localDate` in `pattern`. */
export function formatDay(localDate, todayDate, pattern) {
  const dayCount = countDaysBetween(todayDate, localDate);
  const relativeName = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[dayCount];
  return relativeName ?? formatLocalDate(localDate, pattern);
}

/** "Berlin time" if the phone's clock differs from that of `timezone` at `instant`, else null. */
export function getTimezoneLabel(instant, timezone) {
  const { localDate, localTime } = getLocalDateTime(instant, timezone);
  if (localDate === getPhoneDate(instant) && localTime === formatClockTime(instant)) return null;
  return `${timezone.split('/').at(-1).replaceAll('_', ' ')} time`;
}

export function formatCountdown(instant, now) {
  const minuteCount = Math.ceil((instant - now) / MINUTE_MS);
  if (minuteCount <= 0) return 'Now';
  if (minuteCount < 60) return `in ${minuteCount} min`;
  if (minuteCount < 24 * 60) return `in ${Math.round(minuteCount / 60)} h`;
  return `in ${differenceInCalendarDays(instant, now)} d`;
}

/** The time for today, the weekday within a week, else the date. */
export function formatActivityTime(instant, now) {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount <= 0) return formatClockTime(instant);
  return format(instant, dayCount < 7 ? 'EEE' : 'd MMM');
}

export const formatMemberSince = (instant) => `On Kiezrun since ${format(instant, 'MMMM yyyy')}`;
