import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from '../../constants/brandMark';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from '../Text';

const { canvasSize, strokePath, strokeWidth, head } = BRAND_MARK;

export function BrandMark({ size, textVariant }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { gap: size * 0.28 }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${canvasSize} ${canvasSize}`}>
        <Rect width={canvasSize} height={canvasSize} rx={26} fill={colors.accent} />
        <Path
          d={strokePath}
          fill="none"
          stroke={colors.textOnAccent}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle {...head} fill={colors.textOnAccent} />
      </Svg>
      <Text variant={textVariant} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        Kiezrun
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
