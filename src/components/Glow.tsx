import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { layout } from './layoutStyles';

const GEOMETRY = {
  center: { cx: '50%', cy: '50%', r: '50%' },
  topLeft: { cx: '0%', cy: '0%', r: '80%' },
};

interface GlowProps {
  color: string;
  opacity: number;
  origin: keyof typeof GEOMETRY;
}

/** A radial gradient that fills its parent. */
export function Glow({ color, opacity, origin }: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={layout.decoration}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} {...GEOMETRY[origin]}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
