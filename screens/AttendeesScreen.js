import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getPaceGroupIndex } from 'kiezrun-functions/domain/paceGroups';

import { List } from '../components/List';
import { PlaceholderScreen } from '../components/PlaceholderScreen';
import { AttendeeRow } from '../components/runDetail/AttendeeRow';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { SegmentedControl } from '../components/SegmentedControl';
import { StackHeader } from '../components/StackHeader';
import { SCREEN_MARGIN } from '../constants/layout';
import { useViewer } from '../contexts/ViewerContext';
import { useLiveData } from '../hooks/useLiveData';
import { useNow } from '../hooks/useNow';
import { useRun } from '../hooks/useRun';
import { getRunParticipationsSource } from '../services/participations';
import { formatPaceRange } from '../utils/pace';
import { isRunEditable, UNAVAILABLE_RUN } from '../utils/runText';
import { flattenSections } from '../utils/sections';

const EMPTY_TITLES = {
  going: 'Nobody is going yet',
  invited: 'No open invitations',
  requested: 'No requests right now',
  waitlisted: 'Nobody is waiting',
};

function getStateLabels({ visibility }) {
  if (visibility === 'private') return { going: 'Going', invited: 'Invited' };
  const queueLabel =
    visibility === 'request' ? { requested: 'Requests' } : { waitlisted: 'Waitlist' };
  return { going: 'Going', ...queueLabel, invited: 'Invited' };
}

function groupByPace(participations, paceGroups) {
  return flattenSections(
    paceGroups.map((group, groupIndex) => {
      const members = participations.filter(
        ({ paceSec }) => getPaceGroupIndex(paceGroups, paceSec) === groupIndex,
      );
      return [`${formatPaceRange(group)} /km · ${members.length} going`, members];
    }),
  );
}

export function AttendeesScreen({ route }) {
  const { runId, state: initialState = 'going' } = route.params;
  const now = useNow();
  const { blockedUserIds } = useViewer();
  const runView = useRun(runId);
  const { run, isHost } = runView;
  const [state, setState] = useState(initialState);
  const participations = useLiveData(run && getRunParticipationsSource(runId, state));

  if (!run) return <PlaceholderScreen state={runView} unavailable={UNAVAILABLE_RUN} />;

  const rows = (participations.data ?? [])
    .filter(({ userId }) => !blockedUserIds.includes(userId))
    .sort((a, b) => a.waitlistPosition - b.waitlistPosition);

  return (
    <Screen
      header={<StackHeader title="Who is going" subtitle={run.title} />}
      isAwaitingServer={!participations.isLive}
    >
      {isHost && (
        <SegmentedControl
          label="People"
          options={getStateLabels(run)}
          value={state}
          onChange={setState}
          style={styles.states}
        />
      )}
      <List
        state={participations}
        data={state === 'going' && run.paceGroups ? groupByPace(rows, run.paceGroups) : rows}
        initialNumToRender={14}
        windowSize={5}
        renderItem={({ item }) => (
          <>
            {item.sectionTitle && <SectionTitle>{item.sectionTitle}</SectionTitle>}
            <AttendeeRow
              run={run}
              participation={item}
              canManage={isHost && isRunEditable(run, now)}
            />
          </>
        )}
        empty={{ icon: 'people', title: EMPTY_TITLES[state] }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  states: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
});
