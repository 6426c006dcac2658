import { useAdapters } from '../../contexts/AdaptersContext';
import { formatLocalDate } from '../../utils/dates';
import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';

/** `mode` is `date` (`YYYY-MM-DD`) or `time` (`HH:mm`). */
export function DateTimeBox({ isInvalid, style, ...pickerProps }) {
  const { DateTimePicker } = useAdapters();
  const { label, mode, value } = pickerProps;
  return (
    <FieldFrame label={label} style={style}>
      <DateTimePicker {...pickerProps}>
        {(openPicker) => (
          <SelectBox
            label={label}
            valueText={mode === 'date' ? formatLocalDate(value) : value}
            icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
            isInvalid={isInvalid}
            onPress={openPicker}
          />
        )}
      </DateTimePicker>
    </FieldFrame>
  );
}
