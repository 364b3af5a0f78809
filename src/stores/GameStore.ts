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
  private readonly unsavedPlays: { gameId: string; playedAt: Date }[] = [];

  constructor(private readonly context: StoreContext) {}

  async loadGames(): Promise<void> {
    this.showGames(await this.context.storage.games.listGames());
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
        this.showGames(await storage.games.saveAppDetails(changedApps));
      }
    });
  }

  /** Queries again for a game that is marked Missing, which may have been installed since. */
  async isStillMissing(packageName: string): Promise<boolean> {
    if (this.state.getState().missingPackages.has(packageName)) {
      await this.refreshAppDetails();
    }
    return this.state.getState().missingPackages.has(packageName);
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

  async removeGame({ id }: GameEntry): Promise<void> {
    const { entries } = this.state.getState();
    const game = this.findGameById(id);
    if (game && (await this.changeGames([], [game]))) {
      this.context.messages.showMessage(`${game.label} removed`, {
        action: { label: 'Undo', onPress: () => this.restoreGame(game, entries.indexOf(game)) },
      });
    }
  }

  moveGame(id: string, toIndex: number): Promise<boolean> {
    return this.write(games => {
      const otherGames = this.state.getState().entries.filter(game => game.id !== id);
      return games.saveOrder(insertId(otherGames, id, toIndex));
    });
  }

  recordPlay(game: GameEntry): Promise<void> {
    this.unsavedPlays.push({ gameId: game.id, playedAt: new Date() });
    return this.savePlays();
  }

  /** The game is on screen by now, so a failure shows no message and the next call retries. */
  savePlays(): Promise<void> {
    const { storage, messages } = this.context;
    return this.writes.run(() =>
      messages.runOrLog('recordPlay', async () => {
        while (this.unsavedPlays.length > 0) {
          const [{ gameId, playedAt }] = this.unsavedPlays;
          this.showGames(await storage.games.recordPlay(gameId, playedAt));
          this.unsavedPlays.shift();
        }
      }),
    );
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

  private async restoreGame(game: GameEntry, index: number): Promise<void> {
    await this.write(games => {
      const { entries } = this.state.getState();
      const otherGames = entries.filter(other => other.packageName !== game.packageName);
      return games.restoreGame(game, insertId(otherGames, game.id, index));
    });
    await this.refreshAppDetails();
  }

  private showGames(storedEntries: GameEntry[]): void {
    this.state.setState(({ entries }) => ({ entries: reuseUnchanged(entries, storedEntries) }));
  }

  private write(change: (games: GameRepository) => Promise<GameEntry[]>): Promise<boolean> {
    const { storage, messages } = this.context;
    return this.writes.run(() =>
      messages.runOrReport(SAVE_FAILED, async () => this.showGames(await change(storage.games))),
    );
  }
}

/** The ids of `games`, with `id` at `index`. */
function insertId(games: GameEntry[], id: string, index: number): string[] {
  const ids = games.map(game => game.id);
  return [...ids.slice(0, index), id, ...ids.slice(index)];
}
