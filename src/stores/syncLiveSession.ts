import type { OverlayPreferences } from '../types/session';
import { LatestOnlyQueue } from '../utils/concurrency';
import { isSameJson } from '../utils/equality';
import { buildOverlayPreferences } from '../utils/sessionConfig';
import { getSessionInputs, type SessionInputStores } from './getSessionInputs';
import type { SessionStore } from './SessionStore';
import type { StoreContext } from './StoreContext';

/** The switches that can stay on while the player is in the app. The touch lock lifts by itself. */
const PERSISTENT_SWITCHES = ['meterInfo', 'crosshair', 'soundViz', 'rotationLock'] as const;

/** Applies settings that the player changes in the app to the session that is already live. */
export function syncLiveSession(
  { services, messages }: StoreContext,
  stores: SessionInputStores & { sessions: SessionStore },
): void {
  const updates = new LatestOnlyQueue();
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
    for (const name of PERSISTENT_SWITCHES) {
      if (session.switches[name] && !inputs.profile.tools[name]) {
        await services.overlay.setSwitch(name, false);
      }
    }
  }

  for (const store of [stores.settings, stores.games, stores.dns]) {
    store.state.subscribe(() =>
      updates.run(() =>
        messages.runOrReport('Couldn’t apply your settings to the running game.', applySettings),
      ),
    );
  }
}
