import lookUpTimezone from '@photostructure/tz-lookup';

const EARTH_RADIUS_METERS = 6371000;
const RADIANS_PER_DEGREE = Math.PI / 180;
// 0.0045 degrees of latitude are 500 m.
const GRID_STEP_DEGREES = 0.0045;

function snapToGrid(degrees, stepDegrees) {
  // Adding 0 turns -0 into 0.
  return Number((Math.round(degrees / stepDegrees) * stepDegrees).toFixed(5)) + 0;
}

/**
 * Snaps a coordinate to a fixed grid of about 500 m. All points of a cell give the same result,
 * so repeated readings cannot be averaged to recover the exact point.
 */
export function roundCoordinate({ lat, lng }) {
  const roundedLat = snapToGrid(lat, GRID_STEP_DEGREES);
  const lngStepDegrees = GRID_STEP_DEGREES / Math.cos(roundedLat * RADIANS_PER_DEGREE);
  const roundedLng = snapToGrid(lng, lngStepDegrees);
  return { lat: roundedLat, lng: Math.max(-180, Math.min(180, roundedLng)) };
}

/** Returns the great-circle distance between two `{ lat, lng }` coordinates. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns `{ point, distanceMeters }` for the element of `points` nearest to `coordinate`. */
export function findNearestPoint(points, coordinate) {
  const metersPerLatDegree = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
  let nearest = { point: null, distanceMeters: Infinity };
  for (const point of points) {
    // The latitude difference is a lower bound of the distance, and needs no trigonometry.
    if (Math.abs(point.lat - coordinate.lat) * metersPerLatDegree >= nearest.distanceMeters)
      continue;
    const distanceMeters = getDistanceMeters(point, coordinate);
    if (distanceMeters < nearest.distanceMeters) nearest = { point, distanceMeters };
  }
  return nearest;
}

/** Returns the IANA time zone of a coordinate. */
export function getTimezone({ lat, lng }) {
  return lookUpTimezone(lat, lng);
}
