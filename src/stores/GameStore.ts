import { createStore } from 'zustand';
import { SAVE_FAILED } from '../constants/errorMessages';
import type { GameRepository } from '../storage/GameRepository';
import type { InstalledApp } from '../types/apps';
import type { GameEntry, GameProfile } from '../types/game';
import type { ToolOverrides } from '../types/tools';
import { SerialQueue } from '../utils/concurrency';
import { reuseUnchanged } from '../utils/equality';
import type { StoreContext } from './StoreContext';

interface GameState {
  entries: GameEntry[];
  /** Packages that the last successful query reported as not installed. */
  missingPackages: ReadonlySet<string>;
}

/** My Games. Each write returns whether it succeeded. */
export class GameStore {
  readonly state = createStore<GameState>(() => ({ entries: [], missingPackages: new Set() }));
  private readonly writes = new SerialQueue();

  constructor(private readonly context: StoreContext) {}

  async loadGames(): Promise<void> {
    const storedEntries = await this.context.storage.games.listGames();
    this.state.setState(({ entries }) => ({ entries: reuseUnchanged(entries, storedEntries) }));
  }

  findGame(packageName: string): GameEntry | undefined {
    return this.state.getState().entries.find(game => game.packageName === packageName);
  }

  /** Refreshes labels, icons and Missing marks. A failed query changes nothing. */
  refreshAppDetails(): Promise<void> {
    const { services, storage, messages } = this.context;
    return messages.runOrLog('describeApps', async () => {
      const games = new Map(this.state.getState().entries.map(game => [game.packageName, game]));
      const apps = await services.launcher.describeApps([...games.keys()]);
      const missingPackages = new Set(games.keys());
      apps.forEach(app => missingPackages.delete(app.packageName));
      this.state.setState({ missingPackages });

      const changedApps = apps.filter(({ packageName, label, icon }) => {
        const game = games.get(packageName);
        return game?.label !== label || game.iconCacheUri !== (icon?.uri ?? null);
      });
      if (changedApps.length > 0) {
        await storage.games.saveAppDetails(changedApps);
        await this.loadGames();
      }
    });
  }

  markMissing(packageName: string): void {
    this.state.setState(({ missingPackages }) => ({
      missingPackages: new Set(missingPackages).add(packageName),
    }));
  }

  async changeGames(addedApps: InstalledApp[], removedGames: GameEntry[]): Promise<boolean> {
    const removedIds = removedGames.map(game => game.id);
    const isSaved = await this.write(games => games.changeGames(addedApps, removedIds));
    if (isSaved && addedApps.length > 0) {
      this.refreshAppDetails();
    }
    return isSaved;
  }

  async removeGame(game: GameEntry): Promise<void> {
    if (await this.changeGames([], [game])) {
      this.context.messages.showMessage(`${game.label} removed`, {
        action: { label: 'Undo', onPress: () => this.write(games => games.restoreGame(game)) },
      });
    }
  }

  moveGame(id: string, toIndex: number): Promise<boolean> {
    return this.write(games => {
      const ids = this.state.getState().entries.map(game => game.id);
      const otherIds = ids.filter(otherId => otherId !== id);
      return games.saveOrder([...otherIds.slice(0, toIndex), id, ...otherIds.slice(toIndex)]);
    });
  }

  recordPlay(game: GameEntry): Promise<boolean> {
    return this.write(games => games.recordPlay(game.id, new Date()));
  }

  /** An undefined value removes that override. */
  saveToolOverrides(id: string, changes: ToolOverrides): Promise<boolean> {
    return this.write(games =>
      games.saveToolOverrides(id, { ...this.findGameById(id)?.toolOverrides, ...changes }),
    );
  }

  /** An undefined value removes that override. */
  saveProfile(id: string, changes: GameProfile): Promise<boolean> {
    return this.write(games =>
      games.saveProfile(id, { ...this.findGameById(id)?.profile, ...changes }),
    );
  }

  private findGameById(id: string): GameEntry | undefined {
    return this.state.getState().entries.find(game => game.id === id);
  }

  private write(change: (games: GameRepository) => Promise<void>): Promise<boolean> {
    return this.writes.run(() =>
      this.context.messages.runOrReport(SAVE_FAILED, async () => {
        await change(this.context.storage.games);
        await this.loadGames();
      }),
    );
  }
}
