import type { ReactNode } from 'react';
import { sizes } from '../constants/theme';
import { useGame } from '../hooks/useGame';
import { GameIcon } from './GameIcon';

interface SessionIconProps {
  packageName: string;
}

/** The icon of a session's game, or a placeholder once the game has left My Games. */
export function SessionIcon({ packageName }: SessionIconProps): ReactNode {
  return <GameIcon uri={useGame(packageName)?.iconCacheUri} size={sizes.smallIcon} />;
}
