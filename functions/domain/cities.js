import { CITY_ROWS } from './data/cityRows.js';
import { createSearchMatcher } from './searchText.js';

export const DEFAULT_CITY_ID = 'berlin';

/** Berlin, then the other German cities, then the rest, each group by descending population. */
export const CITIES = CITY_ROWS.map((row) => ({
  id: row[0],
  name: row[1],
  countryCode: row[2],
  lat: row[3],
  lng: row[4],
}));

const SEARCH_KEYS = CITY_ROWS.map((row) => row[5]);

/** Returns the city with `cityId`, or undefined. */
export function getCity(cityId) {
  return CITIES.find((city) => city.id === cityId);
}

/** Returns the cities that match `searchQuery`, in the order of `CITIES`. */
export function searchCities(searchQuery) {
  const matchesSearchKey = createSearchMatcher(searchQuery);
  return CITIES.filter((_, index) => matchesSearchKey(SEARCH_KEYS[index]));
}
