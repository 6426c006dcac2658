import { RADII } from '../../constants/layout';
import { FONTS } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';

export const useFieldStyles = createStylesHook((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceCard,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.error },
  value: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
