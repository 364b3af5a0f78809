import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { formatCount } from '../../utils/format';

/** From this count, the grid's own Add Games tile is more than a screen away. */
const LONG_GRID_GAME_COUNT = 24;

interface GridHeaderProps {
  gameCount: number;
}

export function GridHeader({ gameCount }: GridHeaderProps): ReactNode {
  const navigation = useNavigation();
  const reorderHint = gameCount > 1 && (
    <AppText variant="caption" color="textMuted">
      Hold to reorder
    </AppText>
  );
  const addButton = <TextButton label="Add more" onPress={() => navigation.navigate('AddGames')} />;
  return (
    <SectionLabel
      title={formatCount(gameCount, 'game')}
      trailing={gameCount >= LONG_GRID_GAME_COUNT ? addButton : reorderHint}
    />
  );
}
