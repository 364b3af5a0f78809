import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import { useStore } from 'zustand';
import { motion, spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useStores } from '../../hooks/useStores';
import type { GameEntry } from '../../types/game';
import { AddTile } from './AddTile';
import { GameMenuSheet } from './GameMenuSheet';
import { GameTile } from './GameTile';
import { GridHeader } from './GridHeader';

const ADD_ITEM = { id: 'add' } as const;
type GridItem = GameEntry | typeof ADD_ITEM;

interface GameGridProps {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  tileLimit: number;
}

export function GameGrid({ scrollRef, tileLimit }: GameGridProps): ReactNode {
  const navigation = useNavigation();
  const { games } = useStores();
  const entries = useStore(games.state, state => state.entries);
  const { isLandscape, dockTop } = useScreenLayout();
  const hasLargeText = useHasLargeText();
  const [menuGame, setMenuGame] = useState<GameEntry | null>(null);
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  const items = useMemo<GridItem[]>(
    () => [...entries, ADD_ITEM].slice(0, tileLimit + 1),
    [entries, tileLimit],
  );

  const renderItem = useCallback<SortableGridRenderItem<GridItem>>(
    ({ item }) =>
      'packageName' in item ? (
        <GameTile game={item} onOpenMenu={setMenuGame} />
      ) : (
        <AddTile onPress={() => navigation.navigate('AddGames')} />
      ),
    [navigation],
  );

  async function handleDragEnd({
    key,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<GridItem>): Promise<void> {
    if (fromIndex !== toIndex && !(await games.moveGame(key, toIndex))) {
      setFailedMoveCount(count => count + 1);
    }
  }

  return (
    <>
      <GridHeader gameCount={entries.length} />
      <View style={styles.grid}>
        <Sortable.Grid
          // The grid keeps its own order, so it remounts to show the stored one after a failed save.
          key={failedMoveCount}
          data={items}
          renderItem={renderItem}
          columns={(isLandscape ? 7 : 4) - (hasLargeText ? 1 : 0)}
          customHandle
          dragActivationDelay={motion.longPressMs}
          activeItemShadowOpacity={0}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollRef}
          autoScrollActivationOffset={dockTop}
          onDragEnd={handleDragEnd}
        />
      </View>
      {menuGame && <GameMenuSheet game={menuGame} onClose={() => setMenuGame(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.medium },
});
