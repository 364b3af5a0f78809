import { DNS_PRESETS } from '../constants/dnsPresets';
import { type DnsProfile, dnsProfileSchema } from '../types/dns';
import type { DnsServer } from '../types/vpn';
import type { Database } from './Database';
import { parseRows } from './rows';

export class DnsRepository {
  constructor(private readonly database: Database) {}

  async listProfiles(): Promise<DnsProfile[]> {
    const rows = await this.database.execute('SELECT * FROM DnsProfile ORDER BY rowid');
    return parseRows(dnsProfileSchema, rows);
  }

  /** A changed primary address discards the measured latency. */
  async saveProfile(id: string, { name, primary, secondary }: DnsServer): Promise<void> {
    await this.database.execute(
      `INSERT INTO DnsProfile (id, name, "primary", secondary) VALUES (?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         name = excluded.name,
         "primary" = excluded."primary",
         secondary = excluded.secondary,
         lastLatencyMs = IIF("primary" = excluded."primary", lastLatencyMs, NULL)`,
      [id, name, primary, secondary],
    );
  }

  /** Deleting the selected profile selects the first preset. */
  deleteProfile(id: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      await transaction.execute('DELETE FROM DnsProfile WHERE id = ? AND isPreset <> 1', [id]);
      await transaction.execute(
        `UPDATE DnsProfile SET isSelected = 1
         WHERE id = ? AND NOT EXISTS (SELECT 1 FROM DnsProfile WHERE isSelected = 1)`,
        [DNS_PRESETS[0].id],
      );
    });
  }

  async selectProfile(id: string): Promise<void> {
    await this.database.execute('UPDATE DnsProfile SET isSelected = (id = ?)', [id]);
  }

  async saveLatency(id: string, latencyMs: number): Promise<void> {
    await this.database.execute('UPDATE DnsProfile SET lastLatencyMs = ? WHERE id = ?', [
      latencyMs,
      id,
    ]);
  }
}
