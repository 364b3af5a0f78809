import { getPackageName } from '../../dev/data/sampleApps';
import {
  getGame,
  getMessageAction,
  launchGame,
  listGameLabels,
  resumeApp,
  startStores,
} from '../../test/startStores';

const LABELS = ['Ember Strike', 'Nitro Coast', 'Rune Keep'];
const NITRO = { packageName: getPackageName('Nitro Coast'), label: 'Nitro Coast', isGame: true };

let device;
let stores;
let gameId;

beforeEach(async () => {
  ({ device, stores } = await startStores('unplayed'));
  gameId = getGame(stores, 'Nitro Coast').id;
  await stores.games.saveToolOverrides(gameId, { haptic: false });
});

describe('a game that changes its label and icon', () => {
  beforeEach(async () => {
    device.setInstalledApps([{ ...NITRO, label: 'Nitro Coast II', version: 2 }]);
    await resumeApp(device);
  });

  test('shows the new ones at the same index, with the same overrides', () => {
    expect(stores.games.state.getState().entries[1]).toMatchObject({
      label: 'Nitro Coast II',
      iconCacheUri: expect.stringContaining('/2.png'),
      toolOverrides: { haptic: false },
    });
  });

  test('still launches', async () => {
    await launchGame(stores, 'Nitro Coast');
    expect(device.screen.getState().foregroundPackage).toBe(NITRO.packageName);
  });
});

test.each(['UNKNOWN', 'VISIBILITY_DENIED'])(
  'an app query that fails with %s marks and removes no game',
  async code => {
    device.recorder.faults = { 'launcher.describeApps': code };
    device.setInstalledApps([]);
    await resumeApp(device);
    expect(listGameLabels(stores)).toEqual(LABELS);
    expect(stores.games.state.getState().missingPackages.size).toBe(0);
  },
);

test('two quick overrides of one game both apply', async () => {
  await Promise.all([
    stores.games.saveProfile(gameId, { volume: 20 }),
    stores.games.saveProfile(gameId, { brightness: 90 }),
  ]);
  expect(getGame(stores, 'Nitro Coast').profile).toEqual({ volume: 20, brightness: 90 });
});

describe('Undo of a removal', () => {
  let removedGame;
  let pressUndo;

  beforeEach(async () => {
    await launchGame(stores, 'Nitro Coast');
    await resumeApp(device);
    removedGame = getGame(stores, 'Nitro Coast');
    await stores.games.removeGame(removedGame);
    pressUndo = getMessageAction(stores, 'Undo');
  });

  test('restores every field of the game', async () => {
    await pressUndo();
    expect(getGame(stores, 'Nitro Coast')).toEqual(removedGame);
  });

  test('after a reorder, restores the game at its index', async () => {
    await stores.games.moveGame(getGame(stores, 'Rune Keep').id, 0);
    await pressUndo();
    expect(listGameLabels(stores)).toEqual(['Rune Keep', 'Nitro Coast', 'Ember Strike']);
  });

  test('after the game was added again, leaves one entry with the old overrides', async () => {
    await stores.games.changeGames([NITRO], []);
    await pressUndo();
    expect(listGameLabels(stores)).toEqual(LABELS);
    expect(getGame(stores, 'Nitro Coast').toolOverrides).toEqual({ haptic: false });
  });

  test('after the game was uninstalled, marks it Missing', async () => {
    device.uninstallApp(NITRO.packageName);
    await resumeApp(device);
    await pressUndo();
    expect([...stores.games.state.getState().missingPackages]).toEqual([NITRO.packageName]);
  });
});
