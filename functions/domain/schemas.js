import * as v from 'valibot';

import { LIMITS } from './limits.js';
import { getPaceGroupSpan, hasPaceGroupOverlap, sortPaceGroups } from './paceGroups.js';
import { VISIBILITIES } from './participation.js';
import { isValidLocalDate } from './recurrence.js';

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'unsafe',
  'inappropriate',
  'impersonation',
  'other',
];

export function createTextSchema({ min = 0, max }) {
  return v.pipe(v.string(), v.trim(), v.minLength(min), v.maxLength(max));
}

function createNumberSchema({ min, max }) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createIntegerSchema(bounds) {
  return v.pipe(createNumberSchema(bounds), v.integer());
}

export const uuidSchema = v.pipe(v.string(), v.uuid());

// Excludes `/`, which separates path segments, and `_`, which separates the parts of composite ids.
export const userIdSchema = v.pipe(
  v.string(),
  v.maxLength(LIMITS.userId.max),
  v.regex(/^[A-Za-z0-9-]+$/),
);

export const paceSchema = createIntegerSchema(LIMITS.paceSec);
export const messageBodySchema = createTextSchema({ min: 1, max: LIMITS.message.max });
export const searchQuerySchema = createTextSchema(LIMITS.searchQuery);

const cityIdSchema = v.pipe(v.string(), v.maxLength(LIMITS.cityId.max), v.regex(/^[a-z0-9-]+$/));
const localDateSchema = v.pipe(v.string(), v.isoDate(), v.check(isValidLocalDate));

const paceOrderCheck = v.forward(
  v.partialCheck(
    [['paceFromSec'], ['paceToSec']],
    ({ paceFromSec, paceToSec }) => paceFromSec <= paceToSec,
  ),
  ['paceToSec'],
);

const paceGroupsSchema = v.pipe(
  v.array(
    v.pipe(v.strictObject({ paceFromSec: paceSchema, paceToSec: paceSchema }), paceOrderCheck),
  ),
  v.minLength(LIMITS.paceGroups.min),
  v.maxLength(LIMITS.paceGroups.max),
  v.transform(sortPaceGroups),
  v.check((paceGroups) => !hasPaceGroupOverlap(paceGroups)),
);

export const runFieldEntries = {
  title: createTextSchema(LIMITS.title),
  localDate: localDateSchema,
  localTime: v.pipe(v.string(), v.isoTime()),
  meetLat: createNumberSchema({ min: -90, max: 90 }),
  meetLng: createNumberSchema({ min: -180, max: 180 }),
  meetAddress: createTextSchema(LIMITS.address),
  distanceKm: v.pipe(
    createNumberSchema(LIMITS.distanceKm),
    v.transform((distanceKm) => Math.round(distanceKm * 10) / 10),
  ),
  paceFromSec: paceSchema,
  paceToSec: paceSchema,
  vibe: createTextSchema(LIMITS.vibe),
  visibility: v.picklist(VISIBILITIES),
  capacity: v.nullish(createIntegerSchema(LIMITS.capacity), null),
  clubId: v.nullish(uuidSchema, null),
  repeatUntilDate: v.nullish(localDateSchema, null),
  paceGroups: v.nullish(paceGroupsSchema, null),
};

/** Adds the rules that span several of `runFieldEntries` to an object schema that has them. */
export function addRunFieldRules(objectSchema) {
  return v.pipe(
    objectSchema,
    paceOrderCheck,
    v.transform((fields) =>
      fields.paceGroups ? { ...fields, ...getPaceGroupSpan(fields.paceGroups) } : fields,
    ),
  );
}

export const runFieldsSchema = addRunFieldRules(v.object(runFieldEntries));

export const clubFieldsSchema = v.object({
  name: createTextSchema(LIMITS.clubName),
  description: createTextSchema(LIMITS.clubDescription),
  city: createTextSchema(LIMITS.cityName),
  cityId: v.nullish(cityIdSchema, null),
  areaName: v.nullish(createTextSchema(LIMITS.clubAreaName), null),
});

export const profileFieldsSchema = v.object({
  displayName: createTextSchema(LIMITS.displayName),
  photoUrl: v.nullable(
    v.pipe(
      v.string(),
      v.maxLength(LIMITS.photoUrl.max),
      v.regex(/^data:image\/jpeg;base64,[A-Za-z0-9+/]+={0,2}$/),
    ),
  ),
  homeCity: createTextSchema(LIMITS.cityName),
  homeCityId: cityIdSchema,
  paceMinSecPerKm: v.nullable(paceSchema),
});
