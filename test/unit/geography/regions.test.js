import { getRegionInfo } from 'kiezrun-functions/domain/areas';
import { CITIES, DEFAULT_CITY_ID, getCity, searchCities } from 'kiezrun-functions/domain/cities';

test('Berlin is the first city and the default', () => {
  expect(CITIES[0]).toMatchObject({ id: DEFAULT_CITY_ID, name: 'Berlin' });
});

test('city ids are unique', () => {
  expect(new Set(CITIES.map((city) => city.id)).size).toBe(CITIES.length);
});

test('city ids are slugs of at most 60 characters', () => {
  expect(CITIES.filter((city) => !/^[a-z0-9-]{1,60}$/.test(city.id))).toEqual([]);
});

test('getCity returns undefined for an unknown id', () => {
  expect(getCity('atlantis')).toBeUndefined();
});

test.each(['munich', 'münchen', 'muenchen'])('"%s" finds Munich', (searchQuery) => {
  expect(searchCities(searchQuery)[0].name).toBe('Munich');
});

test('a coordinate in Berlin resolves to its area', () => {
  expect(getRegionInfo({ lat: 52.499, lng: 13.418 })).toEqual({
    cityId: 'berlin',
    areaName: 'Kreuzberg',
  });
});

test('a coordinate outside Berlin resolves to the nearest city', () => {
  expect(getRegionInfo({ lat: 52.402, lng: 13.038 })).toEqual({
    cityId: 'potsdam',
    areaName: 'Potsdam',
  });
});
