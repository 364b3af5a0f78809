import { createStore } from 'zustand';
import type { GameEntry } from '../types/game';
import type {
  LiveSession,
  OverlayState,
  SessionConfig,
  SessionEndReason,
  SessionSummary,
} from '../types/session';
import { SerialQueue } from '../utils/concurrency';
import type { HistoryStore } from './HistoryStore';
import { refreshMirror } from './refreshMirror';
import type { SettingsStore } from './SettingsStore';
import type { StoreContext } from './StoreContext';
import type { VpnStore } from './VpnStore';

const STOPPED_BY_SYSTEM = 'Android stopped Game Mode, so the session ended.';

const END_MESSAGES: Partial<Record<SessionEndReason, string>> = {
  startTimeout: 'The game didn’t open, so the session ended.',
  serviceDied: STOPPED_BY_SYSTEM,
  processDied: STOPPED_BY_SYSTEM,
};

/** Mirrors the live session, which native code owns, and stores the summary of each ended one. */
export class SessionStore {
  readonly state = createStore<OverlayState>(() => ({ session: null }));
  private readonly imports = new SerialQueue();

  constructor(
    private readonly context: StoreContext,
    private readonly settings: SettingsStore,
    private readonly history: HistoryStore,
    private readonly vpn: VpnStore,
  ) {
    const { overlay } = context.services;
    overlay.onStateChanged(state => {
      this.state.setState(state);
      this.saveLiveState();
    });
    overlay.onSessionActive(() => context.storage.log.appendEntry('Session active'));
    overlay.onSessionEnded(() => this.importSummaries());
    overlay.onServiceDied(() => this.importSummaries());
    vpn.state.subscribe(({ status }, previous) => {
      if (status !== previous.status) {
        this.saveLiveState();
      }
    });
  }

  getSession(): LiveSession | null {
    return this.state.getState().session;
  }

  getSessionId(): string | null {
    return this.getSession()?.sessionId ?? null;
  }

  async loadSession(): Promise<void> {
    await refreshMirror(this.state, 'session', () => this.context.services.overlay.getState());
    await this.saveLiveState();
    await this.importSummaries();
  }

  /** Must not run during a launch, whose row exists before native code knows the session. */
  async recoverSessions(): Promise<void> {
    await this.loadSession();
    await this.context.storage.sessions.closeOrphans(this.getSessionId());
  }

  /** Rejects when the session could not start, and leaves its row in state `failed`. */
  async startSession(game: GameEntry, config: SessionConfig): Promise<void> {
    const { services, storage, messages } = this.context;
    await storage.sessions.createSession(config.sessionId, game, new Date());
    try {
      await services.overlay.startSession(config);
    } catch (error) {
      await messages.runOrLog('recoverSessions', () => this.recoverSessions());
      throw error;
    }
  }

  async endSession(): Promise<void> {
    await this.context.messages.runOrReport('Couldn’t end the session. Try again.', () =>
      this.context.services.overlay.endSession(),
    );
  }

  /** A summary that fails to save stays unacknowledged, and the next import retries it. */
  importSummaries(): Promise<void> {
    const { services, messages } = this.context;
    return this.imports.run(async () => {
      await messages.runOrLog('importSummaries', async () => {
        for (const summary of await services.overlay.getEndedSessions()) {
          await this.importSummary(summary);
        }
      });
      await messages.runOrLog('loadWeek', () => this.history.loadWeek());
    });
  }

  /** Acknowledges the summaries that failed to import, without storing them. */
  discardSummaries(): Promise<void> {
    const { overlay } = this.context.services;
    return this.imports.run(async () => {
      for (const { sessionId } of await overlay.getEndedSessions()) {
        await overlay.acknowledgeSession(sessionId);
      }
    });
  }

  private async importSummary(summary: SessionSummary): Promise<void> {
    const { services, storage, messages } = this.context;
    await storage.sessions.saveSummary(summary);
    if (summary.bubblePosition) {
      await this.settings.saveBubblePosition(summary.bubblePosition);
    }
    await services.overlay.acknowledgeSession(summary.sessionId);
    storage.log.appendEntry(`Session ${summary.state}: ${summary.reason}`);
    const endMessage = END_MESSAGES[summary.reason];
    if (endMessage) {
      messages.showMessage(endMessage);
    }
  }

  private async saveLiveState(): Promise<void> {
    const session = this.getSession();
    const isVpnActive = this.vpn.state.getState().status === 'on';
    if (session) {
      await this.context.messages.runOrLog('saveLiveState', () =>
        this.context.storage.sessions.saveLiveState(session, isVpnActive),
      );
    }
  }
}
