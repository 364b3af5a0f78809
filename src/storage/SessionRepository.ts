import type { GameEntry } from '../types/game';
import {
  type PastSession,
  pastSessionSchema,
  type PlayTime,
  playTimeSchema,
} from '../types/history';
import type { LiveSession, SessionSummary } from '../types/session';
import { splitByDay, sumPlayMs } from '../utils/playTime';
import type { Database } from './Database';
import { type Page, parsePage, parseRows, toSqlValue } from './rows';

const IS_LIVE = "state IN ('starting', 'active')";
const CLEAR_FLAGS = 'vpnActive = 0, touchLocked = 0, rotationLocked = 0';

export class SessionRepository {
  constructor(private readonly database: Database) {}

  async createSession(id: string, game: GameEntry, startedAt: Date): Promise<void> {
    await this.database.execute(
      `INSERT INTO Session (id, gameEntryId, packageName, gameLabel, state, startedAt)
       VALUES (?, ?, ?, ?, 'starting', ?)`,
      [id, game.id, game.packageName, game.label, startedAt.toISOString()],
    );
  }

  async saveLiveState(session: LiveSession, isVpnActive: boolean): Promise<void> {
    const { state, switches, sessionId } = session;
    await this.database.execute(
      `UPDATE Session SET state = ?, vpnActive = ?, touchLocked = ?, rotationLocked = ?
       WHERE id = ? AND ${IS_LIVE}`,
      [state, isVpnActive, switches.touchLock, switches.rotationLock, sessionId].map(toSqlValue),
    );
  }

  /** Idempotent: native code delivers a summary again until it is acknowledged. */
  async saveSummary(summary: SessionSummary): Promise<void> {
    const days = splitByDay(summary.playIntervals);
    await this.database.executeAll([
      [
        `UPDATE Session SET state = ?, endedAt = ?, playMs = ?, batteryUsedPct = ?,
           peakBatteryTempC = ?, ${CLEAR_FLAGS}
         WHERE id = ?`,
        [
          summary.state,
          new Date(summary.endedAtMs).toISOString(),
          sumPlayMs(days),
          summary.batteryUsedPct,
          summary.peakBatteryTempC,
          summary.sessionId,
        ],
      ],
      [
        `REPLACE INTO SessionDay (day, sessionId, playMs)
         SELECT value ->> 'day', Session.id, value ->> 'playMs'
         FROM json_each(?), Session WHERE Session.id = ?`,
        [toSqlValue(days), summary.sessionId],
      ],
    ]);
  }

  /** Closes each session other than `liveSessionId` that is still open and has no summary. */
  async closeOrphans(liveSessionId: string | null): Promise<void> {
    await this.database.execute(
      `UPDATE Session
       SET state = IIF(state = 'starting', 'failed', 'ended'), endedAt = startedAt, ${CLEAR_FLAGS}
       WHERE ${IS_LIVE} AND id IS NOT ?`,
      [liveSessionId],
    );
  }

  /** One row for each game and day from `firstDay` to `lastDay`, oldest first. */
  async listPlayTimes(firstDay: string, lastDay: string): Promise<PlayTime[]> {
    const rows = await this.database.execute(
      `SELECT day, packageName, gameLabel, SUM(SessionDay.playMs) AS playMs
       FROM SessionDay JOIN Session ON Session.id = sessionId
       WHERE day BETWEEN ? AND ? GROUP BY day, packageName ORDER BY day`,
      [firstDay, lastDay],
    );
    return parseRows(playTimeSchema, rows);
  }

  /** Newest first. */
  async listPastSessions(limit: number): Promise<Page<PastSession>> {
    const rows = await this.database.execute(
      `SELECT *, (SELECT COUNT(*) FROM CaptureFile WHERE sessionId = Session.id) AS captureCount
       FROM Session WHERE state = 'ended' ORDER BY startedAt DESC LIMIT ?`,
      [limit + 1],
    );
    return parsePage(pastSessionSchema, rows, limit);
  }
}
