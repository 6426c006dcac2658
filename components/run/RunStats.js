import { View } from 'react-native';

import { RADII } from '../../constants/layout';
import { createStylesHook } from '../../contexts/ThemeContext';
import { formatPaceRange } from '../../utils/pace';
import { formatDistance, formatGoingCount } from '../../utils/runText';
import { StatTile } from './StatTile';

export function RunStats({ run, isOnCard }) {
  const styles = useStyles();
  const tileProps = { isOnCard, style: styles.tile };
  return (
    <View style={styles.stats}>
      <View style={styles.tiles}>
        <StatTile label="Distance" value={formatDistance(run.distanceKm)} {...tileProps} />
        <StatTile label="Pace /km" value={formatPaceRange(run)} {...tileProps} />
        <StatTile label="Going" value={formatGoingCount(run)} {...tileProps} />
      </View>
      {run.capacity && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * run.goingCount) / run.capacity}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stats: { gap: 10 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { minWidth: 68 },
  track: { height: 4, borderRadius: RADII.capsule, backgroundColor: colors.surfaceControl },
  fill: { height: 4, borderRadius: RADII.capsule, backgroundColor: colors.accent },
}));
