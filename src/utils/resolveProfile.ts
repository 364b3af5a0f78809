import type { Crosshair } from '../types/crosshair';
import type { GameEntry, GameProfile } from '../types/game';
import type { Settings } from '../types/settings';
import type { ToolMap } from '../types/tools';

export type GameOverrides = Partial<Pick<GameEntry, 'profile' | 'toolOverrides'>>;

export interface ResolvedProfile extends Required<GameProfile> {
  tools: ToolMap;
}

/** Applies the overrides of `game` to the global values. Without a game, returns the latter. */
export function resolveProfile(
  { settings, crosshair }: { settings: Settings; crosshair: Crosshair },
  game?: GameOverrides,
): ResolvedProfile {
  return {
    brightness: settings.defaultBrightness,
    volume: settings.defaultVolume,
    crosshair,
    startsVpn: settings.startsVpn,
    doNotDisturb: settings.doNotDisturb,
    hasOverlay: true,
    ...game?.profile,
    tools: { ...settings.tools, ...game?.toolOverrides },
  };
}
