import type { AppDetails, InstalledApp } from '../types/apps';
import { type GameEntry, gameEntrySchema, type GameProfile } from '../types/game';
import type { ToolOverrides } from '../types/tools';
import { createId } from '../utils/createId';
import type { Database } from './Database';
import { parseJsonColumn, parseRows, toSqlValue } from './rows';

/** Lists are bound as one JSON parameter, so the statement count does not grow with their size. */
export class GameRepository {
  constructor(private readonly database: Database) {}

  async listGames(): Promise<GameEntry[]> {
    const rows = await this.database.execute('SELECT * FROM GameEntry ORDER BY sortOrder, addedAt');
    return parseRows(
      gameEntrySchema,
      rows.map(row => ({
        ...row,
        toolOverrides: parseJsonColumn(row.overrideJson ?? '{}'),
        profile: parseJsonColumn(row.profileJson ?? '{}'),
      })),
    );
  }

  /** Appends `addedApps` in order and deletes `removedIds`, in one transaction. */
  changeGames(addedApps: InstalledApp[], removedIds: string[]): Promise<void> {
    const additions = addedApps.map(({ packageName, label }) => ({
      id: createId(),
      packageName,
      label,
    }));
    return this.database.runTransaction(async transaction => {
      await transaction.execute(
        'DELETE FROM GameEntry WHERE id IN (SELECT value FROM json_each(?))',
        [toSqlValue(removedIds)],
      );
      await transaction.execute(
        `INSERT OR IGNORE INTO GameEntry (id, packageName, label, sortOrder, addedAt)
         SELECT value ->> 'id', value ->> 'packageName', value ->> 'label',
                key + (SELECT COALESCE(MAX(sortOrder) + 1, 0) FROM GameEntry), ?
         FROM json_each(?)`,
        [new Date().toISOString(), toSqlValue(additions)],
      );
    });
  }

  async restoreGame(game: GameEntry): Promise<void> {
    await this.database.execute(
      `INSERT OR IGNORE INTO GameEntry (id, packageName, label, iconCacheUri, accentColor,
         sortOrder, addedAt, lastPlayedAt, playCount, overrideJson, profileJson)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        game.id,
        game.packageName,
        game.label,
        game.iconCacheUri,
        game.accentColor,
        game.sortOrder,
        game.addedAt,
        game.lastPlayedAt,
        game.playCount,
        game.toolOverrides,
        game.profile,
      ].map(toSqlValue),
    );
  }

  async saveOrder(orderedIds: string[]): Promise<void> {
    await this.database.execute(
      'UPDATE GameEntry SET sortOrder = item.key FROM json_each(?) AS item WHERE GameEntry.id = item.value',
      [toSqlValue(orderedIds)],
    );
  }

  async saveAppDetails(apps: AppDetails[]): Promise<void> {
    await this.database.execute(
      `UPDATE GameEntry
       SET label = value ->> '$.label',
           iconCacheUri = value ->> '$.icon.uri',
           accentColor = value ->> '$.icon.accentColor'
       FROM json_each(?) WHERE packageName = value ->> '$.packageName'`,
      [toSqlValue(apps)],
    );
  }

  async recordPlay(id: string, playedAt: Date): Promise<void> {
    await this.database.execute(
      'UPDATE GameEntry SET lastPlayedAt = ?, playCount = playCount + 1 WHERE id = ?',
      [playedAt.toISOString(), id],
    );
  }

  async saveToolOverrides(id: string, overrides: ToolOverrides): Promise<void> {
    await this.database.execute('UPDATE GameEntry SET overrideJson = ? WHERE id = ?', [
      toSqlValue(overrides),
      id,
    ]);
  }

  async saveProfile(id: string, profile: GameProfile): Promise<void> {
    await this.database.execute('UPDATE GameEntry SET profileJson = ? WHERE id = ?', [
      toSqlValue(profile),
      id,
    ]);
  }
}
