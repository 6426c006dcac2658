import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useTheme } from '../../contexts/ThemeContext';
import { clusterPins, getExpansionSpan, getZoom } from '../../utils/clusterPins';
import { APPROXIMATE_RADIUS_METERS } from '../../utils/mapRegions';
import { buildRunMarker } from './RunMarkers';

/**
 * Clustered `pins` (`{ id, lat, lng, isExact, run }`) for the current `region`. A tap on a cluster calls
 * `onZoomTo(center, span)`; a tap on a pin, or on runs at one coordinate, calls `onSelect(runIds)`.
 */
export function RunMap({ pins, region, selectedRunIds, now, onSelect, onZoomTo, ...mapProps }) {
  const { MapView } = useAdapters();
  const { colors, isDark } = useTheme();
  const { width } = useWindowDimensions();
  const groups = useMemo(
    () => clusterPins(pins, region, getZoom(region, width)),
    [pins, region, width],
  );

  function pressGroup(group) {
    const span = getExpansionSpan(group.pins, region, width);
    if (span > 0) onZoomTo(group, span);
    else onSelect(group.pins.map(({ id }) => id));
  }

  const markers = groups.map((group) =>
    buildRunMarker({
      group,
      isSelected: group.pins.some(({ id }) => selectedRunIds.includes(id)),
      isDark,
      now,
      onPress: () => pressGroup(group),
    }),
  );
  const circles = groups
    .filter((group) => group.pins.every(({ isExact }) => !isExact))
    .map(({ id, lat, lng }) => {
      return { id, lat, lng, radiusMeters: APPROXIMATE_RADIUS_METERS, color: colors.accentText };
    });

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      isDark={isDark}
      markers={markers}
      circles={circles}
      onPress={() => onSelect([])}
      {...mapProps}
    />
  );
}
