import { memo, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { SCENERY, SCENERY_PALETTES, type SceneryPalette } from '../constants/scenery';
import { colors } from '../constants/theme';
import { layout } from './layoutStyles';

interface SceneryProps {
  palette?: SceneryPalette;
}

/** A drawn landscape that fills its parent. */
export const Scenery = memo(({ palette = 'night' }: SceneryProps): ReactNode => {
  const gradientId = useId();
  const { sky, ground } = SCENERY_PALETTES[palette];
  return (
    <View aria-hidden style={layout.decoration}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENERY.width} ${SCENERY.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.8">
            {sky.map((color, index) => (
              <Stop key={color} offset={index / (sky.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={SCENERY.width} height={SCENERY.height} fill={`url(#${gradientId})`} />
        <Circle {...SCENERY.sun} fill={colors.text} fillOpacity={0.5} />
        <Path d={SCENERY.farRidge} fill={ground} fillOpacity={0.5} />
        <Path d={SCENERY.nearRidge} fill={ground} />
      </Svg>
    </View>
  );
});
