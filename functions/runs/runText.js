import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Run details in the user's words, for system messages and notifications.

export function formatRunDate({ localDate }) {
  return format(parseISO(localDate), 'EEE d MMM');
}

export function formatRunStart(run) {
  return `${formatRunDate(run)}, ${run.localTime}`;
}

function formatPace(paceSec) {
  return `${Math.floor(paceSec / 60)}:${String(paceSec % 60).padStart(2, '0')}`;
}

function formatPaceRange({ paceFromSec, paceToSec }) {
  if (paceFromSec === paceToSec) return formatPace(paceFromSec);
  return `${formatPace(paceFromSec)}–${formatPace(paceToSec)}`;
}

/**
 * Summarizes the changes that attendees must hear of, or returns '' if there are none. The summary
 * never names the meeting point.
 */
export function describeRunChanges(previousFields, fields, changedFieldNames) {
  const hasChanged = (...names) => names.some((name) => changedFieldNames.includes(name));
  const describeChange = (formatValue) =>
    `from ${formatValue(previousFields)} to ${formatValue(fields)}`;
  const sentences = [];

  if (hasChanged('localDate')) {
    sentences.push(`Start moved ${describeChange(formatRunStart)}`);
  } else if (hasChanged('localTime')) {
    sentences.push(`Start moved ${describeChange(({ localTime }) => localTime)}`);
  }
  if (hasChanged('meetLat', 'meetLng', 'meetAddress')) {
    sentences.push('The meeting point changed');
  }
  if (hasChanged('distanceKm')) {
    sentences.push(`Distance changed ${describeChange(({ distanceKm }) => `${distanceKm} km`)}`);
  }
  if (hasChanged('paceFromSec', 'paceToSec')) {
    sentences.push(`Pace changed ${describeChange(formatPaceRange)} /km`);
  } else if (hasChanged('paceGroups')) {
    sentences.push('The pace groups changed');
  }
  return sentences.join('. ');
}
