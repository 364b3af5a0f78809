import { createTestStorage } from '../../test/createTestStorage';

const DELETE_GAMES = ['DELETE FROM GameEntry'];
const INVALID_STATEMENT = ['DELETE FROM MissingTable'];

let storage;

beforeEach(async () => {
  storage = await createTestStorage('unplayed');
});

test('executeAll returns the rows of its last statement', async () => {
  const rows = await storage.database.executeAll([DELETE_GAMES, ['SELECT changes() AS rowCount']]);
  expect(rows).toEqual([{ rowCount: 3 }]);
});

test('a failed statement rolls back the earlier ones', async () => {
  await expect(storage.database.executeAll([DELETE_GAMES, INVALID_STATEMENT])).rejects.toThrow(
    'MissingTable',
  );
  expect(await storage.games.listGames()).toHaveLength(3);
});

test('a failed COMMIT leaves no transaction open', async () => {
  storage.recorder.faults = { COMMIT: 'UNKNOWN' };
  await expect(storage.database.executeAll([DELETE_GAMES])).rejects.toThrow('UNKNOWN');
  storage.recorder.faults = {};
  expect(await storage.database.executeAll([['SELECT * FROM GameEntry']])).toHaveLength(3);
});

test('a failed ROLLBACK does not hide the first error', async () => {
  storage.recorder.faults = { ROLLBACK: 'UNKNOWN' };
  await expect(storage.database.executeAll([INVALID_STATEMENT])).rejects.toThrow('MissingTable');
});

test('a write that arrives during a transaction is not rolled back with it', async () => {
  await Promise.allSettled([
    storage.database.executeAll([DELETE_GAMES, INVALID_STATEMENT]),
    storage.settings.saveSettings({ bubbleSize: 60 }),
  ]);
  expect(await storage.settings.getSettings()).toMatchObject({ bubbleSize: 60 });
});

test('concurrent first statements open the database once', async () => {
  await Promise.all([storage.games.listGames(), storage.dns.listProfiles()]);
  expect(storage.recorder.serviceCalls).toEqual(['database.openDatabase']);
});

test('a failed resetTables keeps the data', async () => {
  storage.recorder.faults = { 'CREATE TABLE SessionDay': 'UNKNOWN' };
  await expect(storage.database.resetTables()).rejects.toThrow('UNKNOWN');
  expect(await storage.games.listGames()).toHaveLength(3);
});
