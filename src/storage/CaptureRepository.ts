import type { CaptureKind, CaptureResult } from '../types/capture';
import { type CaptureFile, captureFileSchema } from '../types/captureFile';
import type { Database } from './Database';
import { type Page, parsePage, parseRows, toSqlValue } from './rows';

const SELECT_CAPTURES = `SELECT CaptureFile.*, gameLabel
  FROM CaptureFile LEFT JOIN Session ON Session.id = sessionId`;

export class CaptureRepository {
  constructor(private readonly database: Database) {}

  /** Newest first. A null `kind` lists both kinds. */
  async listCaptures(kind: CaptureKind | null, limit: number): Promise<Page<CaptureFile>> {
    const rows = await this.database.execute(
      `${SELECT_CAPTURES} WHERE kind = COALESCE(?, kind) ORDER BY createdAt DESC LIMIT ?`,
      [kind, limit + 1],
    );
    return parsePage(captureFileSchema, rows, limit);
  }

  async listSessionCaptures(sessionId: string): Promise<CaptureFile[]> {
    const rows = await this.database.execute(
      `${SELECT_CAPTURES} WHERE sessionId = ? ORDER BY createdAt`,
      [sessionId],
    );
    return parseRows(captureFileSchema, rows);
  }

  /** Idempotent: native code delivers a capture again until it is acknowledged. */
  async saveCapture(capture: CaptureResult): Promise<void> {
    const { id, kind, uri, createdAtMs, durationSec, sizeBytes, sessionId } = capture;
    await this.database.execute(
      `REPLACE INTO CaptureFile (id, kind, uri, createdAt, durationSec, sizeBytes, sessionId)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, kind, uri, new Date(createdAtMs).toISOString(), durationSec, sizeBytes, sessionId],
    );
  }

  async deleteCapture(id: string): Promise<void> {
    await this.database.execute('DELETE FROM CaptureFile WHERE id = ?', [id]);
  }

  async deleteCapturesExcept(existingUris: string[]): Promise<void> {
    await this.database.execute(
      'DELETE FROM CaptureFile WHERE uri NOT IN (SELECT value FROM json_each(?))',
      [toSqlValue(existingUris)],
    );
  }
}
