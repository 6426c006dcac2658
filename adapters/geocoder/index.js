import { getBerlinAreaName } from 'kiezrun-functions/domain/areas';
import { searchCities } from 'kiezrun-functions/domain/cities';
import { findNearestPoint } from 'kiezrun-functions/domain/coordinates';
import { createSearchMatcher, getSearchKey } from 'kiezrun-functions/domain/searchText';

import { PLACES } from './places';

const MAX_PLACE_RESULTS = 8;
const MAX_CITY_RESULTS = 3;
const MAX_LANDMARK_DISTANCE_METERS = 250;
const MAX_STOP_DISTANCE_METERS = 1000;

const RAIL_STATION_NAME = /^(S|U|S\+U) [^/]+$/;
const STREET_SUFFIX = /(\w{3})(str|stra|stras|strass|strasse)\b/g;
const HOUSE_NUMBER = / \d+[a-z]?$/;

const STOPS = PLACES.filter((place) => place.kind === 'stop');
// People know these better than a bus stop that is a few meters closer.
const LANDMARKS = PLACES.filter(
  (place) => place.kind === 'spot' || RAIL_STATION_NAME.test(place.name),
);

function searchBerlinPlaces(queryKey) {
  const matchesSearchKey = createSearchMatcher(
    queryKey.replace(HOUSE_NUMBER, '').replace(STREET_SUFFIX, '$1 $2'),
  );
  return PLACES.filter((place) => matchesSearchKey(place.searchKey))
    .slice(0, MAX_PLACE_RESULTS)
    .map(({ searchKey, ...place }) => place);
}

function searchCityPlaces(queryKey) {
  return searchCities(queryKey)
    .slice(0, MAX_CITY_RESULTS)
    .map(({ countryCode, ...city }) => ({ ...city, kind: 'city', areaName: countryCode }));
}

function findPlaceWithin(places, coordinate, maxDistanceMeters) {
  const { point, distanceMeters } = findNearestPoint(places, coordinate);
  return distanceMeters <= maxDistanceMeters ? point : null;
}

/** Place search and reverse geocoding from bundled data, with no network request. */
export const geocoder = {
  /** Resolves to the places that match `searchQuery`, exact names first. */
  async searchPlaces(searchQuery) {
    const queryKey = getSearchKey(searchQuery);
    if (!queryKey) return [];
    const places = [...searchBerlinPlaces(queryKey), ...searchCityPlaces(queryKey)];
    const exactMatches = places.filter((place) => getSearchKey(place.name) === queryKey);
    return [...new Set([...exactMatches, ...places])];
  },

  /** Resolves to a description of `coordinate`, or to '' outside Berlin. */
  async reverseGeocode(coordinate) {
    const areaName = getBerlinAreaName(coordinate);
    if (!areaName) return '';
    const place =
      findPlaceWithin(LANDMARKS, coordinate, MAX_LANDMARK_DISTANCE_METERS) ??
      findPlaceWithin(STOPS, coordinate, MAX_STOP_DISTANCE_METERS);
    return place ? `Near ${place.name}, ${areaName}` : areaName;
  },
};
