import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../constants/theme';

interface EdgeFadeProps {
  height: number;
}

/** Fades the content that scrolls under the dock. */
export function EdgeFade({ height }: EdgeFadeProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.7">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
