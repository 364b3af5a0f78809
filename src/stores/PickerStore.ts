import { createStore } from 'zustand';
import type { InstalledApp } from '../types/apps';
import { getErrorCode } from '../types/errors';
import type { LoadStatus } from '../types/loadStatus';
import { toSearchKey } from '../utils/toSearchKey';
import { UriCache } from '../utils/UriCache';
import type { GameStore } from './GameStore';
import type { StoreContext } from './StoreContext';

export interface PickerApp extends InstalledApp {
  searchKey: string;
}

interface PickerState {
  status: LoadStatus | 'denied';
  /** Sorted by label. */
  apps: PickerApp[];
  /** Package names, in selection order. */
  selection: ReadonlySet<string>;
}

const INITIAL_STATE: PickerState = { status: 'loading', apps: [], selection: new Set() };

/** The Add Games picker. */
export class PickerStore {
  readonly state = createStore<PickerState>(() => INITIAL_STATE);
  readonly icons = new UriCache(
    async packageName => (await this.context.services.launcher.loadIcon(packageName)).uri,
  );

  constructor(
    private readonly context: StoreContext,
    private readonly games: GameStore,
  ) {
    // Undo can restore a game while the picker is open. Unchecked, Save would remove it again.
    games.state.subscribe(({ entries }, previous) => {
      if (entries.length > previous.entries.length) {
        const previousPackages = new Set(previous.entries.map(game => game.packageName));
        const packageNames = entries.map(game => game.packageName);
        this.setSelected(
          packageNames.filter(name => !previousPackages.has(name)),
          true,
        );
      }
    });
  }

  async openPicker(): Promise<void> {
    const { services, messages } = this.context;
    this.state.setState(INITIAL_STATE);
    await messages.runOrLog('requestAppVisibility', () =>
      services.permissions.requestAppVisibility(),
    );
    await this.loadApps();
  }

  closePicker(): void {
    this.icons.clear();
    this.state.setState(INITIAL_STATE);
  }

  /** The player may have granted the permission in the system settings. */
  async retryIfDenied(): Promise<void> {
    if (this.state.getState().status === 'denied') {
      await this.loadApps();
    }
  }

  setSelected(packageNames: string[], isSelected: boolean): void {
    const selection = new Set(this.state.getState().selection);
    packageNames.forEach(name => (isSelected ? selection.add(name) : selection.delete(name)));
    this.state.setState({ selection });
  }

  hasChanges(): boolean {
    const [addedApps, removedGames] = this.getChanges();
    return addedApps.length + removedGames.length > 0;
  }

  saveSelection(): Promise<boolean> {
    return this.games.changeGames(...this.getChanges());
  }

  /** A saved game that is not listed, such as a missing one, is never removed. */
  private getChanges(): Parameters<GameStore['changeGames']> {
    const { apps, selection } = this.state.getState();
    const { entries } = this.games.state.getState();
    const listedApps = new Map(apps.map(app => [app.packageName, app]));
    const savedPackages = new Set(entries.map(game => game.packageName));
    return [
      [...selection]
        .filter(name => !savedPackages.has(name))
        .flatMap(name => listedApps.get(name) ?? []),
      entries.filter(
        ({ packageName }) => listedApps.has(packageName) && !selection.has(packageName),
      ),
    ];
  }

  private async loadApps(): Promise<void> {
    try {
      const apps = (await this.context.services.launcher.listApps())
        .map(app => ({ ...app, searchKey: toSearchKey(app.label) }))
        .sort(compareBySearchKey);
      // The late result of an earlier visit must not reset the selection.
      if (this.state.getState().status === 'ready') {
        return;
      }
      const listedPackages = new Set(apps.map(app => app.packageName));
      const savedPackages = this.games.state.getState().entries.map(game => game.packageName);
      const selection = new Set(savedPackages.filter(name => listedPackages.has(name)));
      this.state.setState({ status: 'ready', apps, selection });
    } catch (error) {
      this.context.messages.logFailure('listApps failed.', error);
      this.state.setState({
        status: getErrorCode(error) === 'VISIBILITY_DENIED' ? 'denied' : 'error',
      });
    }
  }
}

/** Avoids localeCompare, which calls into Java for each pair on Android. */
function compareBySearchKey(first: PickerApp, second: PickerApp): number {
  if (first.searchKey === second.searchKey) {
    return 0;
  }
  return first.searchKey < second.searchKey ? -1 : 1;
}
