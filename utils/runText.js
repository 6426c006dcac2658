import { RUN_FINISH_DELAY_MS } from 'kiezrun-functions/domain/limits';
import { getMidpointPace } from 'kiezrun-functions/domain/paceGroups';
import { countFreeSpots, isRunFull } from 'kiezrun-functions/domain/participation';
import { countDaysBetween } from 'kiezrun-functions/domain/recurrence';

import { formatDay, formatLocalDate, getLocalDateTime, getTimezoneLabel } from './dates';
import { formatPaceRange, overlapsPaceRange } from './pace';
import { formatCount, joinDetails } from './text';

const LOW_SPOT_COUNT = 3;

export const VISIBILITY_LABELS = {
  open: 'Open',
  request: 'Request',
  friends: 'Friends',
  private: 'Private',
};

export const SERIES_SCOPE_LABELS = { single: 'This run', following: 'This and following' };

export const UNAVAILABLE_RUN = {
  title: 'This run isn’t available',
  message: 'It may be for friends or invited runners only, or it was removed.',
};

const STATE_BADGES = {
  going: { text: 'Going', color: 'accentText', icon: 'checkmark-circle' },
  requested: { text: 'Pending', color: 'warning', icon: 'time-outline' },
  invited: { text: 'Invited', color: 'warning', icon: 'mail-outline' },
  waitlisted: { text: 'Waitlist', color: 'warning', icon: 'time-outline' },
};

/** Applies the finish cut-off without waiting for the server's job. */
export function hasRunEnded(run, now) {
  return run.status === 'finished' || now >= run.startsAt + RUN_FINISH_DELAY_MS;
}

export const isRunUpcoming = (run, now) => run.status === 'scheduled' && !hasRunEnded(run, now);

/** Whether joining, approving and editing are still possible. */
export const isRunEditable = (run, now) => run.status === 'scheduled' && now < run.startsAt;

const getRunToday = (run, now) => getLocalDateTime(now, run.timezone).localDate;

export function formatRunDay(run, now, pattern) {
  return formatDay(run.localDate, getRunToday(run, now), pattern);
}

/** "18:30", or "18:30 Berlin time" on a phone in another zone. */
export function formatRunTime(run) {
  return [run.localTime, getTimezoneLabel(run.startsAt, run.timezone)].filter(Boolean).join(' ');
}

export const formatRunStart = (run, now, separator = ', ') =>
  formatRunDay(run, now) + separator + formatRunTime(run);

/** The short form for a map pin: "Today 18:30", "Sat 09:00" or "23 Jan 09:00". */
export function formatPinTime(run, now) {
  const isThisWeek = countDaysBetween(getRunToday(run, now), run.localDate) < 7;
  return `${formatRunDay(run, now, isThisWeek ? 'EEE' : 'd MMM')} ${run.localTime}`;
}

export const formatDistance = (distanceKm) => `${distanceKm} km`;

export const formatGoingCount = ({ goingCount, capacity }) =>
  capacity ? `${goingCount}/${capacity}` : String(goingCount);

export const formatArea = (run) =>
  run.publicMeetingPoint ? run.areaName : `Around ${run.areaName}`;

export const formatAddress = (run, meetingPoint) =>
  meetingPoint.meetAddress || `Pin in ${run.areaName}`;

export const getDurationMs = (run) => run.distanceKm * getMidpointPace(run) * 1000;

export function formatDuration(run) {
  const minuteCount = Math.max(5, Math.round(getDurationMs(run) / 300_000) * 5);
  const hours = minuteCount >= 60 && `${Math.floor(minuteCount / 60)} h`;
  const minutes = minuteCount % 60 > 0 && `${minuteCount % 60} min`;
  return ['about', hours, minutes].filter(Boolean).join(' ');
}

export function getSkyName(localTime) {
  if (localTime < '05:00' || localTime >= '20:00') return 'night';
  if (localTime < '09:00') return 'dawn';
  return localTime < '17:00' ? 'day' : 'dusk';
}

/** The most relevant fact about a run for this viewer, as `{ text, color, icon }`, or null. */
export function getRunBadge({ run, participation, typicalPaceSec, now }) {
  if (run.status === 'cancelled') return { text: 'Cancelled', color: 'error' };
  if (hasRunEnded(run, now)) return { text: 'Finished', color: 'textMuted' };
  if (now >= run.startsAt) return { text: 'Started', color: 'warning' };
  if (participation?.requestCount > 0) {
    return { text: formatCount(participation.requestCount, 'request'), color: 'warning' };
  }
  if (participation?.role === 'host') return { text: 'Hosting', color: 'accentText', icon: 'star' };
  if (participation) return STATE_BADGES[participation.state];
  if (isRunFull(run)) return { text: 'Full', color: 'textMuted' };
  if (countFreeSpots(run) <= LOW_SPOT_COUNT) {
    return { text: `${formatCount(countFreeSpots(run), 'spot')} left`, color: 'warning' };
  }
  if (typicalPaceSec && overlapsPaceRange(run, typicalPaceSec, typicalPaceSec)) {
    return { text: 'Your pace', color: 'accentText' };
  }
  return null;
}

export const formatRunStats = (run) =>
  joinDetails(formatDistance(run.distanceKm), `${formatPaceRange(run)} /km`);

/** Names the area only, because the message may reach people who must not see the address. */
export function formatShareText(run, url) {
  const start = `${formatLocalDate(run.localDate)}, ${formatRunTime(run)}`;
  return [run.title, joinDetails(start, run.areaName), formatRunStats(run), url].join('\n');
}
