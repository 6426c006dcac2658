import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { drawBasemap } from './drawBasemap';
import {
  METERS_PER_LAT_DEGREE,
  createProjection,
  fitRegion,
  getRegion,
  panViewport,
  zoomViewport,
} from './viewport';

const SETTLE_DELAY_MS = 120;
const MAX_TAP_DISTANCE_PIXELS = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

function getCenteredFrame({ x, y }, width, height) {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

/** Pans by dragging, and zooms with the wheel or a double click. */
function Basemap({ viewport, size, isDark, onMove, onPress }) {
  const canvasRef = useRef(null);
  const drag = useRef(null);

  useEffect(
    () => drawBasemap(canvasRef.current, { viewport, size, isDark }),
    [viewport, size, isDark],
  );

  function handlePointerDown({ clientX, clientY, currentTarget, pointerId }) {
    currentTarget.setPointerCapture(pointerId);
    drag.current = { clientX, clientY, viewport, hasMoved: false };
  }

  function handlePointerMove({ clientX, clientY }) {
    if (!drag.current) return;
    const deltaX = clientX - drag.current.clientX;
    const deltaY = clientY - drag.current.clientY;
    drag.current.hasMoved ||= Math.hypot(deltaX, deltaY) > MAX_TAP_DISTANCE_PIXELS;
    if (drag.current.hasMoved) onMove(panViewport(drag.current.viewport, deltaX, deltaY));
  }

  function handlePointerUp() {
    if (drag.current?.hasMoved === false) onPress?.();
    drag.current = null;
  }

  return (
    <canvas
      ref={canvasRef}
      data-testid="map"
      style={{ ...size, position: 'absolute', cursor: 'grab', touchAction: 'none' }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onDoubleClick={() => onMove(zoomViewport(viewport, 2))}
      onWheel={({ deltaY }) =>
        onMove(zoomViewport(viewport, 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)))
      }
    />
  );
}

function MapOverlays({ viewport, size, markers, circles }) {
  const project = createProjection(viewport, size);
  const isInView = ({ x, y }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height;
  return (
    <>
      {circles.map((circle) => {
        const diameter = (2 * circle.radiusMeters) / METERS_PER_LAT_DEGREE / viewport.latPerPixel;
        const colors = { borderColor: circle.color, backgroundColor: `${circle.color}2E` };
        const frame = getCenteredFrame(project(circle), diameter, diameter);
        return <View key={circle.id} testID="map-circle" style={[styles.circle, colors, frame]} />;
      })}
      {markers
        .filter((marker) => isInView(project(marker)))
        .map(({ id, lat, lng, width, height, label, content, zIndex, onPress }) => (
          <Pressable
            key={id}
            role={onPress ? 'button' : 'img'}
            aria-label={label}
            tabIndex={onPress ? 0 : -1}
            onPress={onPress}
            style={[
              styles.marker,
              { zIndex },
              getCenteredFrame(project({ lat, lng }), width, height),
            ]}
          >
            {content}
          </Pressable>
        ))}
    </>
  );
}

/** The browser's stand-in for adapters/map/MapView. */
export function MapView({
  ref,
  style,
  initialRegion,
  isInteractive = true,
  isDark,
  markers = [],
  circles = [],
  onRegionChange,
  onPress,
}) {
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState({ region: initialRegion, isGesture: false });
  const viewport = size && fitRegion(camera.region, size);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => setCamera({ region, isGesture: false }),
  }));

  const reportRegion = useEffectEvent(() => {
    if (size) onRegionChange?.(getRegion(viewport, size), { isGesture: camera.isGesture });
  });

  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another has no size.
    const isResized = width !== size?.width || height !== size?.height;
    if (width > 0 && height > 0 && isResized) setSize({ width, height });
  }

  return (
    <View style={[styles.map, !isInteractive && styles.inert, style]} onLayout={handleLayout}>
      {size && (
        <>
          <Basemap
            viewport={viewport}
            size={size}
            isDark={isDark}
            onMove={(moved) => setCamera({ region: getRegion(moved, size), isGesture: true })}
            onPress={onPress}
          />
          <MapOverlays viewport={viewport} size={size} markers={markers} circles={circles} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  marker: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: '50%', borderWidth: 1, borderStyle: 'dashed', pointerEvents: 'none' },
});
