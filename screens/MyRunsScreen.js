import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { DrawerHeader } from '../components/DrawerHeader';
import { List } from '../components/List';
import { PostRunButton } from '../components/run/PostRunButton';
import { RunCard } from '../components/run/RunCard';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { SegmentedControl } from '../components/SegmentedControl';
import { SCREEN_MARGIN } from '../constants/layout';
import { useOwnRuns } from '../contexts/OwnRunsContext';
import { usePastRunRows, useUpcomingRunRows } from '../hooks/useMyRuns';
import { useNow } from '../hooks/useNow';

const PERIOD_LABELS = { upcoming: 'Upcoming', past: 'Past' };

function OwnRunList({ rows, empty, ...listProps }) {
  const navigation = useNavigation();
  const action = { label: 'Find a run', onPress: () => navigation.navigate('Feed') };
  return (
    <List
      hasTabBar
      state={rows}
      data={rows.data}
      initialNumToRender={4}
      skeletonShape="card"
      empty={{ ...empty, action }}
      {...listProps}
    />
  );
}

function UpcomingRuns({ now }) {
  const rows = useUpcomingRunRows(now);
  return (
    <OwnRunList
      rows={rows}
      renderItem={({ item: { run, sectionTitle } }) => (
        <>
          {sectionTitle && <SectionTitle>{sectionTitle}</SectionTitle>}
          <RunCard run={run} now={now} />
        </>
      )}
      empty={{
        icon: 'calendar',
        title: 'Nothing planned yet',
        message: 'Runs that you join or host show up here.',
      }}
    />
  );
}

function PastRuns({ now }) {
  const navigation = useNavigation();
  const rows = usePastRunRows(now);
  return (
    <OwnRunList
      rows={rows}
      style={styles.pastList}
      renderItem={({ item: { run } }) => (
        <>
          <RunCard run={run} now={now} />
          {run.hostId && (
            <Button
              isCompact
              variant="link"
              icon="repeat"
              label="Post again"
              accessibilityLabel={`Post again: ${run.title}`}
              onPress={() => navigation.navigate('PostRun', { templateRunId: run.id })}
              style={styles.postAgain}
            />
          )}
        </>
      )}
      empty={{
        icon: 'flag',
        title: 'No past runs yet',
        message: 'After a run, you can post it again from here.',
      }}
    />
  );
}

export function MyRunsScreen() {
  const now = useNow();
  const { isLive } = useOwnRuns();
  const [period, setPeriod] = useState('upcoming');
  return (
    <Screen
      header={<DrawerHeader title="My runs" trailing={<PostRunButton />} />}
      isAwaitingServer={!isLive}
      offlineText="You’re offline. These are your saved runs."
    >
      <SegmentedControl
        label="Period"
        options={PERIOD_LABELS}
        value={period}
        onChange={setPeriod}
        style={styles.periods}
      />
      {period === 'upcoming' ? <UpcomingRuns now={now} /> : <PastRuns now={now} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
  pastList: { marginTop: 10 },
  postAgain: { alignSelf: 'flex-end', marginTop: -10, marginBottom: 4 },
});
