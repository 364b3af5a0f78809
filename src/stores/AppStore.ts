import { createStore } from 'zustand';
import { NewerDatabaseError } from '../storage/Database';
import type { LoadStatus } from '../types/loadStatus';
import { formatCount } from '../utils/format';
import type { FeatureStores } from './createFeatureStores';
import type { StoreContext } from './StoreContext';
import type { SurfaceStore } from './SurfaceStore';

interface AppState {
  status: LoadStatus | 'newerDatabase';
  isOnboarded: boolean;
  isClearingData: boolean;
}

/** The work that spans every store: start, resume and Clear all data. */
export class AppStore {
  readonly state = createStore<AppState>(() => ({
    status: 'loading',
    isOnboarded: false,
    isClearingData: false,
  }));

  constructor(
    private readonly context: StoreContext,
    private readonly surfaces: SurfaceStore,
    private readonly stores: FeatureStores,
  ) {
    surfaces.onAppResumed(() => this.runIfReady(() => this.resumeApp()));
    context.services.shortcuts.onLaunchRequested(() =>
      this.runIfReady(() => stores.shortcuts.handleLaunchRequest()),
    );
  }

  /** Also retries after a failure. Home does not wait for the installed-app query. */
  async startApp(): Promise<void> {
    const { messages } = this.context;
    this.state.setState({ status: 'loading' });
    if (!(await this.loadStoredData())) {
      return;
    }
    await Promise.all([
      messages.runOrLog('loadSurface', () => this.surfaces.loadSurface()),
      messages.runOrLog('recoverSessions', () => this.stores.sessions.recoverSessions()),
    ]);
    this.state.setState({ status: 'ready' });
    await Promise.all([this.stores.shortcuts.handleLaunchRequest(), this.refreshDeviceState()]);
  }

  async completeOnboarding(): Promise<void> {
    this.state.setState({ isOnboarded: true });
    await this.context.storage.flags.setFlag('onboardingDone');
  }

  async clearAllData({ deletesCaptures }: { deletesCaptures: boolean }): Promise<void> {
    const { services, storage, messages } = this.context;
    if (this.state.getState().isClearingData) {
      return;
    }
    this.state.setState({ isClearingData: true });
    await messages.runOrReport('Couldn’t clear everything. Try again.', async () => {
      await this.stopNativeWork();
      // An earlier message can offer Undo for erased data, or call a deleted video saved.
      messages.clearMessage();
      if (deletesCaptures) {
        await this.deleteCaptureFiles();
      }
      await storage.database.resetTables();
      try {
        await services.launcher.clearIconCache();
        await services.mediaLibrary.clearCache();
        await storage.flags.clearFlags();
      } finally {
        await this.stores.gallery.filterByKind(null);
        await this.stores.history.openHistory();
        await this.loadStoredData();
      }
    });
    this.state.setState({ isClearingData: false });
  }

  private runIfReady(action: () => Promise<void>): void {
    if (this.state.getState().status === 'ready') {
      action();
    }
  }

  /** Returns whether it succeeded. A failure replaces the screens with an error state. */
  private async loadStoredData(): Promise<boolean> {
    try {
      const [isOnboarded] = await Promise.all([
        this.context.storage.flags.hasFlag('onboardingDone'),
        this.stores.settings.loadSettings(),
        this.stores.games.loadGames(),
        this.stores.dns.loadProfiles(),
      ]);
      this.state.setState({ isOnboarded });
      return true;
    } catch (error) {
      this.state.setState({
        status: error instanceof NewerDatabaseError ? 'newerDatabase' : 'error',
      });
      return false;
    }
  }

  private async resumeApp(): Promise<void> {
    await Promise.all([
      this.context.messages.runOrLog('loadSession', () => this.stores.sessions.loadSession()),
      this.stores.picker.retryIfDenied(),
      this.stores.games.savePlays(),
      this.refreshDeviceState(),
    ]);
  }

  private async refreshDeviceState(): Promise<void> {
    const { messages } = this.context;
    const { permissions, capture, vpn, gallery, games } = this.stores;
    await Promise.all([
      messages.runOrLog('permissions.getStatus', () => permissions.loadStatus()),
      messages.runOrLog('capture.getState', () => capture.loadState()),
      vpn.refreshState(),
      gallery.importCaptures(),
      games.refreshAppDetails(),
    ]);
  }

  /** Also settles what the stopped work produced, so that none of it arrives after the reset. */
  private async stopNativeWork(): Promise<void> {
    const { overlay, capture, vpn } = this.context.services;
    await overlay.endSession();
    await capture.stopRecording();
    await vpn.stopTunnel();
    await this.stores.sessions.discardSummaries();
    await this.stores.gallery.discardFinishedCaptures();
  }

  private async deleteCaptureFiles(): Promise<void> {
    const { mediaLibrary } = this.context.services;
    const uris = await mediaLibrary.listUris();
    const remainingCount = uris.length - (await mediaLibrary.deleteFiles(uris)).length;
    if (remainingCount > 0) {
      this.context.messages.showMessage(
        `Couldn’t delete ${formatCount(remainingCount, 'capture')}. Try your Gallery app.`,
      );
    }
  }
}
