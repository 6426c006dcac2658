import { View } from 'react-native';

import { RADII } from '../constants/layout';
import { createStylesHook } from '../contexts/ThemeContext';
import { Card } from './Card';

function SkeletonBlock({ style }) {
  const styles = useStyles();
  return <View style={[styles.block, style]} />;
}

function RunCardSkeleton() {
  const styles = useStyles();
  return (
    <Card>
      <SkeletonBlock style={styles.cover} />
      <View style={styles.cardBody}>
        <SkeletonBlock style={styles.titleLine} />
        <SkeletonBlock style={styles.subtitleLine} />
        <SkeletonBlock style={styles.tiles} />
      </View>
    </Card>
  );
}

function RowSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock style={styles.avatar} />
      <View style={styles.rowLines}>
        <SkeletonBlock style={styles.titleLine} />
        <SkeletonBlock style={styles.subtitleLine} />
      </View>
    </View>
  );
}

/** `shape` is `card` or `row`. */
export function Skeleton({ shape = 'row', count = shape === 'card' ? 3 : 6, style }) {
  const styles = useStyles();
  const Item = shape === 'card' ? RunCardSkeleton : RowSkeleton;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.list, style]}>
      {Array.from({ length: count }, (_, index) => (
        <Item key={index} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: 12, paddingVertical: 12, overflow: 'hidden' },
  block: { borderRadius: RADII.tile, backgroundColor: colors.surfaceControl },
  cover: { height: 68, borderRadius: 0 },
  cardBody: { gap: 8, padding: 12 },
  titleLine: { width: '60%', height: 16 },
  subtitleLine: { width: '35%', height: 12 },
  tiles: { height: 46 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  avatar: { width: 44, height: 44, borderRadius: RADII.capsule },
  rowLines: { flex: 1, gap: 8 },
}));
