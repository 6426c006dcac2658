import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { PickerSheet } from './PickerSheet';

// The pickers work with instants in the phone's zone. Noon, and a day in January, keep each value
// clear of daylight saving changes.
const MODES = {
  date: {
    parseValue: (value) => new Date(`${value}T12:00:00`),
    pattern: 'yyyy-MM-dd',
    iosDisplay: 'inline',
  },
  time: {
    parseValue: (value) => new Date(`2001-01-15T${value}:00`),
    pattern: 'HH:mm',
    iosDisplay: 'spinner',
  },
};

/** `value` is 'YYYY-MM-DD' or 'HH:mm', by `mode`. `children` is `(openPicker) => element`. */
export function DateTimePicker({
  mode,
  value,
  minimumValue,
  maximumValue,
  label,
  onChange,
  children,
}) {
  const { colors, isDark } = useTheme();
  const { parseValue, pattern, iosDisplay } = MODES[mode];
  const pickerProps = {
    mode,
    value: parseValue(value),
    minimumDate: minimumValue ? parseValue(minimumValue) : undefined,
    maximumDate: maximumValue ? parseValue(maximumValue) : undefined,
    onValueChange: (_event, date) => onChange(format(date, pattern)),
  };

  if (Platform.OS === 'android') {
    // A mounted picker component would reopen its dialog on each render.
    return children(() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true }));
  }

  return (
    <PickerSheet label={label} renderField={children}>
      <NativePicker
        {...pickerProps}
        display={iosDisplay}
        // This locale has the app's 24-hour clock and weeks that start on Monday.
        locale="en-GB"
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accentText}
        style={styles.picker}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
