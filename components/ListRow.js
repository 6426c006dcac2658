import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { createStylesHook } from '../contexts/ThemeContext';
import { useAction } from '../hooks/useAction';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With less room than this, as with large text, the actions wrap below the title.
const MIN_MAIN_WIDTH = 120;

/**
 * A row with an `icon` tile or a `leading` element. `accessory` is part of the pressable area and
 * replaces the chevron; `leadingAction` and `actions` are controls of their own beside it.
 */
export function ListRow({
  icon,
  leading,
  leadingAction,
  title,
  subtitle,
  isDestructive = false,
  accessory,
  actions,
  onPress,
  ...touchableProps
}) {
  const styles = useStyles();
  const [runAction, isPending] = useAction(onPress);
  const { fontScale } = useWindowDimensions();
  const mainStyle = [styles.main, { flexBasis: MIN_MAIN_WIDTH * fontScale }];
  const hasChevron = onPress && !actions && accessory === undefined;
  const content = (
    <>
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} color={isDestructive ? 'error' : 'accentText'} />
        </View>
      )}
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'textPrimary'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {isPending && <ActivityIndicator aria-hidden />}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textMuted" /> : accessory}
    </>
  );

  return (
    <View style={styles.row}>
      {leadingAction && <View style={styles.leadingAction}>{leadingAction}</View>}
      {onPress ? (
        <Touchable onPress={() => runAction()} style={mainStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingVertical: 5,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceControl,
  },
  leadingAction: { marginRight: 4 },
  texts: { flex: 1, gap: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
