import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Android draws a marker as a bitmap, and redraws it continuously while it tracks view changes. */
export function MapMarker({ marker, onPress }) {
  const [hasLayout, setHasLayout] = useState(false);
  const { id, lat, lng, width, height, label, content, zIndex } = marker;
  return (
    <Marker
      identifier={id}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={!hasLayout}
      onPress={onPress}
    >
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={label}
        collapsable={false}
        onAccessibilityTap={onPress}
        onLayout={() => setHasLayout(true)}
        style={[styles.frame, { width, height }]}
      >
        {content}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
