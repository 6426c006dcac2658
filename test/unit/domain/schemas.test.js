import * as v from 'valibot';

import {
  clubFieldsSchema,
  messageBodySchema,
  profileFieldsSchema,
  runFieldsSchema,
} from '../../../functions/domain/schemas.js';
import { buildClub, buildProfile, buildRunFields } from '../../support/builders.js';

const FAST_GROUP = { paceFromSec: 270, paceToSec: 300 };
const SLOW_GROUP = { paceFromSec: 300, paceToSec: 390 };

function getIssues(schema, input) {
  const { issues = [] } = v.safeParse(schema, input, { abortPipeEarly: false });
  return issues.map((issue) => `${v.getDotPath(issue)}:${issue.type}`);
}

describe('runFieldsSchema', () => {
  test.each([
    [{ title: '     ' }, 'title:min_length'],
    [{ title: 'x'.repeat(81) }, 'title:max_length'],
    [{ meetAddress: 'x'.repeat(201) }, 'meetAddress:max_length'],
    [{ vibe: 'x'.repeat(281) }, 'vibe:max_length'],
    [{ localDate: '2027-02-30' }, 'localDate:check'],
    [{ localTime: '24:00' }, 'localTime:iso_time'],
    [{ meetLat: 90.1 }, 'meetLat:max_value'],
    [{ meetLng: NaN }, 'meetLng:number'],
    [{ distanceKm: 0.9 }, 'distanceKm:min_value'],
    [{ distanceKm: 100.1 }, 'distanceKm:max_value'],
    [{ paceFromSec: 179 }, 'paceFromSec:min_value'],
    [{ paceToSec: 721 }, 'paceToSec:max_value'],
    [{ paceFromSec: 360, paceToSec: 300 }, 'paceToSec:partial_check'],
    [{ capacity: 1 }, 'capacity:min_value'],
    [{ capacity: 101 }, 'capacity:max_value'],
    [{ capacity: 2.5 }, 'capacity:integer'],
    [{ visibility: 'secret' }, 'visibility:picklist'],
    [{ paceGroups: [FAST_GROUP] }, 'paceGroups:min_length'],
    [{ paceGroups: [FAST_GROUP, { paceFromSec: 299, paceToSec: 330 }] }, 'paceGroups:check'],
  ])('refuses invalid fields, case %#', (overrides, expectedIssue) => {
    expect(getIssues(runFieldsSchema, buildRunFields(overrides))).toEqual([expectedIssue]);
  });

  test.each([
    { distanceKm: 1, paceFromSec: 180, paceToSec: 180, capacity: 2, meetAddress: '', vibe: '' },
    { distanceKm: 100, paceToSec: 720, capacity: 100, title: 'x'.repeat(80) },
  ])('accepts the limits themselves, case %#', (overrides) => {
    expect(getIssues(runFieldsSchema, buildRunFields(overrides))).toEqual([]);
  });

  test('rounds the distance to one decimal', () => {
    expect(v.parse(runFieldsSchema, buildRunFields({ distanceKm: 21.0975 })).distanceKm).toBe(21.1);
  });

  test("sorts pace groups and sets the run's range to their span", () => {
    const fields = buildRunFields({ paceGroups: [SLOW_GROUP, FAST_GROUP] });

    expect(v.parse(runFieldsSchema, fields)).toMatchObject({
      paceGroups: [FAST_GROUP, SLOW_GROUP],
      paceFromSec: 270,
      paceToSec: 390,
    });
  });
});

test.each([
  [{ displayName: '    ' }, 'displayName:min_length'],
  [{ displayName: 'x'.repeat(41) }, 'displayName:max_length'],
  [{ photoUrl: 'https://example.com/photo.jpg' }, 'photoUrl:regex'],
])('profileFieldsSchema refuses %j', (overrides, expectedIssue) => {
  expect(getIssues(profileFieldsSchema, buildProfile(overrides))).toEqual([expectedIssue]);
});

test.each([
  [{ name: ' x ' }, 'name:min_length'],
  [{ description: 'x'.repeat(501) }, 'description:max_length'],
])('clubFieldsSchema refuses invalid fields, case %#', (overrides, expectedIssue) => {
  expect(getIssues(clubFieldsSchema, buildClub(overrides))).toEqual([expectedIssue]);
});

test('a message has 1 to 1,000 characters after trimming', () => {
  const bodies = [' \n ', 'x', 'x'.repeat(1000), 'x'.repeat(1001)];

  expect(bodies.map((body) => v.is(messageBodySchema, body))).toEqual([false, true, true, false]);
});
