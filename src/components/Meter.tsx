import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii } from '../constants/theme';

interface MeterProps {
  /** The filled share, from 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
}

export function Meter({ fraction, color = 'accent', height = 4 }: MeterProps): ReactNode {
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.bar,
          { height, width: `${fraction * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  bar: { borderRadius: radii.pill },
});
