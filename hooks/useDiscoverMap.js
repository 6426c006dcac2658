import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getRegionInfo } from 'kiezrun-functions/domain/areas';
import { getCity } from 'kiezrun-functions/domain/cities';

import { useAdapters } from '../contexts/AdaptersContext';
import { useShowToast } from '../contexts/ToastContext';
import { useViewer } from '../contexts/ViewerContext';
import { getRegionAbove, getUncoveredCenter, REGION_SPANS } from '../utils/mapRegions';

/** The map's region, and the city in view. `coveredHeight` is the part that the sheet hides. */
export function useDiscoverMap(coveredHeight) {
  const { location } = useAdapters();
  const { homeCity } = useViewer();
  const showToast = useShowToast();
  const { width, height } = useWindowDimensions();
  const view = useMemo(() => ({ width, height, coveredHeight }), [width, height, coveredHeight]);
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => getRegionAbove(homeCity, REGION_SPANS.city, view));
  const [region, setRegion] = useState(initialRegion);

  // Read once and kept in memory only.
  const { data: position } = useQuery({
    queryKey: ['devicePosition'],
    queryFn: () => location.readPosition(),
    networkMode: 'always',
    staleTime: 'static',
    retry: false,
  });

  const moveTo = (center, span) =>
    mapRef.current.animateToRegion(getRegionAbove(center, span, view));

  function recenterMap() {
    if (position) {
      moveTo(position, REGION_SPANS.district);
      return;
    }
    moveTo(homeCity, REGION_SPANS.city);
    showToast({ text: `No location available, so this is ${homeCity.name}.` });
  }

  const centerOnPosition = useEffectEvent(recenterMap);
  useEffect(() => {
    if (position) centerOnPosition();
  }, [position]);

  const city = useMemo(
    () => getCity(getRegionInfo(getUncoveredCenter(region, view)).cityId),
    [region, view],
  );
  return { mapRef, initialRegion, region, setRegion, city, moveTo, recenterMap };
}
