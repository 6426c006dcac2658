import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';

import { getMidpointPace, getPaceGroupIndex } from 'kiezrun-functions/domain/paceGroups';
import { ACTIVE_STATES } from 'kiezrun-functions/domain/participation';

import { useIsOffline } from '../../contexts/ConnectivityContext';
import { useSession } from '../../contexts/SessionContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useViewer } from '../../contexts/ViewerContext';
import { useAction } from '../../hooks/useAction';
import { countAttendeesByPaceGroup } from '../../services/participations';
import { formatPaceRange } from '../../utils/pace';
import { joinDetails } from '../../utils/text';
import { StatTile } from '../run/StatTile';
import { SectionTitle } from '../SectionTitle';
import { Touchable } from '../Touchable';

/** Before joining, a tap only sets `chosenPaceSec`, which Join then sends along. */
export function PaceGroups({ runView: { run, participation, state }, chosenPaceSec, onChoose }) {
  const styles = useStyles();
  const { db, callFunction } = useSession();
  const { profile } = useViewer();
  const isOffline = useIsOffline();
  const hasStoredPace = ACTIVE_STATES.includes(state);
  const paceSec = hasStoredPace
    ? participation.paceSec
    : (chosenPaceSec ?? profile.paceMinSecPerKm ?? getMidpointPace(run));

  const { data: goingCounts } = useQuery({
    queryKey: ['paceGroupCounts', run.id, run.paceGroups, run.goingCount, participation?.paceSec],
    queryFn: () => countAttendeesByPaceGroup(db, run),
    placeholderData: keepPreviousData,
  });

  const [selectPace, isSaving] = useAction((nextPaceSec) =>
    hasStoredPace
      ? callFunction('setParticipationPace', { runId: run.id, paceSec: nextPaceSec })
      : onChoose(nextPaceSec),
  );

  return (
    <View>
      <View style={styles.header}>
        <SectionTitle style={styles.title}>Pace groups</SectionTitle>
        {isSaving && <ActivityIndicator accessibilityLabel="Saving" />}
      </View>
      <View role="radiogroup" aria-label="Pace groups" style={styles.groups}>
        {run.paceGroups.map((group, groupIndex) => {
          const isSelected = groupIndex === getPaceGroupIndex(run.paceGroups, paceSec);
          const countText = goingCounts ? `${goingCounts[groupIndex] ?? 0} going` : 'Group';
          return (
            <Touchable
              key={group.paceToSec}
              role="radio"
              aria-checked={isSelected}
              disabled={hasStoredPace && isOffline}
              onPress={() => selectPace(getMidpointPace(group))}
              style={styles.group}
            >
              <StatTile
                label={joinDetails(countText, isSelected && 'you')}
                value={formatPaceRange(group)}
                style={[styles.tile, isSelected && styles.selectedTile]}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  title: { marginTop: 4 },
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  group: { flexGrow: 1 },
  tile: { borderWidth: 1.5, borderColor: 'transparent' },
  selectedTile: { borderColor: colors.accentText },
}));
