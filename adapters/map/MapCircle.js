import { Circle, Polyline } from 'react-native-maps';

const METERS_PER_LAT_DEGREE = 111195;
const OUTLINE_SEGMENT_COUNT = 48;
const DASH_PATTERN = [6, 5];
const FILL_ALPHA_HEX = '2E';

function getOutlineCoordinates({ lat, lng, radiusMeters }) {
  const latRadius = radiusMeters / METERS_PER_LAT_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return Array.from({ length: OUTLINE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_SEGMENT_COUNT;
    return {
      latitude: lat + latRadius * Math.sin(angle),
      longitude: lng + lngRadius * Math.cos(angle),
    };
  });
}

/** A translucent disc in `circle.color` (#RRGGBB). Android dashes only polylines, not circles. */
export function MapCircle({ circle }) {
  return (
    <>
      <Circle
        center={{ latitude: circle.lat, longitude: circle.lng }}
        radius={circle.radiusMeters}
        fillColor={`${circle.color}${FILL_ALPHA_HEX}`}
        strokeColor="transparent"
      />
      <Polyline
        coordinates={getOutlineCoordinates(circle)}
        strokeColor={circle.color}
        strokeWidth={1.5}
        lineCap="butt"
        lineDashPattern={DASH_PATTERN}
      />
    </>
  );
}
