import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { OverlayPermissionSheet } from './OverlayPermissionSheet';
import { PermissionOfferSheet } from './PermissionOfferSheet';

/** Mounted at the root, because a shortcut can start a launch over any screen. */
export function LaunchPrompt(): ReactNode {
  const { launch } = useStores();
  const prompt = useStore(launch.state, state => state.prompt);
  if (!prompt) {
    return null;
  }
  return prompt.kind === 'overlay' ? (
    <OverlayPermissionSheet game={prompt.game} />
  ) : (
    <PermissionOfferSheet game={prompt.game} />
  );
}
