import { createTestDevice } from '../../test/createTestDevice';
import {
  acceptDialogs,
  flushPromises,
  getGame,
  getMessageText,
  launchGame,
  listGameLabels,
  resumeApp,
  startStores,
} from '../../test/startStores';

let device;
let stores;

beforeEach(async () => {
  ({ device, stores } = await startStores('library'));
});

function getHomeState({ app, games, history, permissions }) {
  return {
    status: app.state.getState().status,
    icons: games.state.getState().entries.map(game => game.iconCacheUri),
    week: history.state.getState().week,
    permissions: permissions.state.getState(),
  };
}

async function readAllTables({ driver }) {
  const tables = await driver.execute("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Promise.all(
    tables.map(async ({ name }) => [name, await driver.execute(`SELECT * FROM ${name}`)]),
  );
}

async function expectNewDatabase() {
  const freshApp = await startStores('fresh');
  expect(await readAllTables(device)).toEqual(await readAllTables(freshApp.device));
}

test('a start recovers from a failure of any one call after Retry or a resume', async () => {
  const cleanCalls = [...device.recorder.calls];
  for (const [index, call] of cleanCalls.entries()) {
    const failingDevice = await createTestDevice('library');
    failingDevice.recorder.failingCallIndex = index;
    const app = await startStores(failingDevice);
    if (app.stores.app.state.getState().status === 'error') {
      await app.stores.app.startApp();
    }
    await resumeApp(failingDevice);
    expect({ call, ...getHomeState(app.stores) }).toEqual({ call, ...getHomeState(stores) });
  }
});

describe('Clear all data', () => {
  test('leaves the tables of a new installation', async () => {
    await stores.dns.saveProfile('router', {
      name: 'Router',
      primary: '10.0.0.1',
      secondary: null,
    });
    await stores.app.clearAllData({ deletesCaptures: false });
    await expectNewDatabase();
  });

  test('clears the flags and both caches', async () => {
    await stores.app.clearAllData({ deletesCaptures: false });
    expect(device.recorder.serviceCalls).toEqual(
      expect.arrayContaining([
        'keyValue.clear',
        'launcher.clearIconCache',
        'mediaLibrary.clearCache',
      ]),
    );
  });

  test('withdraws the Undo of an earlier removal', async () => {
    await stores.games.removeGame(getGame(stores, 'Rune Keep'));
    await stores.app.clearAllData({ deletesCaptures: false });
    expect(getMessageText(stores)).toBeUndefined();
  });

  test('counts the captures that Android refused to delete', async () => {
    jest
      .spyOn(device.services.mediaLibrary, 'deleteFiles')
      .mockImplementation(async uris => uris.slice(2));
    await stores.app.clearAllData({ deletesCaptures: true });
    expect(getMessageText(stores)).toContain('Couldn’t delete 2 captures');
  });
});

describe('Clear all data during a session, a recording and a tunnel', () => {
  beforeEach(async () => {
    await acceptDialogs(device, stores.vpn.startTunnel('app', null));
    await acceptDialogs(device, stores.capture.startRecording('app'));
    await launchGame(stores, 'Rune Keep');
    await resumeApp(device);
  });

  test('stops all three', async () => {
    await stores.app.clearAllData({ deletesCaptures: false });
    expect(stores.sessions.getSession()).toBeNull();
    expect(stores.capture.state.getState().status).toBe('idle');
    expect(stores.vpn.state.getState().status).toBe('off');
  });

  test('leaves no record of them after a resume', async () => {
    await stores.app.clearAllData({ deletesCaptures: false });
    await resumeApp(device);
    await expectNewDatabase();
  });

  test('does not import the recording later if its first import failed', async () => {
    device.recorder.faults = { 'INTO CaptureFile': 'UNKNOWN' };
    await stores.app.clearAllData({ deletesCaptures: false });
    device.recorder.faults = {};
    await resumeApp(device);
    await expectNewDatabase();
  });

  test('with deletesCaptures deletes the new video too', async () => {
    await stores.app.clearAllData({ deletesCaptures: true });
    expect(device.durable.getState().mediaFiles).toEqual([]);
  });

  test('with deletesCaptures does not say that the video is saved', async () => {
    await stores.app.clearAllData({ deletesCaptures: true });
    await flushPromises();
    expect(getMessageText(stores)).toBeUndefined();
  });

  test('erases nothing when the recording cannot be stopped', async () => {
    device.recorder.faults = { 'capture.stopRecording': 'UNKNOWN' };
    await stores.app.clearAllData({ deletesCaptures: true });
    expect(listGameLabels(stores)).toHaveLength(7);
    expect(device.durable.getState().mediaFiles).toHaveLength(10);
  });
});
