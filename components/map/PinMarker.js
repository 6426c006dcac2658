import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

const PIN_MARKER_SIZE = { width: 36, height: 84 };

/** A pin whose tip is at the center of its box. */
export function PinMarker() {
  const { colors } = useTheme();
  return (
    <Svg {...PIN_MARKER_SIZE}>
      <Ellipse cx={18} cy={42} rx={6} ry={2.5} fill="#000000" opacity={0.3} />
      <Path
        d="M18 42 C13 32 4 25 4 16 A14 14 0 0 1 32 16 C32 25 23 32 18 42 Z"
        fill={colors.accent}
        stroke={colors.textOnAccent}
        strokeWidth={1.5}
      />
      <Circle cx={18} cy={16} r={5} fill={colors.textOnAccent} />
    </Svg>
  );
}
