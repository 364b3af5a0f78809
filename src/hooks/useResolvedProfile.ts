import { useStore } from 'zustand';
import { type GameOverrides, type ResolvedProfile, resolveProfile } from '../utils/resolveProfile';
import { useStores } from './useStores';

export function useResolvedProfile(game: GameOverrides | undefined): ResolvedProfile {
  const { settings } = useStores();
  return resolveProfile(useStore(settings.state), game);
}
