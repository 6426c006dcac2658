import { memo, useId } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { DEFAULT_CITY_ID } from 'kiezrun-functions/domain/cities';

import { SKIES, SKYLINE_VARIANTS } from '../../constants/skylines';
import { selectByHash } from '../../utils/text';

/** `roofs` are `[width, height]` pairs in percent of the canvas width and of `maxHeight`. */
function buildRoofPath(roofs, { width, height }, maxHeight) {
  const outline = roofs.map(
    ([roofWidth, roofHeight]) =>
      `V${height - (roofHeight * maxHeight) / 100}h${(roofWidth * width) / 100}`,
  );
  return `M0 ${height}${outline.join('')}V${height}Z`;
}

function buildTowerPath(x, baseY, towerHeight) {
  const radius = towerHeight * 0.075;
  const sphereY = baseY - towerHeight * 0.64;
  const shaft = `M${x - radius * 0.55} ${baseY}L${x - radius * 0.22} ${sphereY}L${x} ${baseY - towerHeight}L${x + radius * 0.22} ${sphereY}L${x + radius * 0.55} ${baseY}Z`;
  const sphere = `M${x - radius} ${sphereY}a${radius} ${radius} 0 0 1 ${radius * 2} 0a${radius} ${radius} 0 0 1 ${-radius * 2} 0Z`;
  return shaft + sphere;
}

/**
 * A city under the sky of `skyName`. `seed` selects the variant. The banner fills its parent's
 * width; `isSquare` draws a thumbnail. `groundColor` makes the nearest roofs match the background.
 */
export const Skyline = memo(function Skyline({
  skyName,
  seed,
  cityId,
  height,
  isSquare = false,
  groundColor,
  style,
}) {
  const gradientId = useId();
  const windowWidth = useWindowDimensions().width;
  const sky = SKIES[skyName];
  const variant = selectByHash(SKYLINE_VARIANTS, seed);
  const canvas = { width: isSquare ? height : windowWidth, height };
  const sceneHeight = Math.min(height * 0.94, 140);
  const roofHeight = Math.min(height * 0.36, 46);
  const farPath = buildRoofPath(variant.farRoofs, canvas, roofHeight);
  const hasTower = cityId === DEFAULT_CITY_ID;
  const nearPath =
    buildRoofPath(variant.nearRoofs, canvas, roofHeight * 0.55) +
    (hasTower ? buildTowerPath(canvas.width * variant.towerX, height, sceneHeight) : '');

  return (
    <View
      aria-hidden
      style={[{ height, overflow: 'hidden' }, isSquare && { width: height }, style]}
    >
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${canvas.width} ${height}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={sky.topColor} />
            <Stop offset="1" stopColor={sky.horizonColor} />
          </LinearGradient>
        </Defs>
        <Rect {...canvas} fill={`url(#${gradientId})`} />
        <Circle
          cx={canvas.width * variant.sunX}
          cy={height - sceneHeight * sky.sunElevation}
          r={sceneHeight * sky.sunRadius}
          fill={sky.sunColor}
        />
        <Path d={farPath} fill={sky.farColor} />
        <Path d={nearPath} fill={groundColor ?? sky.nearColor} />
      </Svg>
    </View>
  );
});
