export const FAKE_PLACE = {
  id: 'place-1',
  kind: 'stop',
  name: 'U Kottbusser Tor',
  areaName: 'Kreuzberg',
  lat: 52.499,
  lng: 13.418,
};
export const FAKE_ADDRESS = 'Near U Kottbusser Tor, Kreuzberg';

/** Returns a Geocoder that resolves to `places` and `address`, or rejects with `error` if given. */
export function createFakeGeocoder({ places = [FAKE_PLACE], address = FAKE_ADDRESS, error } = {}) {
  const settleWith = (result) => (error ? Promise.reject(error) : Promise.resolve(result));
  return {
    searchPlaces: jest.fn(() => settleWith(places)),
    reverseGeocode: jest.fn(() => settleWith(address)),
  };
}
