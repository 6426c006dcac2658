import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useTheme } from '../../contexts/ThemeContext';
import { APPROXIMATE_RADIUS_METERS, getRegion, REGION_SPANS } from '../../utils/mapRegions';
import { Icon } from '../Icon';
import { PinMarker } from './PinMarker';

/** A static map around `center`. `marker` is `pin`, `area` for a hidden point, or undefined. */
export function MapPreview({ center, marker, height = 132 }) {
  const { MapView } = useAdapters();
  const { colors, isDark } = useTheme();
  const spans = { pin: REGION_SPANS.street, area: REGION_SPANS.area };
  const circle = { id: 'area', ...center, radiusMeters: APPROXIMATE_RADIUS_METERS };

  return (
    <View aria-hidden style={[styles.preview, { height }]}>
      <MapView
        key={`${center.lat},${center.lng}`}
        style={StyleSheet.absoluteFill}
        isInteractive={false}
        isDark={isDark}
        initialRegion={getRegion(center, spans[marker] ?? REGION_SPANS.city)}
        markers={[]}
        circles={marker === 'area' ? [{ ...circle, color: colors.accentText }] : []}
      />
      {marker === 'pin' && (
        <View>
          <PinMarker />
        </View>
      )}
      {marker === 'area' && <Icon name="lock-closed" color="accentText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
