import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';

const WIDTH = 160;
const HEIGHT = 120;
const TRACK = { cx: 80, cy: 84, rx: 68, ry: 26, fill: 'none' };
const PIN_PATH = 'M80 86 C70 70 51 54 51 33 A29 29 0 0 1 109 33 C109 54 90 70 80 86 Z';

/** A map pin that shows `icon`, standing on a running track. */
export function TrackIllustration({ icon, scale = 1 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Ellipse {...TRACK} stroke={colors.border} strokeWidth={13} />
        <Ellipse {...TRACK} stroke={colors.accentText} strokeWidth={1.5} strokeDasharray="7 9" />
        <Path d={PIN_PATH} fill={colors.accent} />
      </Svg>
      <View style={[styles.icon, { height: 68 * scale }]}>
        <Icon name={icon} size={30 * scale} color="textOnAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
