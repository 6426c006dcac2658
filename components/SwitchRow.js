import { Switch } from 'react-native';

import { ARTWORK_COLORS } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { ListRow } from './ListRow';

export function SwitchRow({ icon, title, subtitle, value, isDisabled = false, onChange }) {
  const { colors } = useTheme();
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      actions={
        <Switch
          accessibilityLabel={title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={ARTWORK_COLORS.text}
          activeThumbColor={ARTWORK_COLORS.text}
          trackColor={{ false: colors.textMuted, true: colors.accent }}
        />
      }
    />
  );
}
