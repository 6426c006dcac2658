import { PLACE_ROWS } from './placeRows';

/** Berlin's areas, running spots and transit stops, in search rank order. */
export const PLACES = PLACE_ROWS.map((row, index) => ({
  id: `place-${index}`,
  kind: row[0],
  name: row[1],
  areaName: row[2],
  lat: row[3],
  lng: row[4],
  searchKey: row[5],
}));
