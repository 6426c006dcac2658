import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView from 'react-native-maps';

import { MapCircle } from './MapCircle';
import { MapMarker } from './MapMarker';

const ANIMATION_DURATION_MS = 350;
const MAX_PADDING_FRACTION = 0.45;
const IS_GOOGLE_MAPS = Platform.OS === 'android';

function scaleLatitudeDelta(region, factor) {
  return { ...region, latitudeDelta: region.latitudeDelta * factor };
}

/**
 * Returns the props that lift the provider's logo above `bottomInset`, and the fraction of `height`
 * that the provider's regions then span. Google Maps moves its logo only through padding; equal
 * padding at the top keeps the center where it is.
 */
function getLogoLayout(bottomInset, height) {
  if (!IS_GOOGLE_MAPS) {
    const insets = { top: 0, right: 0, left: 0, bottom: bottomInset };
    return { logoProps: { appleLogoInsets: insets, legalLabelInsets: insets }, regionFraction: 1 };
  }
  const padding = Math.min(bottomInset, height * MAX_PADDING_FRACTION);
  return {
    logoProps: { mapPadding: { top: padding, right: 0, left: 0, bottom: padding } },
    regionFraction: 1 - (2 * padding) / height,
  };
}

/** Apple Maps on iOS and Google Maps on Android. A region always spans the whole view. */
export function MapView({
  ref,
  style,
  initialRegion,
  isInteractive = true,
  isDark,
  bottomInset = 0,
  markers = [],
  circles = [],
  onRegionChange,
  onPress,
}) {
  const nativeMapRef = useRef(null);
  const [height, setHeight] = useState(0);
  // Apple Maps does not report what caused a movement, and reports a marker's tap as its own too.
  const wasLastMovedByTouch = useRef(false);
  const isMarkerTouch = useRef(false);
  // The native map ignores animateToRegion until it is ready, and forgets its region on a remount.
  const isReady = useRef(false);
  const targetRegion = useRef(null);
  const { logoProps, regionFraction } = getLogoLayout(bottomInset, height);

  function animateToRegion(region) {
    wasLastMovedByTouch.current = false;
    targetRegion.current = region;
    if (!isReady.current) return;
    const nativeRegion = scaleLatitudeDelta(region, regionFraction);
    nativeMapRef.current.animateToRegion(nativeRegion, ANIMATION_DURATION_MS);
  }

  useImperativeHandle(ref, () => ({ animateToRegion }));

  function handleMapReady() {
    isReady.current = true;
    if (targetRegion.current) animateToRegion(targetRegion.current);
  }

  function handleTouchStart() {
    wasLastMovedByTouch.current = true;
    isMarkerTouch.current = false;
  }

  function handleRegionChangeComplete(nativeRegion, details) {
    const isGesture = IS_GOOGLE_MAPS ? details.isGesture : wasLastMovedByTouch.current;
    const region = scaleLatitudeDelta(nativeRegion, 1 / regionFraction);
    if (isGesture) targetRegion.current = region;
    onRegionChange?.(region, { isGesture });
  }

  function handleMarkerPress(marker) {
    isMarkerTouch.current = !IS_GOOGLE_MAPS;
    marker.onPress?.();
  }

  function handleMapPress({ nativeEvent }) {
    if (!isMarkerTouch.current && nativeEvent.action !== 'marker-press') onPress?.();
  }

  return (
    <View
      style={style}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={({ nativeEvent }) => setHeight((previous) => nativeEvent.layout.height || previous)}
      onTouchStart={handleTouchStart}
    >
      {height > 0 && (
        <NativeMapView
          // Google Maps reads userInterfaceStyle only when it is created.
          key={IS_GOOGLE_MAPS && isDark ? 'dark' : 'default'}
          ref={nativeMapRef}
          style={StyleSheet.absoluteFill}
          initialRegion={scaleLatitudeDelta(initialRegion, regionFraction)}
          userInterfaceStyle={isDark ? 'dark' : 'light'}
          moveOnMarkerPress={false}
          pitchEnabled={false}
          poiClickEnabled={false}
          rotateEnabled={false}
          toolbarEnabled={false}
          onMapReady={handleMapReady}
          onPress={handleMapPress}
          onRegionChangeComplete={handleRegionChangeComplete}
          {...logoProps}
        >
          {circles.map((circle) => (
            <MapCircle key={circle.id} circle={circle} />
          ))}
          {markers.map((marker) => (
            <MapMarker
              key={`${marker.id}:${marker.appearanceKey}`}
              marker={marker}
              onPress={() => handleMarkerPress(marker)}
            />
          ))}
        </NativeMapView>
      )}
    </View>
  );
}
