import { memo, type ReactNode } from 'react';
import { type AccessibilityActionEvent, Pressable, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { GameIcon } from '../../components/GameIcon';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { colors, COMPACT_FONT_SCALE, motion, sizes } from '../../constants/theme';
import { usePressScale } from '../../hooks/usePressScale';
import { useStores } from '../../hooks/useStores';
import type { GameEntry } from '../../types/game';
import { formatDay } from '../../utils/format';
import { TileLabel } from './TileLabel';

const ACTIVATE_ACTION = { name: 'activate' };
const TILE_ACTIONS = [
  ACTIVATE_ACTION,
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

interface GameTileProps {
  game: GameEntry;
  onOpenMenu: (game: GameEntry) => void;
}

/** Uses Sortable.Touchable, because a Pressable would also fire at the end of a drag. */
export const GameTile = memo(({ game, onOpenMenu }: GameTileProps): ReactNode => {
  const { games, launch } = useStores();
  const isMissing = useStore(games.state, state => state.missingPackages.has(game.packageName));
  const isLaunching = useStore(launch.state, state => state.launchingGameId === game.id);
  const { activationAnimationProgress } = useItemContext();
  const { pressStyle, ...pressHandlers } = usePressScale(motion.tilePressScale);
  const lastPlayedText = game.lastPlayedAt === null ? 'Not played' : formatDay(game.lastPlayedAt);
  const statusText = isMissing ? 'Missing' : lastPlayedText;

  function handleTap(): void {
    // A tap can last 500 ms, which is longer than the delay that starts a drag.
    if (activationAnimationProgress.get() === 0) {
      launch.launchGame(game);
    }
  }

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') {
      launch.launchGame(game);
    } else {
      const index = games.state.getState().entries.indexOf(game);
      games.moveGame(game.id, actionName === 'moveLater' ? index + 1 : Math.max(0, index - 1));
    }
  }

  return (
    <Sortable.Handle>
      <View testID="game-tile">
        <Sortable.Touchable
          accessible
          role="button"
          aria-label={game.label}
          accessibilityHint={statusText}
          accessibilityActions={TILE_ACTIONS}
          onAccessibilityAction={handleAction}
          onTap={handleTap}
        >
          {/* Only for press feedback: Sortable.Touchable does not report a cancelled touch. */}
          <Pressable accessible={false} tabIndex={-1} {...pressHandlers}>
            <Animated.View style={[styles.icon, pressStyle]}>
              <GameIcon uri={game.iconCacheUri} size={sizes.tileIcon} isGreyedOut={isMissing} />
              {isLaunching && (
                <ActivityIndicator
                  aria-label="Starting"
                  style={[layout.decoration, styles.spinner]}
                />
              )}
            </Animated.View>
            <TileLabel text={game.label} color={isMissing ? 'textMuted' : 'text'} />
          </Pressable>
        </Sortable.Touchable>
        <Sortable.Touchable
          accessible
          role="button"
          aria-label={`Menu for ${game.label}`}
          accessibilityActions={[ACTIVATE_ACTION]}
          onAccessibilityAction={() => onOpenMenu(game)}
          onTap={() => onOpenMenu(game)}
          style={styles.menuTarget}
        >
          <View style={styles.status}>
            <AppText
              variant="tile"
              color={isMissing ? 'warning' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.statusText}
            >
              {statusText}
            </AppText>
            <Icon name="dots-vertical" size={15} />
          </View>
        </Sortable.Touchable>
      </View>
    </Sortable.Handle>
  );
});

const styles = StyleSheet.create({
  icon: { alignSelf: 'center' },
  spinner: { backgroundColor: colors.scrim },
  menuTarget: { height: sizes.touchTarget, paddingTop: 3 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  statusText: { fontWeight: '400', paddingLeft: 4 },
});
