import type {
  LiveSession,
  OverlayPreferences,
  OverlayState,
  SessionConfig,
  SessionSummary,
} from '../types/session';
import type { SessionSwitch } from '../types/tools';
import type { Subscribe } from './Subscribe';

export interface OverlayService {
  /**
   * Ends the live session, starts the foreground service, applies the settings in `config` and
   * opens the game. A setting whose permission is missing is skipped.
   * Rejects with NOT_INSTALLED or NEEDS_PERMISSION before anything changes, and with
   * SERVICE_FAILED or LAUNCH_FAILED after the new session has failed.
   */
  startSession(config: SessionConfig): Promise<void>;
  /** Resolves after system settings are restored. Does nothing without a live session. */
  endSession(): Promise<void>;
  getState(): Promise<OverlayState>;
  /** Rejects with NO_SESSION; `soundViz` also rejects with NEEDS_PERMISSION or UNSUPPORTED. */
  setSwitch(name: SessionSwitch, isOn: boolean): Promise<void>;
  /** Does nothing without a live session. */
  updatePreferences(preferences: OverlayPreferences): Promise<void>;
  closePanel(): Promise<void>;
  /** Draws `text` in the HUD over the game, or shows a system toast when there is no HUD. */
  showMessage(text: string): Promise<void>;
  /** Summaries that have not been acknowledged, oldest first. They survive process death. */
  getEndedSessions(): Promise<SessionSummary[]>;
  acknowledgeSession(sessionId: string): Promise<void>;
  onStateChanged: Subscribe<OverlayState>;
  onSessionActive: Subscribe<LiveSession>;
  /** Each session emits either this or onServiceDied, once. */
  onSessionEnded: Subscribe<SessionSummary>;
  onServiceDied: Subscribe<SessionSummary>;
}
