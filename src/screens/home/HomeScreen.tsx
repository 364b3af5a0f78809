import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layoutStyles';
import { TabHeader } from '../../components/TabHeader';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useStores } from '../../hooks/useStores';
import { GameGrid } from './GameGrid';
import { GameModeChip } from './GameModeChip';
import { HomeHero } from './HomeHero';
import { WeekCard } from './WeekCard';

/** The sortable grid is not virtualized, so tiles mount in pages as the player scrolls. */
const TILE_PAGE_SIZE = 36;

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { games } = useStores();
  const gameCount = useStore(games.state, state => state.entries.length);
  const { isLandscape } = useScreenLayout();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [tileLimit, setTileLimit] = useState(TILE_PAGE_SIZE);
  useScrollToTop(scrollRef);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const isNearEnd = contentSize.height - contentOffset.y < 2 * layoutMeasurement.height;
    if (isNearEnd && tileLimit < gameCount) {
      setTileLimit(tileLimit + TILE_PAGE_SIZE);
    }
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onScroll={handleScroll}
      contentContainerStyle={useContentStyle('dock')}
    >
      <TabHeader title="My Games">
        <GameModeChip />
      </TabHeader>
      <View style={[layout.stack, isLandscape && styles.cardRow]}>
        <View style={isLandscape && styles.heroColumn}>
          <HomeHero />
        </View>
        {gameCount > 0 && (
          <View style={isLandscape && styles.weekColumn}>
            <WeekCard />
          </View>
        )}
      </View>
      {gameCount === 0 ? (
        <EmptyState
          icon="gamepad-variant"
          sideIcons={['sword-cross', 'steering']}
          title="No games yet"
          text="Pick the games on this phone to start them from one place."
        >
          <Button label="Add Games" icon="plus" onPress={() => navigation.navigate('AddGames')} />
        </EmptyState>
      ) : (
        <GameGrid scrollRef={scrollRef} tileLimit={tileLimit} />
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  cardRow: { flexDirection: 'row' },
  heroColumn: { flex: 2 },
  weekColumn: { flex: 1 },
});
