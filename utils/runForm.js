import isEqual from 'react-fast-compare';

import { LIMITS } from 'kiezrun-functions/domain/limits';
import { addLocalDays, countOccurrences, DAYS_PER_WEEK } from 'kiezrun-functions/domain/recurrence';
import { runFieldsSchema } from 'kiezrun-functions/domain/schemas';

import { formatPace } from './pace';
import { parseCapacity, parseDistance, parseOptional, parsePace } from './parseInput';
import { validateFields } from './validateFields';

// The form's values have the names of `createRun`'s input, but hold numbers as the typed text.

const TYPICAL_PACE_MARGIN_SEC = 15;
const DEFAULT_PACE_RANGE = { paceFromSec: 330, paceToSec: 360 };
const DEFAULT_OCCURRENCE_COUNT = 6;
const PACE_GROUP_WIDTH_SEC = 30;

const clampPace = (paceSec) => Math.min(Math.max(paceSec, LIMITS.paceSec.min), LIMITS.paceSec.max);

function getPaceValues({ paceFromSec, paceToSec }) {
  return {
    paceFromSec: formatPace(clampPace(paceFromSec)),
    paceToSec: formatPace(clampPace(paceToSec)),
  };
}

export function getDefaultRunValues({ typicalPaceSec, todayDate, clubId = null }) {
  const paceRange = typicalPaceSec
    ? {
        paceFromSec: typicalPaceSec - TYPICAL_PACE_MARGIN_SEC,
        paceToSec: typicalPaceSec + TYPICAL_PACE_MARGIN_SEC,
      }
    : DEFAULT_PACE_RANGE;
  return {
    title: '',
    localDate: addLocalDays(todayDate, 1),
    localTime: '18:30',
    meetLat: null,
    meetLng: null,
    meetAddress: '',
    distanceKm: '10',
    ...getPaceValues(paceRange),
    paceGroups: [],
    visibility: 'open',
    repeatUntilDate: null,
    vibe: '',
    capacity: '',
    clubId,
  };
}

export function getRunValues({ run, meetingPoint, repeatUntilDate = null }) {
  return {
    title: run.title,
    localDate: run.localDate,
    localTime: run.localTime,
    meetLat: meetingPoint.meetLat,
    meetLng: meetingPoint.meetLng,
    meetAddress: meetingPoint.meetAddress,
    distanceKm: String(run.distanceKm),
    ...getPaceValues(run),
    paceGroups: run.paceGroups?.map(getPaceValues) ?? [],
    visibility: run.visibility,
    repeatUntilDate,
    vibe: run.vibe,
    capacity: String(run.capacity ?? ''),
    clubId: run.clubId,
  };
}

/** The first date with the weekday of `localDate` that is after both it and `todayDate`. */
export function getNextWeekdayDate(localDate, todayDate) {
  const weekCount = Math.max(countOccurrences(localDate, todayDate), 1);
  return addLocalDays(localDate, weekCount * DAYS_PER_WEEK);
}

export const getDefaultUntilDate = (localDate) =>
  addLocalDays(localDate, (DEFAULT_OCCURRENCE_COUNT - 1) * DAYS_PER_WEEK);

/** The end date that keeps the number of runs when the first one moves to `nextLocalDate`. */
export function shiftUntilDate({ localDate, repeatUntilDate }, nextLocalDate) {
  const weekCount = Math.max(countOccurrences(localDate, repeatUntilDate) - 1, 0);
  return addLocalDays(nextLocalDate, weekCount * DAYS_PER_WEEK);
}

/** A group that starts where `paceRangeValues` ends. */
export function getNextPaceGroup(paceRangeValues) {
  const paceFromSec = parsePace(paceRangeValues.paceToSec).value ?? DEFAULT_PACE_RANGE.paceToSec;
  return getPaceValues({ paceFromSec, paceToSec: paceFromSec + PACE_GROUP_WIDTH_SEC });
}

export function validateRunValues(values) {
  return validateFields(runFieldsSchema, (read) => {
    const readPaceRange = (range, pathPrefix) => ({
      paceFromSec: read(`${pathPrefix}paceFromSec`, parsePace(range.paceFromSec)),
      paceToSec: read(`${pathPrefix}paceToSec`, parsePace(range.paceToSec)),
    });
    const paceGroups = values.paceGroups.map((group, groupIndex) =>
      readPaceRange(group, `paceGroups.${groupIndex}.`),
    );
    const hasPaceGroups = paceGroups.length > 0;

    return {
      ...values,
      distanceKm: read('distanceKm', parseDistance(values.distanceKm)),
      capacity: read('capacity', parseOptional(parseCapacity, values.capacity)),
      // With groups, the run's own range is hidden, and the schema replaces it with their span.
      ...(hasPaceGroups ? DEFAULT_PACE_RANGE : readPaceRange(values, '')),
      paceGroups: hasPaceGroups ? paceGroups : null,
    };
  });
}

export function getChangedFields(previousFields, nextFields) {
  return Object.fromEntries(
    Object.entries(nextFields).filter(([name, value]) => !isEqual(value, previousFields[name])),
  );
}
