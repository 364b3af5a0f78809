import { DNS_PRESETS } from '../constants/dnsPresets';
import { type DnsProfile, dnsProfileSchema } from '../types/dns';
import type { DnsServer } from '../types/vpn';
import type { Database, Statement } from './Database';
import { parseRows } from './rows';

const SELECT_PROFILES = 'SELECT * FROM DnsProfile ORDER BY rowid';

/** Each write returns the profiles as they are stored afterwards. */
export class DnsRepository {
  constructor(private readonly database: Database) {}

  async listProfiles(): Promise<DnsProfile[]> {
    return parseRows(dnsProfileSchema, await this.database.execute(SELECT_PROFILES));
  }

  /** A changed primary address discards the measured latency. */
  saveProfile(id: string, { name, primary, secondary }: DnsServer): Promise<DnsProfile[]> {
    return this.writeAndList([
      `INSERT INTO DnsProfile (id, name, "primary", secondary) VALUES (?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         name = excluded.name,
         "primary" = excluded."primary",
         secondary = excluded.secondary,
         lastLatencyMs = IIF("primary" = excluded."primary", lastLatencyMs, NULL)`,
      [id, name, primary, secondary],
    ]);
  }

  /** Deleting the selected profile selects the first preset. */
  deleteProfile(id: string): Promise<DnsProfile[]> {
    return this.writeAndList(
      ['DELETE FROM DnsProfile WHERE id = ? AND isPreset <> 1', [id]],
      [
        `UPDATE DnsProfile SET isSelected = 1
         WHERE id = ? AND NOT EXISTS (SELECT 1 FROM DnsProfile WHERE isSelected = 1)`,
        [DNS_PRESETS[0].id],
      ],
    );
  }

  restoreProfile(profile: DnsProfile): Promise<DnsProfile[]> {
    const { id, name, primary, secondary, lastLatencyMs, isSelected } = profile;
    return this.writeAndList(
      [
        `INSERT INTO DnsProfile (id, name, "primary", secondary, lastLatencyMs)
         VALUES (?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
        [id, name, primary, secondary, lastLatencyMs],
      ],
      ['UPDATE DnsProfile SET isSelected = (id = ?) WHERE ?', [id, Number(isSelected)]],
    );
  }

  selectProfile(id: string): Promise<DnsProfile[]> {
    return this.writeAndList(['UPDATE DnsProfile SET isSelected = (id = ?)', [id]]);
  }

  /** Ignores the measurement of an address that the profile no longer has. */
  saveLatency({ id, primary }: DnsProfile, latencyMs: number): Promise<DnsProfile[]> {
    return this.writeAndList([
      'UPDATE DnsProfile SET lastLatencyMs = ? WHERE id = ? AND "primary" = ?',
      [latencyMs, id, primary],
    ]);
  }

  /** The read is part of the transaction, so a rejection means that nothing was stored. */
  private async writeAndList(...writes: Statement[]): Promise<DnsProfile[]> {
    const rows = await this.database.executeAll([...writes, [SELECT_PROFILES]]);
    return parseRows(dnsProfileSchema, rows);
  }
}
