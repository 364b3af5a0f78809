import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { Icon } from './Icon';
import { layout } from './layoutStyles';

interface BubbleProps {
  size: number;
  opacityPercent?: number;
}

/** The picture of the bubble in app screens. Kotlin draws the one over a game. */
export function Bubble({ size, opacityPercent = 100 }: BubbleProps): ReactNode {
  return (
    <View
      style={[
        layout.center,
        styles.bubble,
        { width: size, height: size, opacity: opacityPercent / 100 },
      ]}
    >
      <Icon name="lightning-bolt" color="accent" size={size * 0.56} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.sheet,
  },
});
