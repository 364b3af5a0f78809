import { DNS_PRESETS } from '../constants/dnsPresets';
import type { SqlDriver } from '../services/DatabaseService';

type Migration = (transaction: SqlDriver) => Promise<void>;

async function executeAll(transaction: SqlDriver, statements: string[]): Promise<void> {
  for (const statement of statements) {
    await transaction.execute(statement);
  }
}

async function createTables(transaction: SqlDriver): Promise<void> {
  await executeAll(transaction, [
    `CREATE TABLE GameEntry (
      id TEXT PRIMARY KEY,
      packageName TEXT NOT NULL UNIQUE,
      label TEXT NOT NULL,
      iconCacheUri TEXT,
      accentColor TEXT,
      sortOrder INTEGER NOT NULL,
      addedAt TEXT NOT NULL,
      lastPlayedAt TEXT,
      playCount INTEGER NOT NULL DEFAULT 0,
      overrideJson TEXT
    )`,
    `CREATE TABLE GameModeSettings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      enabled INTEGER,
      autoEnableOnLaunch INTEGER,
      tools TEXT,
      hudLayers TEXT,
      showsStatsCard INTEGER,
      defaultBrightness INTEGER,
      defaultVolume INTEGER,
      hapticOn INTEGER,
      bubbleSize INTEGER,
      bubbleOpacity INTEGER,
      bubbleX INTEGER,
      bubbleY INTEGER,
      recordingOptions TEXT,
      diagnosticsOn INTEGER
    )`,
    `CREATE TABLE CrosshairConfig (
      id TEXT PRIMARY KEY,
      style TEXT NOT NULL,
      color TEXT NOT NULL,
      sizeDp INTEGER NOT NULL,
      opacity INTEGER NOT NULL,
      offsetX INTEGER NOT NULL,
      offsetY INTEGER NOT NULL,
      isActive INTEGER NOT NULL
    )`,
    `CREATE TABLE DnsProfile (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL UNIQUE COLLATE NOCASE,
      "primary" TEXT NOT NULL,
      secondary TEXT,
      isPreset INTEGER NOT NULL DEFAULT 0,
      lastLatencyMs INTEGER,
      isSelected INTEGER NOT NULL DEFAULT 0
    )`,
    // packageName and gameLabel are copies, so history outlasts the removal of a game.
    `CREATE TABLE Session (
      id TEXT PRIMARY KEY,
      gameEntryId TEXT,
      packageName TEXT NOT NULL,
      gameLabel TEXT NOT NULL,
      state TEXT NOT NULL,
      startedAt TEXT NOT NULL,
      endedAt TEXT,
      vpnActive INTEGER NOT NULL DEFAULT 0,
      touchLocked INTEGER NOT NULL DEFAULT 0,
      rotationLocked INTEGER NOT NULL DEFAULT 0
    )`,
    'CREATE INDEX SessionByState ON Session (state, startedAt)',
    `CREATE TABLE CaptureFile (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      uri TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      durationSec INTEGER,
      sizeBytes INTEGER NOT NULL,
      sessionId TEXT
    )`,
    'CREATE INDEX CaptureFileByDate ON CaptureFile (createdAt)',
    `CREATE TABLE LogEntry (
      id INTEGER PRIMARY KEY,
      createdAt TEXT NOT NULL,
      message TEXT NOT NULL
    )`,
  ]);
  for (const [index, { id, name, primary, secondary }] of DNS_PRESETS.entries()) {
    await transaction.execute(
      `INSERT INTO DnsProfile (id, name, "primary", secondary, isPreset, isSelected)
       VALUES (?, ?, ?, ?, 1, ?)`,
      [id, name, primary, secondary, index === 0 ? 1 : 0],
    );
  }
}

async function addHistoryAndProfiles(transaction: SqlDriver): Promise<void> {
  await executeAll(transaction, [
    'ALTER TABLE GameEntry ADD COLUMN profileJson TEXT',
    'ALTER TABLE GameModeSettings ADD COLUMN doNotDisturb INTEGER',
    'ALTER TABLE GameModeSettings ADD COLUMN startsVpn INTEGER',
    'ALTER TABLE Session ADD COLUMN playMs INTEGER',
    'ALTER TABLE Session ADD COLUMN batteryUsedPct INTEGER',
    'ALTER TABLE Session ADD COLUMN peakBatteryTempC REAL',
    `CREATE TABLE SessionDay (
      day TEXT NOT NULL,
      sessionId TEXT NOT NULL,
      playMs INTEGER NOT NULL,
      PRIMARY KEY (day, sessionId)
    )`,
    'CREATE INDEX CaptureFileBySession ON CaptureFile (sessionId)',
  ]);
}

/** `user_version` is the number of applied migrations. Append only: never edit a released one. */
export const MIGRATIONS: Migration[] = [createTables, addHistoryAndProfiles];
