import fc from 'fast-check';

import { clusterPins, getExpansionSpan, getZoom } from '../../../utils/clusterPins';
import { getRegionAbove, REGION_SPANS } from '../../../utils/mapRegions';

const VIEW = { width: 390, height: 844, coveredHeight: 0 };
const CENTER = { lat: 52.52, lng: 13.405 };

const getRegion = (span, center = CENTER) => getRegionAbove(center, span, VIEW);
const buildPin = (id, lngOffset) => ({ id, lat: CENTER.lat, lng: CENTER.lng + lngOffset });

function getGroupedIds(pins, region) {
  const groups = clusterPins(pins, region, getZoom(region, VIEW.width));
  return groups.map((group) => group.pins.map(({ id }) => id).sort()).sort();
}

test('groups pins that would overlap, and separates them at street level', () => {
  const pins = [buildPin('a', 0), buildPin('b', 0.005), buildPin('c', 0.07)];
  expect(getGroupedIds(pins, getRegion(REGION_SPANS.city))).toEqual([['a', 'b'], ['c']]);
  expect(getGroupedIds(pins, getRegion(REGION_SPANS.street))).toEqual([['a'], ['b']]);
});

test('returns no group for no pins', () => {
  expect(getGroupedIds([], getRegion(REGION_SPANS.city))).toEqual([]);
});

test('puts every pin in view into exactly one group', () => {
  const offsetArbitrary = fc.double({ min: -0.07, max: 0.07, noNaN: true });
  const offsetsArbitrary = fc.array(offsetArbitrary, { maxLength: 80, size: 'max' });
  const property = fc.property(offsetsArbitrary, (offsets) => {
    const pins = offsets.map((offset, index) => buildPin(`${index}`, offset));
    const groupedIds = getGroupedIds(pins, getRegion(REGION_SPANS.city)).flat();
    expect(groupedIds.sort()).toEqual(pins.map(({ id }) => id).sort());
  });
  fc.assert(property, { seed: 1 });
});

test('the expansion span of a cluster separates its pins', () => {
  const pins = [buildPin('a', -0.002), buildPin('b', 0.002)];
  const span = getExpansionSpan(pins, getRegion(REGION_SPANS.city), VIEW.width);
  expect(getGroupedIds(pins, getRegion(span))).toEqual([['a'], ['b']]);
});

test('pins at one coordinate have no expansion span', () => {
  const pins = [buildPin('a', 0), buildPin('b', 0)];
  expect(getExpansionSpan(pins, getRegion(REGION_SPANS.city), VIEW.width)).toBe(0);
});
