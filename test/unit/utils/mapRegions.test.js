import { getDistanceMeters, roundCoordinate } from 'kiezrun-functions/domain/coordinates';

import {
  APPROXIMATE_RADIUS_METERS,
  getRegionAbove,
  getRunPin,
  getUncoveredCenter,
} from '../../../utils/mapRegions';
import { APPROXIMATE_POINT, buildStoredRun } from '../../fakes/documents';
import { MEETING_POINT } from '../../support/builders';

const EXACT_PIN = { lat: MEETING_POINT.meetLat, lng: MEETING_POINT.meetLng, isExact: true };

test('an open run has an exact pin', () => {
  expect(getRunPin(buildStoredRun())).toEqual(EXACT_PIN);
});

test('a request run has a rounded pin until its meeting point is known', () => {
  const run = buildStoredRun({ visibility: 'request' });
  const { approxLat: lat, approxLng: lng } = APPROXIMATE_POINT;
  expect(getRunPin(run)).toEqual({ lat, lng, isExact: false });
  expect(getRunPin(run, MEETING_POINT)).toEqual(EXACT_PIN);
});

test('the circle around a rounded pin contains the exact point', () => {
  for (let index = 0; index < 2000; index += 1) {
    const point = { lat: 52.4 + index * 0.000113, lng: 13.2 + index * 0.000271 };
    const distanceMeters = getDistanceMeters(point, roundCoordinate(point));
    expect(distanceMeters).toBeLessThanOrEqual(APPROXIMATE_RADIUS_METERS);
  }
});

test('a region centers its point in the part above the sheet', () => {
  const point = { lat: 52.52, lng: 13.405 };
  const view = { width: 390, height: 844, coveredHeight: 300 };
  const region = getRegionAbove(point, 0.1, view);
  expect(region.latitude).toBeLessThan(point.lat);
  expect(getUncoveredCenter(region, view)).toEqual({ ...point, lat: expect.closeTo(point.lat, 9) });
});
