import { MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { ARTWORK_COLORS, FLOATING_SHADOW } from '../constants/theme';
import { createStylesHook } from '../contexts/ThemeContext';
import { useAction } from '../hooks/useAction';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is `plain`, `floating` (over a map) or `onArtwork`. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = 24,
  onPress,
  children,
}) {
  const styles = useStyles();
  const [runAction] = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={() => runAction()}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        name={icon}
        size={size}
        color={color}
        style={variant === 'onArtwork' && styles.artworkIcon}
      />
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
  floating: { backgroundColor: colors.surfaceFloating, boxShadow: FLOATING_SHADOW },
  onArtwork: { backgroundColor: ARTWORK_COLORS.chip },
  artworkIcon: { color: ARTWORK_COLORS.text },
}));
