// A viewport is `{ lat, lng, latPerPixel }`: the center, and the scale in degrees of latitude.

export const METERS_PER_LAT_DEGREE = 111195;
const MIN_LAT_PER_PIXEL = 0.000004;
const MAX_LAT_PER_PIXEL = 0.02;
const MAX_LAT = 80;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export function getLngScale(lat) {
  return Math.cos((lat * Math.PI) / 180);
}

/** Returns the viewport that shows all of `region` in a view of `size`. */
export function fitRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, size) {
  const latPerPixel = Math.max(
    latitudeDelta / size.height,
    (longitudeDelta * getLngScale(latitude)) / size.width,
  );
  return { lat: latitude, lng: longitude, latPerPixel };
}

export function getRegion({ lat, lng, latPerPixel }, size) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: latPerPixel * size.height,
    longitudeDelta: (latPerPixel * size.width) / getLngScale(lat),
  };
}

/** Returns a function from `{ lat, lng }` to the view's `{ x, y }`. */
export function createProjection(viewport, size) {
  const lngScale = getLngScale(viewport.lat);
  return ({ lat, lng }) => ({
    x: size.width / 2 + ((lng - viewport.lng) * lngScale) / viewport.latPerPixel,
    y: size.height / 2 - (lat - viewport.lat) / viewport.latPerPixel,
  });
}

export function panViewport({ lat, lng, latPerPixel }, deltaX, deltaY) {
  return {
    lat: clamp(lat + deltaY * latPerPixel, -MAX_LAT, MAX_LAT),
    lng: clamp(lng - (deltaX * latPerPixel) / getLngScale(lat), -180, 180),
    latPerPixel,
  };
}

export function zoomViewport(viewport, zoomFactor) {
  const latPerPixel = clamp(
    viewport.latPerPixel / zoomFactor,
    MIN_LAT_PER_PIXEL,
    MAX_LAT_PER_PIXEL,
  );
  return { ...viewport, latPerPixel };
}
