import { View } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useModal } from '../../contexts/ModalContext';
import { formatLocalDate } from '../../utils/dates';
import { getRunPin } from '../../utils/mapRegions';
import {
  formatAddress,
  formatArea,
  formatDuration,
  formatRunStart,
  formatRunStats,
  getDurationMs,
} from '../../utils/runText';
import { joinDetails } from '../../utils/text';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { MapPreview } from '../map/MapPreview';
import { SeriesDatesSheet } from './SeriesDatesSheet';

function getHiddenPointHint(state) {
  if (state === 'going') return 'Loading the exact spot';
  if (state === 'invited') return 'Exact spot shown once you accept';
  return 'Exact spot shown once the host says yes';
}

/** `children` go between the rows and the map. */
export function WhenAndWhere({ runView: { run, meetingPoint, state }, now, children }) {
  const { calendar, links, system } = useAdapters();
  const { showModal } = useModal();
  const { lat, lng, isExact } = getRunPin(run, meetingPoint);
  const locationText = meetingPoint ? formatAddress(run, meetingPoint) : formatArea(run);

  const addToCalendar = () =>
    calendar.addEvent({
      title: run.title,
      startsAt: run.startsAt,
      endsAt: run.startsAt + getDurationMs(run),
      timezone: run.timezone,
      location: locationText,
      notes: `${formatRunStats(run)}\n${links.createUrl(`runs/${run.id}`)}`,
    });
  const openDirections = () => system.openDirections({ lat, lng, label: locationText });

  return (
    <>
      <View>
        <ListRow
          icon="calendar-outline"
          title={formatRunStart(run, now)}
          subtitle={joinDetails('Add to calendar', formatDuration(run))}
          onPress={addToCalendar}
        />
        {run.seriesId && (
          <ListRow
            icon="repeat"
            title={`Every ${formatLocalDate(run.localDate, 'EEEE')}`}
            subtitle="Other dates"
            onPress={() => showModal(SeriesDatesSheet, { run })}
          />
        )}
        <ListRow
          icon={isExact ? 'location-outline' : 'lock-closed-outline'}
          title={locationText}
          subtitle={isExact ? 'Directions' : getHiddenPointHint(state)}
          onPress={isExact ? openDirections : undefined}
        />
      </View>
      {children}
      <Card>
        <MapPreview center={{ lat, lng }} marker={isExact ? 'pin' : 'area'} />
      </Card>
    </>
  );
}
