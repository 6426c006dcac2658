import fc from 'fast-check';
import {
  findNearestPoint,
  getDistanceMeters,
  getTimezone,
  roundCoordinate,
} from 'kiezrun-functions/domain/coordinates';

const PROPERTY_OPTIONS = { seed: 1 };
const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('rounding moves a point by at most half the diagonal of a 500 m cell', () => {
  const property = fc.property(
    coordinates,
    (coordinate) => getDistanceMeters(coordinate, roundCoordinate(coordinate)) < 400,
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('rounding returns a valid coordinate', () => {
  const property = fc.property(coordinates, (coordinate) => {
    const { lat, lng } = roundCoordinate(coordinate);
    return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('two points of one cell round to the same coordinate', () => {
  const center = roundCoordinate({ lat: 52.5, lng: 13.4 });
  expect(roundCoordinate({ lat: center.lat + 0.002, lng: center.lng - 0.003 })).toEqual(center);
});

test('the distance from Berlin to Hamburg is 255 km', () => {
  const distanceMeters = getDistanceMeters(
    { lat: 52.52, lng: 13.405 },
    { lat: 53.551, lng: 9.994 },
  );
  expect(Math.round(distanceMeters / 1000)).toBe(255);
});

test('findNearestPoint agrees with an exhaustive search', () => {
  const property = fc.property(
    fc.array(coordinates, { minLength: 1 }),
    coordinates,
    (points, origin) => {
      const expectedMeters = Math.min(...points.map((point) => getDistanceMeters(point, origin)));
      expect(findNearestPoint(points, origin).distanceMeters).toBeCloseTo(expectedMeters, 0);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a coordinate in Berlin has the zone Europe/Berlin', () => {
  expect(getTimezone({ lat: 52.52, lng: 13.405 })).toBe('Europe/Berlin');
});
