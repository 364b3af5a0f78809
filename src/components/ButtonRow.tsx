import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../constants/theme';

interface ButtonRowProps extends PropsWithChildren {
  /** The width that the longest label needs at font scale 1. */
  minButtonWidth?: number;
}

/** Buttons of equal width, which stack when their labels would not fit side by side. */
export function ButtonRow({ children, minButtonWidth = 100 }: ButtonRowProps): ReactNode {
  const flexBasis = minButtonWidth * Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  cell: { flexGrow: 1 },
});
