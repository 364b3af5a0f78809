import type { SqlRow } from '../services/DatabaseService';
import type { AppDetails, InstalledApp } from '../types/apps';
import { type GameEntry, gameEntrySchema, type GameProfile } from '../types/game';
import type { ToolOverrides } from '../types/tools';
import { createId } from '../utils/createId';
import type { Database, Statement } from './Database';
import { parseJsonColumn, parseRows, toSqlValue } from './rows';

const SELECT_GAMES = 'SELECT * FROM GameEntry ORDER BY sortOrder, addedAt';
const UPDATE_ORDER =
  'UPDATE GameEntry SET sortOrder = item.key FROM json_each(?) AS item WHERE GameEntry.id = item.value';

/**
 * Each write returns the games as they are stored afterwards. Lists are bound as one JSON
 * parameter, so the statement count does not grow with their size.
 */
export class GameRepository {
  constructor(private readonly database: Database) {}

  async listGames(): Promise<GameEntry[]> {
    return parseGames(await this.database.execute(SELECT_GAMES));
  }

  /** Appends `addedApps` in order and deletes `removedIds`. */
  changeGames(addedApps: InstalledApp[], removedIds: string[]): Promise<GameEntry[]> {
    const additions = addedApps.map(({ packageName, label }) => ({
      id: createId(),
      packageName,
      label,
    }));
    return this.writeAndList(
      [
        'DELETE FROM GameEntry WHERE id IN (SELECT value FROM json_each(?))',
        [toSqlValue(removedIds)],
      ],
      [
        `INSERT OR IGNORE INTO GameEntry (id, packageName, label, sortOrder, addedAt)
         SELECT value ->> 'id', value ->> 'packageName', value ->> 'label',
                key + (SELECT COALESCE(MAX(sortOrder) + 1, 0) FROM GameEntry), ?
         FROM json_each(?)`,
        [new Date().toISOString(), toSqlValue(additions)],
      ],
    );
  }

  /** Replaces an entry that was added for the same package after the removal of `game`. */
  restoreGame(game: GameEntry, orderedIds: string[]): Promise<GameEntry[]> {
    return this.writeAndList(
      [
        `REPLACE INTO GameEntry (id, packageName, label, iconCacheUri, accentColor,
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
      ],
      [UPDATE_ORDER, [toSqlValue(orderedIds)]],
    );
  }

  saveOrder(orderedIds: string[]): Promise<GameEntry[]> {
    return this.writeAndList([UPDATE_ORDER, [toSqlValue(orderedIds)]]);
  }

  saveAppDetails(apps: AppDetails[]): Promise<GameEntry[]> {
    return this.writeAndList([
      `UPDATE GameEntry
       SET label = value ->> '$.label',
           iconCacheUri = value ->> '$.icon.uri',
           accentColor = value ->> '$.icon.accentColor'
       FROM json_each(?) WHERE packageName = value ->> '$.packageName'`,
      [toSqlValue(apps)],
    ]);
  }

  recordPlay(id: string, playedAt: Date): Promise<GameEntry[]> {
    return this.writeAndList([
      'UPDATE GameEntry SET lastPlayedAt = ?, playCount = playCount + 1 WHERE id = ?',
      [playedAt.toISOString(), id],
    ]);
  }

  saveToolOverrides(id: string, overrides: ToolOverrides): Promise<GameEntry[]> {
    return this.writeAndList([
      'UPDATE GameEntry SET overrideJson = ? WHERE id = ?',
      [toSqlValue(overrides), id],
    ]);
  }

  saveProfile(id: string, profile: GameProfile): Promise<GameEntry[]> {
    return this.writeAndList([
      'UPDATE GameEntry SET profileJson = ? WHERE id = ?',
      [toSqlValue(profile), id],
    ]);
  }

  /** The read is part of the transaction, so a rejection means that nothing was stored. */
  private async writeAndList(...writes: Statement[]): Promise<GameEntry[]> {
    return parseGames(await this.database.executeAll([...writes, [SELECT_GAMES]]));
  }
}

function parseGames(rows: SqlRow[]): GameEntry[] {
  return parseRows(
    gameEntrySchema,
    rows.map(row => ({
      ...row,
      toolOverrides: parseJsonColumn(row.overrideJson ?? '{}'),
      profile: parseJsonColumn(row.profileJson ?? '{}'),
    })),
  );
}
