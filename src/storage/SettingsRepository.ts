import * as v from 'valibot';
import { type Crosshair, crosshairSchema } from '../types/crosshair';
import { type Settings, settingsSchema } from '../types/settings';
import type { Database } from './Database';
import { parseJsonColumn, toSqlValue } from './rows';

export class SettingsRepository {
  constructor(private readonly database: Database) {}

  async getSettings(): Promise<Settings> {
    const [row = {}] = await this.database.execute('SELECT * FROM GameModeSettings');
    return v.parse(settingsSchema, {
      ...row,
      tools: parseJsonColumn(row.tools),
      hudLayers: parseJsonColumn(row.hudLayers),
      recordingOptions: parseJsonColumn(row.recordingOptions),
    });
  }

  /** Writes only the columns in `changes`, so a default never overwrites an unreadable value. */
  async saveSettings(changes: Partial<Settings>): Promise<void> {
    const columns = Object.keys(changes);
    await this.database.execute(
      `INSERT INTO GameModeSettings (id, ${columns.join(', ')})
       VALUES (1, ${columns.map(() => '?').join(', ')})
       ON CONFLICT DO UPDATE SET ${columns.map(name => `${name} = excluded.${name}`).join(', ')}`,
      Object.values(changes).map(toSqlValue),
    );
  }

  async getCrosshair(): Promise<Crosshair> {
    const [row = {}] = await this.database.execute(
      'SELECT * FROM CrosshairConfig WHERE isActive = 1',
    );
    return v.parse(crosshairSchema, row);
  }

  async saveCrosshair(crosshair: Crosshair): Promise<void> {
    const { style, color, sizeDp, opacity, offsetX, offsetY } = crosshair;
    await this.database.execute(
      `REPLACE INTO CrosshairConfig (id, style, color, sizeDp, opacity, offsetX, offsetY, isActive)
       VALUES ('global', ?, ?, ?, ?, ?, ?, 1)`,
      [style, color, sizeDp, opacity, offsetX, offsetY],
    );
  }
}
