import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { usePressScale } from '../hooks/usePressScale';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SpringPressable({
  label,
  pressedScale,
  style,
  ...pressableProps
}: SpringPressableProps): ReactNode {
  const { pressStyle, ...pressHandlers } = usePressScale(pressedScale);
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...pressHandlers}
      {...pressableProps}
      style={[style, pressStyle]}
    />
  );
}
