import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DISCOVER_CONTROLS_HEIGHT, DiscoverControls } from '../components/map/DiscoverControls';
import { MapClubList } from '../components/map/MapClubList';
import { MapRunList } from '../components/map/MapRunList';
import { MAP_SHEET_INDEXES } from '../components/map/MapSheet';
import { RunMap } from '../components/map/RunMap';
import { TAB_BAR_HEIGHT } from '../constants/layout';
import { useOwnRuns } from '../contexts/OwnRunsContext';
import { useDiscoverMap } from '../hooks/useDiscoverMap';
import { useNow } from '../hooks/useNow';
import { useRunList } from '../hooks/useRunList';
import { useTabBarOffset } from '../hooks/useScrollContentStyle';
import { MAP_RUN_PAGE_SIZE } from '../services/runs';
import { getRunPin, isInRegion } from '../utils/mapRegions';

const SHEET_HEADER_HEIGHT = 64;
const RUN_CARD_HEIGHT = 206;

function useRunPins(runs) {
  const ownRuns = useOwnRuns().data;
  return useMemo(() => {
    const ownPoints = new Map(ownRuns.map(({ run, meetingPoint }) => [run.id, meetingPoint]));
    return runs.map((run) => ({ id: run.id, run, ...getRunPin(run, ownPoints.get(run.id)) }));
  }, [runs, ownRuns]);
}

export function DiscoverScreen() {
  const now = useNow();
  const insets = useSafeAreaInsets();
  const collapsed = useTabBarOffset() + TAB_BAR_HEIGHT + SHEET_HEADER_HEIGHT;
  const heights = { collapsed, preview: collapsed + RUN_CARD_HEIGHT };
  const sheetProps = { heights, topInset: insets.top + DISCOVER_CONTROLS_HEIGHT };
  const sheetRef = useRef(null);
  const [listName, setListName] = useState('runs');
  const [selectedRunIds, setSelectedRunIds] = useState([]);

  const { mapRef, initialRegion, region, setRegion, city, moveTo, recenterMap } = useDiscoverMap(
    heights.preview - DISCOVER_CONTROLS_HEIGHT - insets.top,
  );
  const scope = { field: 'cityId', value: city.id };
  const runList = useRunList({ scope, pageSize: MAP_RUN_PAGE_SIZE, now });
  const pins = useRunPins(runList.data);
  const selectedPins = pins.filter(({ id }) => selectedRunIds.includes(id));
  const hasSelection = selectedPins.length > 0;
  const listedPins = hasSelection ? selectedPins : pins.filter((pin) => isInRegion(pin, region));

  function selectRuns(runIds) {
    setSelectedRunIds(runIds);
    if (runIds.length === 0) return;
    setListName('runs');
    sheetRef.current?.snapToIndex(MAP_SHEET_INDEXES.preview);
  }

  return (
    <View style={styles.screen}>
      <RunMap
        ref={mapRef}
        initialRegion={initialRegion}
        region={region}
        bottomInset={collapsed}
        pins={pins}
        selectedRunIds={selectedRunIds}
        now={now}
        onRegionChange={(nextRegion) => setRegion(nextRegion)}
        onSelect={selectRuns}
        onZoomTo={moveTo}
      />
      <DiscoverControls
        listName={listName}
        onChangeList={setListName}
        onRecenter={recenterMap}
        isAwaitingServer={!runList.isLive}
      />
      {listName === 'runs' ? (
        <MapRunList
          ref={sheetRef}
          runs={listedPins.map(({ run }) => run)}
          runList={runList}
          hasSelection={hasSelection}
          onClearSelection={() => setSelectedRunIds([])}
          now={now}
          {...sheetProps}
        />
      ) : (
        <MapClubList city={city} {...sheetProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
