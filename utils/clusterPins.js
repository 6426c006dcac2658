import Supercluster from 'supercluster';

import { getBounds, isInRegion } from './mapRegions';

const TILE_SIZE = 256;
const CLUSTER_RADIUS_POINTS = 60;
const MAX_CLUSTER_ZOOM = 17;
// Each pin's neighbor search scans a whole leaf of the index, which holds 64 pins by default.
const INDEX_LEAF_SIZE = 16;

/** The Web Mercator zoom level at which `region` fills a view of `viewWidth` points. */
export function getZoom(region, viewWidth) {
  const zoom = Math.log2((360 * viewWidth) / (TILE_SIZE * region.longitudeDelta));
  return Math.min(Math.max(Math.round(zoom), 0), MAX_CLUSTER_ZOOM);
}

function scaleRegion(region, factor) {
  const { latitudeDelta, longitudeDelta } = region;
  return {
    ...region,
    latitudeDelta: latitudeDelta * factor,
    longitudeDelta: longitudeDelta * factor,
  };
}

/**
 * Groups `pins` (`{ id, lat, lng }`) that would overlap at `zoom`. Returns `{ id, lat, lng, pins }` for
 * each group in and around `region`. Only the one zoom level is indexed.
 */
export function clusterPins(pins, region, zoom) {
  // The margin is several cluster radii wide, so that panning rarely regroups a visible pin.
  const indexedRegion = scaleRegion(region, 2);
  const nearbyPins = pins.filter((pin) => isInRegion(pin, indexedRegion));
  const index = new Supercluster({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE,
    nodeSize: INDEX_LEAF_SIZE,
    minZoom: zoom,
    maxZoom: zoom,
  }).load(
    nearbyPins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return index.getClusters(getBounds(scaleRegion(region, 1.5)), zoom).map((feature) => {
    const { cluster, cluster_id: clusterId } = feature.properties;
    const leaves = cluster ? index.getLeaves(clusterId, Infinity) : [feature];
    const [lng, lat] = feature.geometry.coordinates;
    const groupPins = leaves.map(({ properties }) => properties);
    return { id: groupPins[0].id, lat, lng, pins: groupPins };
  });
}

/** The span in degrees of longitude that separates `pins`; 0 when zooming in would not. */
export function getExpansionSpan(pins, region, viewWidth) {
  const getExtent = (name) =>
    Math.max(...pins.map((pin) => pin[name])) - Math.min(...pins.map((pin) => pin[name]));
  const extent = Math.max(getExtent('lng'), getExtent('lat') * 1.6);
  const minSeparableExtent = (360 * CLUSTER_RADIUS_POINTS) / (TILE_SIZE * 2 ** MAX_CLUSTER_ZOOM);
  if (extent < minSeparableExtent || getZoom(region, viewWidth) === MAX_CLUSTER_ZOOM) return 0;
  return Math.min(extent * 2, region.longitudeDelta / 2);
}
