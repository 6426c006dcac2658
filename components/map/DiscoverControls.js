import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../constants/layout';
import { FLOATING_SHADOW } from '../../constants/theme';
import { ConnectionBanner } from '../ConnectionBanner';
import { IconButton } from '../IconButton';
import { MenuButton } from '../MenuButton';
import { SegmentedControl } from '../SegmentedControl';

const LIST_LABELS = { runs: 'Runs', clubs: 'Clubs' };

export const DISCOVER_CONTROLS_HEIGHT = 62;

export function DiscoverControls({ listName, onChangeList, onRecenter, isAwaitingServer }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { top: insets.top + 8 }]}>
      <View style={styles.row}>
        <MenuButton variant="floating" />
        <SegmentedControl
          label="Show"
          options={LIST_LABELS}
          value={listName}
          onChange={onChangeList}
          style={styles.toggle}
        />
        <IconButton
          variant="floating"
          icon="locate"
          label="Center the map"
          size={22}
          onPress={onRecenter}
        />
      </View>
      <ConnectionBanner isAwaitingServer={isAwaitingServer} isInline />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: 8,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: 10 },
  toggle: { flex: 1, boxShadow: FLOATING_SHADOW },
});
