import type { OverlayPreferences } from '../types/session';
import { sessionSwitchSchema } from '../types/tools';
import { isSameJson } from '../utils/equality';
import { buildOverlayPreferences } from '../utils/sessionConfig';
import { getSessionInputs, type SessionInputStores } from './getSessionInputs';
import type { SessionStore } from './SessionStore';
import type { StoreContext } from './StoreContext';

/** Applies settings that the player changes in the app to the session that is already live. */
export function syncLiveSession(
  { services, messages }: StoreContext,
  stores: SessionInputStores & { sessions: SessionStore },
): void {
  let lastUpdate: { sessionId: string; preferences: OverlayPreferences } | null = null;

  async function applySettings(): Promise<void> {
    const session = stores.sessions.getSession();
    if (!session) {
      return;
    }
    const inputs = getSessionInputs(stores, session.packageName);
    const update = { sessionId: session.sessionId, preferences: buildOverlayPreferences(inputs) };
    if (!isSameJson(update, lastUpdate)) {
      await services.overlay.updatePreferences(update.preferences);
      lastUpdate = update;
    }
    // The panel has no tile for a tool that is not offered, so its switch must not stay on.
    for (const name of sessionSwitchSchema.options) {
      if (name !== 'idleMode' && session.switches[name] && !inputs.profile.tools[name]) {
        await services.overlay.setSwitch(name, false);
      }
    }
  }

  for (const store of [stores.settings, stores.games, stores.dns]) {
    store.state.subscribe(() => messages.runOrLog('syncLiveSession', applySettings));
  }
}
