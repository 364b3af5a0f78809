import { useStore } from 'zustand';
import type { GameEntry } from '../types/game';
import { useStores } from './useStores';

export function useGame(packageName: string | undefined): GameEntry | undefined {
  const { games } = useStores();
  return useStore(games.state, state =>
    state.entries.find(game => game.packageName === packageName),
  );
}
