import { PickerSheet } from '../../adapters/PickerSheet';
import { BUTTON_HEIGHT, RADII } from '../../constants/layout';
import { FONTS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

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
  return (
    <PickerSheet label={label} renderField={children}>
      <input
        type={mode}
        aria-label={label}
        required
        defaultValue={value}
        min={minimumValue}
        max={maximumValue}
        // A phone's picker cannot produce an empty or out-of-range value either.
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        style={{
          height: BUTTON_HEIGHT,
          padding: '0 14px',
          border: `1px solid ${colors.border}`,
          borderRadius: RADII.field,
          background: colors.surfaceElevated,
          color: colors.textPrimary,
          colorScheme: isDark ? 'dark' : 'light',
          font: `17px ${FONTS.regular}`,
        }}
      />
    </PickerSheet>
  );
}
