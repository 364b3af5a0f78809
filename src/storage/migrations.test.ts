import { readFileSync } from 'node:fs';
import { createTestStorage } from '../../test/createTestStorage';
import { NewerDatabaseError } from './Database';
import { MIGRATIONS } from './migrations';

const VERSION_1_SQL = readFileSync(
  `${__dirname}/../../test/fixtures/database-version-1.sql`,
  'utf8',
);
const VERSION_1_TABLES = Array.from(
  VERSION_1_SQL.matchAll(/CREATE TABLE (\w+)/g),
  match => match[1],
);

/** The first statement through a repository or `database` migrates it. */
async function createVersion1Storage() {
  const storage = await createTestStorage('fresh');
  for (const statement of VERSION_1_SQL.split(';').slice(0, -1)) {
    await storage.driver.execute(statement);
  }
  return storage;
}

async function readSchema(driver) {
  const rows = await driver.execute(
    'SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name',
  );
  return rows.map(row => row.sql.replace(/\s/g, ''));
}

test('a new database has the four presets, with the first one selected', async () => {
  const { dns } = await createTestStorage('fresh');
  expect(await dns.listProfiles()).toMatchObject([
    { name: 'Cloudflare', isPreset: true, isSelected: true },
    { name: 'Google', isPreset: true, isSelected: false },
    { name: 'Quad9', isPreset: true, isSelected: false },
    { name: 'OpenDNS', isPreset: true, isSelected: false },
  ]);
});

test.each(VERSION_1_TABLES)('migrating from version 1 keeps every row of %s', async table => {
  const { database, driver } = await createVersion1Storage();
  const rowsBefore = await driver.execute(`SELECT * FROM ${table}`);
  expect(rowsBefore).not.toHaveLength(0);
  expect(await database.execute(`SELECT * FROM ${table}`)).toMatchObject(rowsBefore);
});

test('the repositories read the records of a version 1 database', async () => {
  const { games, settings, sessions, captures } = await createVersion1Storage();
  expect(await games.listGames()).toMatchObject([
    { label: 'Café Légende' },
    { label: 'Rune Keep', playCount: 12, toolOverrides: { crosshair: false } },
  ]);
  expect(await settings.getSettings()).toMatchObject({ defaultBrightness: 70, startsVpn: false });
  expect((await sessions.listPastSessions(10)).records).toMatchObject([
    { playMs: null, captureCount: 1 },
  ]);
  expect(await captures.listSessionCaptures('session-1')).toMatchObject([
    { sizeBytes: 5_400_000_000 },
  ]);
});

test('a migrated database has the same schema as a new one', async () => {
  const migratedStorage = await createVersion1Storage();
  const newStorage = await createTestStorage('fresh');
  expect(await readSchema(migratedStorage.database)).toEqual(await readSchema(newStorage.database));
});

test('a failed migration leaves the version 1 schema unchanged', async () => {
  const { games, driver, recorder } = await createVersion1Storage();
  const schemaBefore = await readSchema(driver);
  recorder.faults = { 'PRAGMA user_version =': 'UNKNOWN' };
  await expect(games.listGames()).rejects.toThrow('UNKNOWN');
  expect(await readSchema(driver)).toEqual(schemaBefore);
});

test('the next statement retries a failed migration', async () => {
  const { games, recorder } = await createVersion1Storage();
  recorder.faults = { COMMIT: 'UNKNOWN' };
  await expect(games.listGames()).rejects.toThrow('UNKNOWN');
  recorder.faults = {};
  expect(await games.saveProfile('game-2', { volume: 20 })).toMatchObject([
    { profile: { volume: 20 } },
    {},
  ]);
});

test('a database from a newer version is rejected before any write', async () => {
  const { database, driver, recorder } = await createTestStorage('library');
  await driver.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await expect(database.resetTables()).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(recorder.statements).toEqual(['PRAGMA user_version']);
});
