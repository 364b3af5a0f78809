import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LiveSession, OverlayState } from '../types/session';
import { useStores } from './useStores';

export type SessionInfo = Omit<LiveSession, 'switches'>;

function selectSessionInfo({ session }: OverlayState): SessionInfo | null {
  if (!session) {
    return null;
  }
  const { sessionId, packageName, gameLabel, state, startedAtMs, hasOverlay } = session;
  return { sessionId, packageName, gameLabel, state, startedAtMs, hasOverlay };
}

/** The live session without its switches, so that a change of one does not render the caller. */
export function useSessionInfo(): SessionInfo | null {
  const { sessions } = useStores();
  return useStore(sessions.state, useShallow(selectSessionInfo));
}
