import { resolveProfile } from '../utils/resolveProfile';
import type { SessionInputs } from '../utils/sessionConfig';
import type { DnsStore } from './DnsStore';
import type { GameStore } from './GameStore';
import type { SettingsStore } from './SettingsStore';

export interface SessionInputStores {
  settings: SettingsStore;
  games: GameStore;
  dns: DnsStore;
}

/** The stored values that apply to a session of `packageName`. */
export function getSessionInputs(
  { settings, games, dns }: SessionInputStores,
  packageName: string,
): SessionInputs {
  return {
    settings: settings.getSettings(),
    profile: resolveProfile(settings.state.getState(), games.findGame(packageName)),
    pingAddress: dns.state.getState().selectedProfile.primary,
  };
}
