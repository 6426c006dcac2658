import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getTimezone } from 'kiezrun-functions/domain/coordinates';
import { LIMITS } from 'kiezrun-functions/domain/limits';
import { addLocalDays } from 'kiezrun-functions/domain/recurrence';

import { useViewer } from '../../contexts/ViewerContext';
import { useNow } from '../../hooks/useNow';
import { getLocalDateTime, getTimezoneLabel } from '../../utils/dates';
import { shiftUntilDate } from '../../utils/runForm';
import { DateTimeBox } from '../form/DateTimeBox';
import { FieldFrame } from '../form/FieldFrame';

export function StartFields({ isSeries, onLayout }) {
  const now = useNow();
  const { homeCity } = useViewer();
  const { setValue, clearErrors } = useFormContext();
  const { errors } = useFormState();
  const { localDate, localTime, repeatUntilDate, meetLat, meetLng } = useWatch();

  const timezone = getTimezone(meetLat === null ? homeCity : { lat: meetLat, lng: meetLng });
  const todayDate = getLocalDateTime(now, timezone).localDate;
  const timezoneLabel = getTimezoneLabel(now, timezone);
  const errorText = errors.localDate?.message;

  function changeStart(name, value) {
    clearErrors('localDate');
    setValue(name, value, { shouldDirty: true });
  }

  function changeDate(nextDate) {
    // The server moves the end date of an existing series.
    if (repeatUntilDate && !isSeries) {
      setValue('repeatUntilDate', shiftUntilDate({ localDate, repeatUntilDate }, nextDate));
    }
    changeStart('localDate', nextDate);
  }

  return (
    <FieldFrame
      errorText={errorText}
      hint={timezoneLabel && `In ${timezoneLabel}, where the run starts.`}
      onLayout={onLayout}
    >
      <View style={styles.row}>
        <DateTimeBox
          mode="date"
          label="Date"
          value={localDate}
          minimumValue={todayDate}
          maximumValue={addLocalDays(todayDate, LIMITS.daysAhead.max)}
          isInvalid={Boolean(errorText)}
          onChange={changeDate}
          style={styles.field}
        />
        <DateTimeBox
          mode="time"
          label="Start"
          value={localTime}
          isInvalid={Boolean(errorText)}
          onChange={(nextTime) => changeStart('localTime', nextTime)}
          style={styles.field}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  field: { flexGrow: 1, minWidth: 140 },
});
