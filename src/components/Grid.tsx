import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';

interface GridProps extends PropsWithChildren {
  /** Makes the cells one radio group with this name. */
  radioGroupLabel?: string;
}

/** Four equal columns, or three with large text. */
export function Grid({ radioGroupLabel, children }: GridProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}
      style={styles.grid}
    >
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, hasLargeText && styles.wideCell]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny },
  // Slightly under the exact share, so that rounding never wraps the last column.
  cell: { width: '24.99%', padding: spacing.tiny },
  wideCell: { width: '33.33%' },
});
