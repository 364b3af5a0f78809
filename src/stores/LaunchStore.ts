import { createStore } from 'zustand';
import { ERROR_MESSAGES } from '../constants/errorMessages';
import { getErrorCode } from '../types/errors';
import type { GameEntry } from '../types/game';
import type { PermissionStatus } from '../types/permissions';
import { createId } from '../utils/createId';
import { buildSessionConfig } from '../utils/sessionConfig';
import { getSessionInputs, type SessionInputStores } from './getSessionInputs';
import type { PermissionStore } from './PermissionStore';
import type { SessionStore } from './SessionStore';
import type { StoreContext } from './StoreContext';
import type { VpnStore } from './VpnStore';

interface LaunchPrompt {
  /** `overlay` asks for the overlay permission; `offer` for usage access and notifications. */
  kind: 'overlay' | 'offer';
  game: GameEntry;
}

/** A `direct` launch opens the game without a session. */
type LaunchMode = 'gameMode' | 'direct';

interface LaunchState {
  prompt: LaunchPrompt | null;
  launchingGameId: string | null;
}

interface LaunchDependencies extends SessionInputStores {
  permissions: PermissionStore;
  sessions: SessionStore;
  vpn: VpnStore;
}

/** The steps from a tap on a game to the game on screen. */
export class LaunchStore {
  readonly state = createStore<LaunchState>(() => ({ prompt: null, launchingGameId: null }));

  constructor(
    private readonly context: StoreContext,
    private readonly stores: LaunchDependencies,
  ) {
    stores.permissions.state.subscribe(status => {
      const { prompt } = this.state.getState();
      if (prompt && isGranted(prompt.kind, status)) {
        this.launchWithGameMode(prompt.game);
      }
    });
  }

  launchGame(game: GameEntry): Promise<void> {
    const { enabled, autoEnableOnLaunch } = this.stores.settings.getSettings();
    return enabled || autoEnableOnLaunch
      ? this.launchWithGameMode(game)
      : this.launchWithoutSession(game);
  }

  launchWithGameMode(game: GameEntry): Promise<void> {
    return this.runLaunch(game, 'gameMode', async () => {
      const { flags } = this.context.storage;
      const { profile } = getSessionInputs(this.stores, game.packageName);
      const status = await this.stores.permissions.loadStatus();
      if (profile.hasOverlay && !isGranted('overlay', status)) {
        this.state.setState({ prompt: { kind: 'overlay', game } });
      } else if (!isGranted('offer', status) && !(await flags.hasFlag('permissionOfferShown'))) {
        await flags.setFlag('permissionOfferShown');
        this.state.setState({ prompt: { kind: 'offer', game } });
      } else {
        await this.startSession(game);
      }
    });
  }

  skipOffer(game: GameEntry): Promise<void> {
    return this.runLaunch(game, 'gameMode', () => this.startSession(game));
  }

  launchWithoutSession(game: GameEntry): Promise<void> {
    return this.runLaunch(game, 'direct', async () => {
      await this.endLiveSession();
      await this.context.services.launcher.launchApp(game.packageName);
      await this.stores.games.recordPlay(game);
    });
  }

  dismissPrompt(): void {
    this.state.setState({ prompt: null });
  }

  /** Runs `launch` unless another launch is running, the game is missing or its session is live. */
  private async runLaunch(
    game: GameEntry,
    mode: LaunchMode,
    launch: () => Promise<void>,
  ): Promise<void> {
    if (this.state.getState().launchingGameId !== null) {
      return;
    }
    this.context.messages.clearMessage();
    this.state.setState({ prompt: null, launchingGameId: game.id });
    try {
      if (await this.stores.games.isStillMissing(game.packageName)) {
        this.reportMissingGame(game);
      } else if (this.stores.sessions.getSession()?.packageName === game.packageName) {
        await this.context.services.launcher.launchApp(game.packageName);
      } else {
        await launch();
      }
    } catch (error) {
      this.reportLaunchFailure(game, mode, error);
    } finally {
      this.state.setState({ launchingGameId: null });
    }
  }

  private async startSession(game: GameEntry): Promise<void> {
    const { sessions, vpn, games } = this.stores;
    // The previous session ends first, because its end can stop the tunnel and move the bubble.
    await this.endLiveSession();
    const sessionId = createId();
    const inputs = getSessionInputs(this.stores, game.packageName);
    const ownsTunnel = inputs.profile.startsVpn && vpn.state.getState().status === 'off';
    if (ownsTunnel) {
      await vpn.startTunnel('app', sessionId);
    }
    try {
      await sessions.startSession(game, buildSessionConfig(sessionId, game, inputs));
    } catch (error) {
      if (ownsTunnel) {
        await vpn.stopTunnel();
      }
      throw error;
    }
    if (ownsTunnel && vpn.state.getState().status === 'off') {
      this.context.messages.showMessageOverGame(
        'Playing without Net Optimizer: it couldn’t start.',
      );
    }
    await games.recordPlay(game);
  }

  private async endLiveSession(): Promise<void> {
    if (this.stores.sessions.getSession()) {
      await this.context.services.overlay.endSession();
      await this.stores.sessions.importSummaries();
    }
  }

  private reportLaunchFailure(game: GameEntry, mode: LaunchMode, error: unknown): void {
    const { messages } = this.context;
    const code = getErrorCode(error);
    if (code === 'NOT_INSTALLED') {
      this.reportMissingGame(game);
    } else if (code === 'LAUNCH_FAILED' || mode === 'direct') {
      messages.reportFailure(`Android wouldn’t open ${game.label}.`, error);
    } else {
      messages.reportFailure(`Couldn’t start ${game.label} with Game Mode.`, error, {
        origin: 'app',
        action: { label: 'Play anyway', onPress: () => this.launchWithoutSession(game) },
      });
    }
  }

  private reportMissingGame(game: GameEntry): void {
    const { games } = this.stores;
    games.markMissing(game.packageName);
    this.context.messages.showMessage(ERROR_MESSAGES.NOT_INSTALLED, {
      origin: 'app',
      action: { label: 'Remove', onPress: () => games.removeGame(game) },
    });
  }
}

function isGranted(kind: LaunchPrompt['kind'], status: PermissionStatus): boolean {
  return kind === 'overlay' ? status.overlay : status.usageAccess && status.notifications;
}
