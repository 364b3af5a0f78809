import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useCompactFontScale } from '../hooks/useCompactFontScale';

interface ButtonRowProps extends PropsWithChildren {
  /** The width that the longest label needs at font scale 1. */
  minButtonWidth?: number;
}

/** Buttons of equal width, which stack when their labels would not fit side by side. */
export function ButtonRow({ children, minButtonWidth = 100 }: ButtonRowProps): ReactNode {
  const flexBasis = minButtonWidth * useCompactFontScale();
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
