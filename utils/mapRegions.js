// A region is react-native-maps' `{ latitude, longitude, latitudeDelta, longitudeDelta }`.

export const REGION_SPANS = { city: 0.16, district: 0.08, area: 0.036, street: 0.012 };

/** A region of `span` degrees of longitude. The map widens it to fit the view's aspect ratio. */
export function getRegion({ lat, lng }, span) {
  return { latitude: lat, longitude: lng, latitudeDelta: span * 0.2, longitudeDelta: span };
}

export const getRegionCenter = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

/** Returns `[west, south, east, north]`. */
export function getBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return [
    longitude - longitudeDelta / 2,
    latitude - latitudeDelta / 2,
    longitude + longitudeDelta / 2,
    latitude + latitudeDelta / 2,
  ];
}

export function isInRegion({ lat, lng }, region) {
  const [west, south, east, north] = getBounds(region);
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** The exact point where the viewer may see one, else the rounded point. */
export function getRunPin(run, meetingPoint = run.publicMeetingPoint) {
  return meetingPoint
    ? { lat: meetingPoint.meetLat, lng: meetingPoint.meetLng, isExact: true }
    : { lat: run.approxLat, lng: run.approxLng, isExact: false };
}

/** Covers every point of a rounding cell, whose diagonal is about 700 m. */
export const APPROXIMATE_RADIUS_METERS = 360;

/** A region that fills `view` and centers `point` in the part above its `coveredHeight`. */
export function getRegionAbove({ lat, lng }, span, { width, height, coveredHeight }) {
  const latitudeDelta = span * (height / width) * Math.cos((lat * Math.PI) / 180);
  const latitude = lat - (latitudeDelta * coveredHeight) / (2 * height);
  return { latitude, longitude: lng, latitudeDelta, longitudeDelta: span };
}

/** The inverse of `getRegionAbove`. */
export function getUncoveredCenter(
  { latitude, longitude, latitudeDelta },
  { height, coveredHeight },
) {
  return { lat: latitude + (latitudeDelta * coveredHeight) / (2 * height), lng: longitude };
}
