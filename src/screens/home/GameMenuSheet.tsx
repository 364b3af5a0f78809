import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GameIcon } from '../../components/GameIcon';
import { Heading } from '../../components/Heading';
import { LinkRow } from '../../components/LinkRow';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { sizes } from '../../constants/theme';
import { useStores } from '../../hooks/useStores';
import type { GameEntry } from '../../types/game';
import { formatCount } from '../../utils/format';

interface GameMenuSheetProps {
  game: GameEntry;
  onClose: () => void;
}

export function GameMenuSheet({ game, onClose }: GameMenuSheetProps): ReactNode {
  const navigation = useNavigation();
  const { games, shortcuts } = useStores();
  const isMissing = useStore(games.state, state => state.missingPackages.has(game.packageName));
  const isFirst = useStore(games.state, state => state.entries[0]?.id === game.id);
  const playText =
    game.playCount === 0 ? 'Not played yet' : `Played ${formatCount(game.playCount, 'time')}`;

  function closeAndRun(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <Sheet label={game.label} onClose={onClose}>
      <Heading
        picture={<GameIcon uri={game.iconCacheUri} size={sizes.rowIcon} isGreyedOut={isMissing} />}
        title={game.label}
        detail={isMissing ? 'Not installed on this phone' : playText}
      />
      <Card>
        <LinkRow
          icon="tune-variant"
          title="Per-game settings"
          onPress={closeAndRun(() =>
            navigation.navigate('GameProfile', { packageName: game.packageName }),
          )}
        />
        {!isMissing && (
          <ListRow
            icon="home-plus-outline"
            title="Add to home screen"
            onPress={closeAndRun(() => shortcuts.pinShortcut(game))}
          />
        )}
        {!isFirst && (
          <ListRow
            icon="arrow-top-left"
            title="Move to front"
            onPress={closeAndRun(() => games.moveGame(game.id, 0))}
          />
        )}
      </Card>
      <Button
        label="Remove"
        icon="trash-can-outline"
        variant="destructive"
        onPress={closeAndRun(() => games.removeGame(game))}
      />
    </Sheet>
  );
}
