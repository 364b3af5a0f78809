import type { SystemSettings } from '../types/systemSettings';
import type { Subscribe } from './Subscribe';

/**
 * Changes last until the session ends. Each setter resolves with the values read back from the
 * system, and rejects with NO_SESSION. All but setVolume also reject with NEEDS_PERMISSION.
 */
export interface SettingsControlService {
  getSettings(): Promise<SystemSettings>;
  setBrightness(percent: number): Promise<SystemSettings>;
  setBrightnessLocked(isLocked: boolean): Promise<SystemSettings>;
  setVolume(percent: number): Promise<SystemSettings>;
  setHaptics(isOn: boolean): Promise<SystemSettings>;
  /** Reports outside changes, such as a volume key press, while the panel is open. */
  onSettingsChanged: Subscribe<SystemSettings>;
}
