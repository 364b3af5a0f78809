import { restartDevice } from '../../test/createTestDevice';
import {
  acceptDialogs,
  flushPromises,
  getMessageText,
  getSessionConfig,
  launchGame,
  resumeApp,
  startStores,
} from '../../test/startStores';
import { sumPlayMs } from '../utils/playTime';

const PLAY_MS = 600_000;

let device;
let stores;

beforeEach(async () => {
  ({ device, stores } = await startStores('unplayed'));
  await launchGame(stores, 'Rune Keep');
  await stores.panel.setSwitch('touchLock', true);
  await jest.advanceTimersByTimeAsync(PLAY_MS);
});

function listSessionRows() {
  return device.driver.execute('SELECT * FROM Session ORDER BY rowid');
}

function getWeekPlayMs() {
  return sumPlayMs(stores.history.state.getState().week.playTimes);
}

test('the row of a live session follows its locks and the tunnel', async () => {
  await stores.panel.setSwitch('rotationLock', true);
  await acceptDialogs(device, stores.vpn.startTunnel('panel', stores.sessions.getSessionId()));
  expect(await listSessionRows()).toMatchObject([
    { touchLocked: 1, rotationLocked: 1, vpnActive: 1 },
  ]);
});

test.each(['user', 'notification', 'gameAway', 'serviceDied'])(
  'an end with reason %s closes the row and clears its touch lock',
  async reason => {
    device.overlay.endSession({ reason });
    await flushPromises();
    expect(await listSessionRows()).toMatchObject([
      { state: 'ended', endedAt: new Date().toISOString(), playMs: PLAY_MS, touchLocked: 0 },
    ]);
  },
);

test.each([
  ['serviceDied', 'Android stopped Game Mode, so the session ended.'],
  ['startTimeout', 'The game didn’t open, so the session ended.'],
  ['gameAway', null],
])('an end with reason %s shows the message %j over the game', async (reason, expectedText) => {
  device.overlay.endSession({ reason });
  await flushPromises();
  expect(device.screen.getState().hudMessage).toBe(expectedText);
});

test('the next session starts with the bubble where the player dragged it', async () => {
  device.overlay.endSession({ bubblePosition: { x: 100, y: 62 } });
  await resumeApp(device);
  await launchGame(stores, 'Nitro Coast');
  expect(getSessionConfig(device).bubblePosition).toEqual({ x: 100, y: 62 });
});

test('a summary that is delivered twice counts once', async () => {
  device.recorder.faults = { 'overlay.acknowledgeSession': 'UNKNOWN' };
  device.overlay.endSession();
  await flushPromises();
  await resumeApp(device);
  expect(getWeekPlayMs()).toBe(PLAY_MS);
});

test('a JavaScript reload keeps the live session', async () => {
  ({ stores } = await startStores(device));
  expect(stores.sessions.getSession()).toMatchObject({ gameLabel: 'Rune Keep' });
  expect(await listSessionRows()).toMatchObject([{ state: 'active' }]);
});

describe('after process death', () => {
  test('the session is closed with its play time', async () => {
    ({ stores } = await startStores(restartDevice(device)));
    expect(await listSessionRows()).toMatchObject([{ state: 'ended', touchLocked: 0 }]);
    expect(getWeekPlayMs()).toBe(PLAY_MS);
  });

  test('the app says why the session ended', async () => {
    ({ stores } = await startStores(restartDevice(device)));
    expect(getMessageText(stores)).toContain('Android stopped Game Mode');
  });

  test('a session without a recovery record is closed too', async () => {
    device.durable.setState({ session: null });
    await startStores(restartDevice(device));
    expect(await listSessionRows()).toMatchObject([{ state: 'ended', touchLocked: 0 }]);
  });

  test('the next launch starts a new session', async () => {
    ({ stores } = await startStores(restartDevice(device)));
    await launchGame(stores, 'Rune Keep');
    expect(await listSessionRows()).toMatchObject([{ state: 'ended' }, { state: 'active' }]);
  });
});
