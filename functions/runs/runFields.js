import { isDeepStrictEqual } from 'node:util';

import { Timestamp } from 'firebase-admin/firestore';

import { getRegionInfo } from '../domain/areas.js';
import { getTimezone, roundCoordinate } from '../domain/coordinates.js';
import { getPaceGroupSpan } from '../domain/paceGroups.js';
import { isMeetingPointHidden } from '../domain/participation.js';
import { resolveLocalStart } from './localTime.js';

// "Fields" are what the host enters in the form. This module alone maps them to the public run
// document and the private meeting document.

export const MEETING_FIELD_NAMES = ['meetLat', 'meetLng', 'meetAddress'];
export const PACE_FIELD_NAMES = ['paceFromSec', 'paceToSec', 'paceGroups'];

const PUBLIC_FIELD_NAMES = [
  'title',
  'localDate',
  'localTime',
  'distanceKm',
  'vibe',
  'visibility',
  'capacity',
  'clubId',
  ...PACE_FIELD_NAMES,
];

export const RUN_FIELD_NAMES = [...PUBLIC_FIELD_NAMES, ...MEETING_FIELD_NAMES];

export function pickFields(fields, names) {
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

export function getRunFields(run, meeting) {
  return { ...pickFields(run, PUBLIC_FIELD_NAMES), ...pickFields(meeting, MEETING_FIELD_NAMES) };
}

export function getChangedFieldNames(previousFields, fields) {
  return RUN_FIELD_NAMES.filter((name) => !isDeepStrictEqual(previousFields[name], fields[name]));
}

export function mergeRunFields(fields, changedFields) {
  const mergedFields = { ...fields, ...changedFields };
  if (!mergedFields.paceGroups) return mergedFields;
  return { ...mergedFields, ...getPaceGroupSpan(mergedFields.paceGroups) };
}

export function getMeetingTimezone({ meetLat, meetLng }) {
  return getTimezone({ lat: meetLat, lng: meetLng });
}

/** Returns `runData`, the part of the run document that derives from `fields`, and `meeting`. */
export function deriveRunData(fields) {
  const meeting = pickFields(fields, MEETING_FIELD_NAMES);
  const roundedPoint = roundCoordinate({ lat: fields.meetLat, lng: fields.meetLng });
  const { cityId, areaName } = getRegionInfo(roundedPoint);
  const timezone = getMeetingTimezone(fields);
  const { startsAtMs, localDate, localTime } = resolveLocalStart(fields, timezone);
  const runData = {
    ...pickFields(fields, PUBLIC_FIELD_NAMES),
    localDate,
    localTime,
    timezone,
    startsAt: Timestamp.fromMillis(startsAtMs),
    approxLat: roundedPoint.lat,
    approxLng: roundedPoint.lng,
    cityId,
    areaName,
    publicMeetingPoint: isMeetingPointHidden(fields.visibility) ? null : meeting,
  };
  return { runData, meeting };
}
