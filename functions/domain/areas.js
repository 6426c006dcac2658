import { CITIES, DEFAULT_CITY_ID } from './cities.js';
import { findNearestPoint } from './coordinates.js';
import { AREA_ROWS } from './data/areaRows.js';

// Every point in Berlin is within 1.2 km of a reference point.
const MAX_REFERENCE_DISTANCE_METERS = 1500;

/** Berlin's Ortsteile, each with its center. */
export const AREAS = AREA_ROWS.map(({ name, borough, center }) => ({
  name,
  borough,
  lat: center[0],
  lng: center[1],
}));

const REFERENCE_POINTS = AREA_ROWS.flatMap(({ name, referencePoints }) =>
  referencePoints.map((point) => ({ areaName: name, lat: point[0], lng: point[1] })),
);

/** Returns the name of the Berlin area that contains `coordinate`, or null outside Berlin. */
export function getBerlinAreaName(coordinate) {
  const { point, distanceMeters } = findNearestPoint(REFERENCE_POINTS, coordinate);
  return distanceMeters <= MAX_REFERENCE_DISTANCE_METERS ? point.areaName : null;
}

/** Returns `{ cityId, areaName }`: Berlin and its area, or else the nearest city and its name. */
export function getRegionInfo(coordinate) {
  const areaName = getBerlinAreaName(coordinate);
  if (areaName) return { cityId: DEFAULT_CITY_ID, areaName };
  const city = findNearestPoint(CITIES, coordinate).point;
  return { cityId: city.id, areaName: city.name };
}
