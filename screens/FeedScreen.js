import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { RefreshControl } from 'react-native';

import { DrawerHeader } from '../components/DrawerHeader';
import { List } from '../components/List';
import { FilterBar } from '../components/run/FilterBar';
import { NextRunStrip } from '../components/run/NextRunStrip';
import { PostRunButton } from '../components/run/PostRunButton';
import { RunCard } from '../components/run/RunCard';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { useIsOffline } from '../contexts/ConnectivityContext';
import { useTheme } from '../contexts/ThemeContext';
import { useViewer } from '../contexts/ViewerContext';
import { useNow } from '../hooks/useNow';
import { useRunList } from '../hooks/useRunList';
import { hasActiveFilter, NO_FILTERS } from '../utils/runFilters';
import { formatRunDay } from '../utils/runText';

export function FeedScreen({ navigation }) {
  const { colors } = useTheme();
  const { homeCity } = useViewer();
  const isOffline = useIsOffline();
  const now = useNow();
  const listRef = useRef(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const runList = useRunList({ scope: { field: 'cityId', value: homeCity.id }, filters, now });
  useScrollToTop(listRef);

  const noRuns = {
    icon: 'add',
    title: 'No upcoming runs near you – post one.',
    message: 'Pick a time, a spot and a pace. It takes half a minute.',
    action: { label: 'Post a run', onPress: () => navigation.navigate('PostRun') },
  };
  const noMatch = {
    icon: 'options',
    title: 'No match for these filters',
    message: 'Widen them to see more runs.',
    action: { label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) },
  };

  function renderRun({ item: run, index }) {
    const isFirstOfDay = run.localDate !== runList.data[index - 1]?.localDate;
    return (
      <>
        {isFirstOfDay && <SectionTitle>{formatRunDay(run, now, 'EEEE, d MMMM')}</SectionTitle>}
        <RunCard run={run} now={now} />
      </>
    );
  }

  return (
    <Screen
      header={<DrawerHeader title={homeCity.name} trailing={<PostRunButton />} />}
      isAwaitingServer={!runList.isLive}
      offlineText="You’re offline. These are your saved runs."
    >
      <List
        ref={listRef}
        hasTabBar
        state={runList}
        data={runList.data}
        renderItem={renderRun}
        initialNumToRender={4}
        skeletonShape="card"
        empty={hasActiveFilter(filters) ? noMatch : noRuns}
        ListHeaderComponent={
          <>
            <NextRunStrip now={now} />
            <FilterBar filters={filters} onChange={setFilters} />
          </>
        }
        refreshControl={
          <RefreshControl
            refreshing={runList.isRefreshing && !isOffline}
            onRefresh={runList.refreshList}
            tintColor={colors.accentText}
          />
        }
      />
    </Screen>
  );
}
