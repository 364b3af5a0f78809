import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { motion } from '../constants/theme';

const PRESSED_OPACITY = 0.7;

interface PressScale {
  pressStyle: AnimatedStyle<ViewStyle>;
  onPressIn: () => void;
  onPressOut: () => void;
}

/** Springs to `pressedScale` on the UI thread. Under reduced motion a press dims instead. */
export function usePressScale(pressedScale: number = motion.rowPressScale): PressScale {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const pressStyle = useAnimatedStyle<ViewStyle>(() =>
    isMotionReduced
      ? { opacity: 1 - progress.get() * (1 - PRESSED_OPACITY) }
      : { transform: [{ scale: 1 - progress.get() * (1 - pressedScale) }] },
  );
  return {
    pressStyle,
    onPressIn: () => progress.set(withSpring(1, motion.spring)),
    onPressOut: () => progress.set(withSpring(0, motion.spring)),
  };
}
