import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { colors, motion, radii } from '../constants/theme';

const THUMB_TRAVEL = 22;

interface ToggleProps {
  isOn: boolean;
}

/** The picture of a switch. The row around it is the control. */
export function Toggle({ isOn }: ToggleProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, motion.spring) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 28,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.toggleTrack },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.text },
});
