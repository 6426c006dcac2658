import * as Location from 'expo-location';

import { location } from '../../../adapters/location';

jest.mock('expo-location');

beforeEach(() => {
  jest.resetAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

test('resolves to the position when permission is granted', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 52.5, longitude: 13.4 },
  });
  expect(await location.readPosition()).toEqual({ lat: 52.5, lng: 13.4 });
});

test('reads nothing when permission is denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.readPosition()).toBeNull();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('resolves to null when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await location.readPosition()).toBeNull();
});
