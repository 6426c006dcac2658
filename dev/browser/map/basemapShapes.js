// The bundled data has points only, so parks and borders are approximated by Voronoi cells.
import { Delaunay } from 'd3-delaunay';

import { PLACES } from '../../../adapters/geocoder/places';
import { getLngScale } from './viewport';

const LNG_SCALE = getLngScale(52.5);
const BERLIN_BOUNDS = [13.08 * LNG_SCALE, 52.33, 13.77 * LNG_SCALE, 52.68];

const sites = PLACES.filter((place) => place.kind !== 'area');
const delaunay = Delaunay.from(sites.map(({ lat, lng }) => [lng * LNG_SCALE, lat]));
const voronoi = delaunay.voronoi(BERLIN_BOUNDS);
const parseVertex = ([x, y]) => ({ lat: y, lng: x / LNG_SCALE });

export const STOPS = sites.filter((site) => site.kind === 'stop');

export const PARK_OUTLINES = sites.flatMap((site, index) =>
  site.kind === 'spot' ? [voronoi.cellPolygon(index).map(parseVertex)] : [],
);

function getCellCorner(halfedge) {
  const offset = 2 * Math.floor(halfedge / 3);
  return parseVertex(voronoi.circumcenters.subarray(offset, offset + 2));
}

/** The cell edges that separate two areas, each as a pair of coordinates. */
export const BORDER_SEGMENTS = Array.from(delaunay.halfedges).flatMap((opposite, halfedge) => {
  if (opposite < halfedge) return [];
  const [first, second] = [halfedge, opposite].map((index) => sites[delaunay.triangles[index]]);
  const isBorder = first.areaName !== second.areaName;
  return isBorder ? [[getCellCorner(halfedge), getCellCorner(opposite)]] : [];
});
