import type { SqlDriver, SqlValue } from '../../src/services/DatabaseService';
import { Database } from '../../src/storage/Database';
import { GameRepository } from '../../src/storage/GameRepository';
import { SettingsRepository } from '../../src/storage/SettingsRepository';
import type { InstalledApp } from '../../src/types/apps';
import { splitByDay } from '../../src/utils/playTime';
import { type DurableState, INITIAL_DURABLE_STATE } from '../fakes/deviceState';
import { createMediaFile } from '../fakes/fakeMediaLibrary';
import type { FakeAssets } from '../fakes/support';
import { LONG_LABELS, repeatApps, SAMPLE_GAMES, SAMPLE_OTHER_APPS } from './sampleApps';
import type { Scenario } from './scenarios';

type Row = Record<string, SqlValue>;

const MINUTE_MS = 60_000;
const SESSION_INTERVAL_MS = 11 * 60 * MINUTE_MS;
const SESSION_MINUTES = [72, 18, 95, 41, 24, 12, 66, 43, 9, 14, 47];
const VIDEO_SECONDS = [161, 38, 12, 754, 95];
const CAPTURES_PER_SESSION = 2;

/** Fills the database behind `driver` and returns the matching state of the phone. */
export async function seedScenario(
  scenario: Scenario,
  driver: SqlDriver,
  assets: FakeAssets,
): Promise<DurableState> {
  const games = repeatApps(SAMPLE_GAMES, scenario.installedGameCount).map((game, index) =>
    scenario.hasLongLabels ? { ...game, label: LONG_LABELS[index] ?? game.label } : game,
  );
  const state: DurableState = {
    ...INITIAL_DURABLE_STATE,
    installedApps: [...games, ...repeatApps(SAMPLE_OTHER_APPS, scenario.otherAppCount)],
    keyValues: { onboardingDone: String(scenario.isOnboarded) },
  };
  if (scenario.savedGameCount === 0) {
    return state;
  }

  const database = new Database({ openDatabase: async () => driver });
  const savedGames = games.slice(0, scenario.savedGameCount);
  const mediaFiles = Array.from({ length: scenario.captureCount }, (_, index) =>
    createMediaFile(`capture-${index}`, index % 2 === 0 ? 'video' : 'screenshot', assets),
  );
  await new GameRepository(database).changeGames(savedGames, []);
  await new SettingsRepository(database).saveSettings({ enabled: true });
  // The last game stays unplayed.
  await seedSessions(database, savedGames.slice(0, -1), scenario.sessionCount);
  await insertRows(database, 'CaptureFile', mediaFiles.map(createCaptureRow));
  const permissions = {
    overlay: true,
    usageAccess: true,
    writeSettings: true,
    doNotDisturb: true,
    notifications: true,
    recordAudio: true,
    isLowRamDevice: false,
  };
  return { ...state, mediaFiles, permissions };
}

function getSessionStartMs(index: number): number {
  return Date.now() - 80 * MINUTE_MS - index * SESSION_INTERVAL_MS;
}

async function seedSessions(
  database: Database,
  games: InstalledApp[],
  count: number,
): Promise<void> {
  const sessions: Row[] = [];
  const days: Row[] = [];
  for (let index = 0; index < count; index += 1) {
    const { packageName, label } = games[index % games.length];
    const playMs = SESSION_MINUTES[index % SESSION_MINUTES.length] * MINUTE_MS;
    const startMs = getSessionStartMs(index);
    const sessionId = `session-${index}`;
    sessions.push({
      id: sessionId,
      packageName,
      gameLabel: label,
      state: 'ended',
      startedAt: new Date(startMs).toISOString(),
      endedAt: new Date(startMs + playMs).toISOString(),
      playMs,
      batteryUsedPct: index % 4 === 2 ? null : Math.ceil(playMs / MINUTE_MS / 5),
      peakBatteryTempC: 34.2 + ((index * 3) % 8),
    });
    days.push(
      ...splitByDay([{ startMs, endMs: startMs + playMs }]).map(day => ({ ...day, sessionId })),
    );
  }
  await insertRows(database, 'Session', sessions);
  await insertRows(database, 'SessionDay', days);
  await database.execute(
    `UPDATE GameEntry SET lastPlayedAt = played.lastStart, playCount = played.count
     FROM (SELECT packageName, MAX(startedAt) AS lastStart, COUNT(*) AS count
           FROM Session GROUP BY packageName) AS played
     WHERE played.packageName = GameEntry.packageName`,
  );
}

function createCaptureRow({ uri, kind }: DurableState['mediaFiles'][number], index: number): Row {
  const sessionIndex = Math.floor(index / CAPTURES_PER_SESSION);
  const durationSec = kind === 'video' ? VIDEO_SECONDS[sessionIndex % VIDEO_SECONDS.length] : null;
  const offsetMs = (durationSec === null ? 4 : 9) * MINUTE_MS;
  return {
    id: `capture-${index}`,
    kind,
    uri,
    createdAt: new Date(getSessionStartMs(sessionIndex) + offsetMs).toISOString(),
    durationSec,
    sizeBytes: durationSec === null ? 2_100_000 : durationSec * 733_000,
    sessionId: `session-${sessionIndex}`,
  };
}

async function insertRows(database: Database, table: string, rows: Row[]): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]);
  await database.execute(
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map(column => `value ->> '${column}'`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
