import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useTheme } from '../../contexts/ThemeContext';
import { getRegion, getRegionCenter, REGION_SPANS } from '../../utils/mapRegions';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { SearchInput } from '../form/SearchInput';
import { FullScreenOverlay } from '../FullScreenOverlay';
import { List } from '../List';
import { ListRow } from '../ListRow';
import { PinMarker } from './PinMarker';

const KIND_ICONS = {
  area: 'map-outline',
  stop: 'train-outline',
  spot: 'leaf-outline',
  city: 'business-outline',
};
const KIND_SPANS = { area: REGION_SPANS.area, city: REGION_SPANS.district };

function useGeocoderQuery(methodName, input) {
  const { geocoder } = useAdapters();
  return useQuery({
    queryKey: ['geocoder', methodName, input],
    queryFn: () => geocoder[methodName](input),
    networkMode: 'always',
    placeholderData: keepPreviousData,
  });
}

function PlaceResults({ searchQuery, onSelect }) {
  const { colors } = useTheme();
  const { data = [], isPending } = useGeocoderQuery('searchPlaces', searchQuery);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {!isPending && (
        <List
          data={data}
          renderItem={({ item }) => (
            <ListRow
              icon={KIND_ICONS[item.kind]}
              title={item.name}
              subtitle={item.areaName}
              onPress={() => onSelect(item)}
            />
          )}
          empty={{
            isCompact: true,
            icon: 'search',
            title: 'No place by that name',
            message: 'Try a station, park or area nearby, then move the map to the spot.',
          }}
        />
      )}
    </View>
  );
}

function PickerContent({ initialPoint, initialSpan, onConfirm }) {
  const { MapView } = useAdapters();
  const { isDark } = useTheme();
  const mapRef = useRef(null);
  const [point, setPoint] = useState(initialPoint);
  const [searchQuery, setSearchQuery] = useState('');
  const { data: address } = useGeocoderQuery('reverseGeocode', point);
  const isSearching = searchQuery.trim().length > 0;

  function selectResult({ lat, lng, kind }) {
    Keyboard.dismiss();
    setSearchQuery('');
    setPoint({ lat, lng });
    mapRef.current.animateToRegion(
      getRegion({ lat, lng }, KIND_SPANS[kind] ?? REGION_SPANS.street),
    );
  }

  return (
    <>
      <SearchInput label="Search a place" value={searchQuery} onChangeText={setSearchQuery} />
      <View style={styles.body}>
        <View collapsable={false} aria-hidden={isSearching} style={styles.body}>
          <View style={styles.map}>
            <MapView
              ref={mapRef}
              style={StyleSheet.absoluteFill}
              isDark={isDark}
              initialRegion={getRegion(initialPoint, initialSpan)}
              markers={[]}
              circles={[]}
              // The map reports its own moves with rounding errors, which would count as an edit.
              onRegionChange={(region, { isGesture }) => {
                if (isGesture) setPoint(getRegionCenter(region));
              }}
            />
            <View style={styles.pin}>
              <PinMarker />
            </View>
          </View>
          <BottomBar>
            <ListRow
              icon="location-outline"
              title={address || 'Dropped pin'}
              subtitle="Move the map to place the pin."
            />
            <Button label="Meet here" onPress={() => onConfirm(point)} />
          </BottomBar>
        </View>
        {isSearching && <PlaceResults searchQuery={searchQuery} onSelect={selectResult} />}
      </View>
    </>
  );
}

export function MeetingPointPicker({ initialPoint, initialSpan, onChange, onClose }) {
  async function confirmPoint(point) {
    await onChange(point);
    onClose();
  }
  return (
    <FullScreenOverlay title="Meeting point" onClose={onClose}>
      <PickerContent
        initialPoint={initialPoint}
        initialSpan={initialSpan}
        onConfirm={confirmPoint}
      />
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  map: { flex: 1, alignItems: 'center', justifyContent: 'center', marginTop: 6 },
  pin: { pointerEvents: 'none' },
});
