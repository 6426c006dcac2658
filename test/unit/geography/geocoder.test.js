import { geocoder } from '../../../adapters/geocoder';

describe('searchPlaces', () => {
  test.each([
    ['neukoelln', 'Neukölln'],
    ['neukolln', 'Neukölln'],
    ['NEUKÖLLN', 'Neukölln'],
    ['eberswalder strasse', 'U Eberswalder Str.'],
    ['Eberswalder Straße 12', 'U Eberswalder Str.'],
    ['eberswalderstr.', 'U Eberswalder Str.'],
    ['schönlein straße', 'U Schönleinstr.'],
    ['tempelhofer feld', 'Tempelhofer Feld'],
    ['potsdam', 'Potsdam'],
  ])('"%s" ranks %s first', async (searchQuery, expectedName) => {
    const [firstPlace] = await geocoder.searchPlaces(searchQuery);
    expect(firstPlace.name).toBe(expectedName);
  });

  test('a place has an id, a kind, an area and a coordinate', async () => {
    const [firstPlace] = await geocoder.searchPlaces('mauerpark');
    expect(firstPlace).toEqual({
      id: expect.any(String),
      kind: 'spot',
      name: 'Mauerpark',
      areaName: 'Prenzlauer Berg',
      lat: expect.closeTo(52.54),
      lng: expect.closeTo(13.4),
    });
  });

  test.each(['', '  ', '?!', 'qqqq'])('"%s" finds nothing', async (searchQuery) => {
    expect(await geocoder.searchPlaces(searchQuery)).toEqual([]);
  });

  test('a broad query returns a bounded list', async () => {
    expect(await geocoder.searchPlaces('s')).toHaveLength(11);
  });
});

describe('reverseGeocode', () => {
  test('names the nearby station and the area', async () => {
    expect(await geocoder.reverseGeocode({ lat: 52.5412, lng: 13.4125 })).toBe(
      'Near U Eberswalder Str., Prenzlauer Berg',
    );
  });

  test('names a nearby running spot', async () => {
    expect(await geocoder.reverseGeocode({ lat: 52.474, lng: 13.402 })).toBe(
      'Near Tempelhofer Feld, Tempelhof',
    );
  });

  test('names only the area when no stop is within a kilometer', async () => {
    expect(await geocoder.reverseGeocode({ lat: 52.478, lng: 13.222 })).toBe('Grunewald');
  });

  test('returns an empty address outside Berlin', async () => {
    expect(await geocoder.reverseGeocode({ lat: 53.55, lng: 9.99 })).toBe('');
  });
});
