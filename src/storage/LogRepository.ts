import { LOG_MAX_ENTRIES } from '../constants/limits';
import { type LogEntry, logEntrySchema } from '../types/log';
import type { Database } from './Database';
import { parseRows } from './rows';

export class LogRepository {
  constructor(private readonly database: Database) {}

  /** Newest first. */
  async listEntries(): Promise<LogEntry[]> {
    const rows = await this.database.execute('SELECT * FROM LogEntry ORDER BY id DESC');
    return parseRows(logEntrySchema, rows);
  }

  /** Writes nothing while diagnostics are off. Never rejects: logging must not fail an action. */
  async appendEntry(message: string): Promise<void> {
    const write = this.database.executeAll([
      [
        `INSERT INTO LogEntry (createdAt, message) SELECT ?, ?
         WHERE NOT EXISTS (SELECT 1 FROM GameModeSettings WHERE diagnosticsOn = 0)`,
        [new Date().toISOString(), message],
      ],
      ['DELETE FROM LogEntry WHERE id <= (SELECT MAX(id) FROM LogEntry) - ?', [LOG_MAX_ENTRIES]],
    ]);
    await Promise.allSettled([write]);
  }

  async clearEntries(): Promise<void> {
    await this.database.execute('DELETE FROM LogEntry');
  }
}
