import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, RADII } from '../../constants/layout';
import { ARTWORK_COLORS } from '../../constants/theme';
import { useOwnRuns } from '../../contexts/OwnRunsContext';
import { useViewer } from '../../contexts/ViewerContext';
import { useLiveData } from '../../hooks/useLiveData';
import { getClubSource } from '../../services/clubs';
import {
  formatArea,
  formatRunStart,
  formatRunStats,
  getRunBadge,
  VISIBILITY_LABELS,
} from '../../utils/runText';
import { joinDetails } from '../../utils/text';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RunCover } from './RunCover';
import { RunStats } from './RunStats';

const VISIBILITY_ICONS = { request: 'lock-closed', friends: 'people', private: 'eye-off' };

function CoverLabel({ icon, text }) {
  return (
    <View style={styles.coverLabel}>
      {icon && <Icon name={icon} size={12} style={styles.coverText} />}
      <Text
        variant="secondaryStrong"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.coverText, styles.coverLabelText]}
      >
        {text}
      </Text>
    </View>
  );
}

// Compared by value, so a list update renders only the cards that changed.
const RunCardContent = memo(function RunCardContent({ run, startText, badge }) {
  const navigation = useNavigation();
  const { data: club } = useLiveData(run.clubId && getClubSource(run.clubId));
  const subtitle = joinDetails(formatArea(run), club?.name);
  const visibilityLabel = VISIBILITY_LABELS[run.visibility];
  const spokenParts = [run.title, startText, subtitle, formatRunStats(run)];
  spokenParts.push(`${run.goingCount} going`, visibilityLabel, badge?.text);

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id }, { pop: true })}
    >
      <Card>
        <RunCover run={run} height={70} style={run.status === 'cancelled' && styles.cancelled} />
        <View style={styles.coverLabels}>
          <CoverLabel text={startText} />
          <CoverLabel icon={VISIBILITY_ICONS[run.visibility]} text={visibilityLabel} />
        </View>
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <Text variant="strong" numberOfLines={2}>
                {run.title}
              </Text>
              <Text variant="secondary" color="textMuted" numberOfLines={1}>
                {subtitle}
              </Text>
            </View>
            {badge && (
              <View style={styles.badge}>
                {badge.icon && <Icon name={badge.icon} size={14} color={badge.color} />}
                <Text
                  variant="secondaryStrong"
                  color={badge.color}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {badge.text}
                </Text>
              </View>
            )}
          </View>
          <RunStats run={run} isOnCard />
        </View>
      </Card>
    </Touchable>
  );
}, isEqual);

export function RunCard({ run, now }) {
  const typicalPaceSec = useViewer().profile.paceMinSecPerKm;
  const participation = useOwnRuns().participationsByRunId.get(run.id);
  return (
    <View style={styles.item}>
      <RunCardContent
        run={run}
        startText={formatRunStart(run, now, ' · ')}
        badge={getRunBadge({ run, participation, typicalPaceSec, now })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: 10 },
  cancelled: { opacity: 0.35 },
  coverLabels: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: 10,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 6,
  },
  coverLabel: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.tile,
    backgroundColor: ARTWORK_COLORS.chip,
  },
  coverText: { color: ARTWORK_COLORS.text },
  coverLabelText: { flexShrink: 1, fontSize: 12 },
  body: { gap: 8, padding: 12, paddingTop: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  titles: { flex: 1, gap: 1 },
  badge: { flexDirection: 'row', alignItems: 'center', gap: 3, marginTop: 2 },
});
