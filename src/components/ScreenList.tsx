import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { LIST_WINDOW_SIZE } from '../constants/limits';
import { spacing } from '../constants/theme';
import { type BottomEdge, useContentStyle } from '../hooks/useContentStyle';

const SEPARATORS = {
  tiny: (): ReactNode => <View style={styles.tinySeparator} />,
  medium: (): ReactNode => <View style={styles.mediumSeparator} />,
};

interface ScreenListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  bottomEdge: BottomEdge;
  rowGap?: keyof typeof SEPARATORS;
  /** An element, because FlatList renders a component type again whenever its window moves. */
  ListHeaderComponent?: ReactElement | null;
}

/**
 * The virtualized list of a screen. Separators space its rows, because FlatList mounts every row
 * when an edge of its window falls into a flex `gap`, where it finds no cell.
 */
export function ScreenList<Item>({
  bottomEdge,
  rowGap = 'medium',
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  return (
    <FlatList
      {...listProps}
      windowSize={LIST_WINDOW_SIZE}
      ItemSeparatorComponent={SEPARATORS[rowGap]}
      ListHeaderComponentStyle={{ paddingBottom: spacing[rowGap] }}
      contentContainerStyle={[useContentStyle(bottomEdge), styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  tinySeparator: { height: spacing.tiny },
  mediumSeparator: { height: spacing.medium },
});
