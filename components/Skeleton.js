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

function DetailSkeleton() {
  const styles = useStyles();
  return (
    <>
      <SkeletonBlock style={styles.detailCover} />
      <SkeletonBlock style={styles.titleLine} />
      <SkeletonBlock style={styles.tiles} />
      <RowSkeleton />
      <RowSkeleton />
    </>
  );
}

const SHAPES = {
  row: { Item: RowSkeleton, defaultCount: 6 },
  card: { Item: RunCardSkeleton, defaultCount: 3 },
  detail: { Item: DetailSkeleton, defaultCount: 1 },
};

/** `shape` is a key of `SHAPES`. */
export function Skeleton({ shape = 'row', count = SHAPES[shape].defaultCount }) {
  const styles = useStyles();
  const { Item } = SHAPES[shape];
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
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
  detailCover: { height: 110, borderRadius: RADII.card },
  cardBody: { gap: 8, padding: 12 },
  titleLine: { width: '60%', height: 16 },
  subtitleLine: { width: '35%', height: 12 },
  tiles: { height: 46 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  avatar: { width: 44, height: 44, borderRadius: RADII.capsule },
  rowLines: { flex: 1, gap: 8 },
}));
