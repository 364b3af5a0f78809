import type { GameEntry } from '../types/game';
import type { OverlayPreferences, SessionConfig } from '../types/session';
import type { Settings } from '../types/settings';
import { buildCrosshairDrawing } from './buildCrosshairDrawing';
import type { ResolvedProfile } from './resolveProfile';

export interface SessionInputs {
  settings: Settings;
  profile: ResolvedProfile;
  pingAddress: string;
}

export function buildOverlayPreferences({
  settings,
  profile,
  pingAddress,
}: SessionInputs): OverlayPreferences {
  return {
    bubbleSizeDp: settings.bubbleSize,
    bubbleOpacity: settings.bubbleOpacity,
    crosshair: buildCrosshairDrawing(profile.crosshair),
    pingAddress,
  };
}

export function buildSessionConfig(
  sessionId: string,
  game: GameEntry,
  inputs: SessionInputs,
): SessionConfig {
  const { settings, profile } = inputs;
  return {
    sessionId,
    packageName: game.packageName,
    gameLabel: game.label,
    hasOverlay: profile.hasOverlay,
    brightness: profile.brightness,
    volume: profile.volume,
    disablesHaptics: !settings.hapticOn,
    enablesDoNotDisturb: profile.doNotDisturb,
    offersSoundViz: profile.tools.soundViz,
    // A layer whose tool is not offered starts off, because the panel could not turn it off.
    hudLayers: {
      meterInfo: settings.hudLayers.meterInfo && profile.tools.meterInfo,
      crosshair: settings.hudLayers.crosshair && profile.tools.crosshair,
      soundViz: settings.hudLayers.soundViz && profile.tools.soundViz,
    },
    bubblePosition: { x: settings.bubbleX, y: settings.bubbleY },
    preferences: buildOverlayPreferences(inputs),
  };
}
