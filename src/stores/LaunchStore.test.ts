import { getPackageName } from '../../dev/data/sampleApps';
import {
  acceptDialogs,
  countCalls,
  flushPromises,
  getGame,
  getMessageAction,
  getMessageText,
  launchGame,
  resumeApp,
  startStores,
} from '../../test/startStores';

const GAME = 'Rune Keep';
const PACKAGE_NAME = getPackageName(GAME);

let device;
let stores;

beforeEach(async () => {
  ({ device, stores } = await startStores('unplayed'));
});

async function listSessionStates() {
  const rows = await device.driver.execute('SELECT state FROM Session ORDER BY rowid');
  return rows.map(row => row.state);
}

function isGameOpen() {
  return device.screen.getState().foregroundPackage === PACKAGE_NAME;
}

describe.each([
  { enabled: true, autoEnableOnLaunch: false, sessionStates: ['active'] },
  { enabled: false, autoEnableOnLaunch: true, sessionStates: ['active'] },
  { enabled: false, autoEnableOnLaunch: false, sessionStates: [] },
])(
  'with enabled $enabled and autoEnableOnLaunch $autoEnableOnLaunch',
  ({ sessionStates, ...settings }) => {
    beforeEach(async () => {
      await stores.settings.saveSettings(settings);
      await launchGame(stores, GAME);
    });

    test(`a launch opens the game with ${sessionStates.length} active session`, async () => {
      expect(isGameOpen()).toBe(true);
      expect(await listSessionStates()).toEqual(sessionStates);
    });

    test('a launch records one play', () => {
      expect(getGame(stores, GAME)).toMatchObject({
        playCount: 1,
        lastPlayedAt: new Date().toISOString(),
      });
    });

    test('a launch leaves the master switch unchanged', () => {
      expect(stores.settings.getSettings().enabled).toBe(settings.enabled);
    });
  },
);

describe('while the overlay service starts', () => {
  let resumeCalls;

  beforeEach(async () => {
    resumeCalls = device.recorder.pauseCalls('overlay.startSession');
    launchGame(stores, GAME);
    await flushPromises();
  });

  test('a resume leaves the session in state starting', async () => {
    await resumeApp(device);
    expect(await listSessionStates()).toEqual(['starting']);
  });

  test('a tap on another game is ignored', async () => {
    await launchGame(stores, 'Nitro Coast');
    resumeCalls();
    await flushPromises();
    expect(isGameOpen()).toBe(true);
    expect(await listSessionStates()).toEqual(['active']);
  });
});

describe('during a session', () => {
  beforeEach(async () => {
    await launchGame(stores, GAME);
    await resumeApp(device);
  });

  test('launching another game ends that session first', async () => {
    await launchGame(stores, 'Nitro Coast');
    expect(await listSessionStates()).toEqual(['ended', 'active']);
  });

  test('launching another game without a session ends that session too', async () => {
    await stores.launch.launchWithoutSession(getGame(stores, 'Nitro Coast'));
    expect(await listSessionStates()).toEqual(['ended']);
  });

  test('a tap on a Missing game leaves that session live', async () => {
    device.uninstallApp(getPackageName('Nitro Coast'));
    await flushPromises();
    await launchGame(stores, 'Nitro Coast');
    expect(await listSessionStates()).toEqual(['active']);
  });

  test('launching the same game returns to it in the same session', async () => {
    await launchGame(stores, GAME);
    expect(isGameOpen()).toBe(true);
    expect(await listSessionStates()).toEqual(['active']);
  });
});

describe('a failed launch', () => {
  test.each([
    ['NOT_INSTALLED', 'Game no longer installed'],
    ['LAUNCH_FAILED', 'Android wouldn’t open Rune Keep.'],
    ['SERVICE_FAILED', 'Couldn’t start Rune Keep with Game Mode.'],
  ])('with %s fails the session and says "%s"', async (code, expectedText) => {
    device.recorder.faults = { 'overlay.startSession': code };
    await launchGame(stores, GAME);
    expect(await listSessionStates()).toEqual(['failed']);
    expect(getMessageText(stores)).toBe(expectedText);
  });

  test('records no play', async () => {
    device.recorder.faults = { 'overlay.startSession': 'LAUNCH_FAILED' };
    await launchGame(stores, GAME);
    expect(getGame(stores, GAME).playCount).toBe(0);
  });

  test('offers Play anyway when the session cannot be stored', async () => {
    device.recorder.faults = { 'INSERT INTO Session': 'UNKNOWN' };
    await launchGame(stores, GAME);
    await getMessageAction(stores, 'Play anyway')();
    expect(isGameOpen()).toBe(true);
  });

  test('without a session does not blame Game Mode', async () => {
    device.recorder.faults = { 'launcher.launchApp': 'UNKNOWN' };
    await stores.launch.launchWithoutSession(getGame(stores, GAME));
    expect(getMessageText(stores)).toBe('Android wouldn’t open Rune Keep.');
  });
});

test('a Missing game launches once its installation finishes, without a resume', async () => {
  const { installedApps } = device.durable.getState();
  device.uninstallApp(PACKAGE_NAME);
  await flushPromises();
  device.durable.setState({ installedApps });
  await launchGame(stores, GAME);
  expect(isGameOpen()).toBe(true);
});

describe('with Start Net Optimizer on', () => {
  beforeEach(() => stores.settings.saveSettings({ startsVpn: true }));

  test('the game waits for the tunnel', async () => {
    launchGame(stores, GAME);
    await flushPromises();
    expect(isGameOpen()).toBe(false);
    await acceptDialogs(device);
    expect(isGameOpen()).toBe(true);
  });

  test('the session owns the tunnel', async () => {
    const startTunnel = jest.spyOn(device.services.vpn, 'startTunnel');
    await acceptDialogs(device, launchGame(stores, GAME));
    expect(startTunnel).toHaveBeenCalledWith(
      expect.anything(),
      stores.sessions.getSession().sessionId,
    );
  });

  test('declined consent is explained over the game', async () => {
    device.recorder.faults = { 'vpn.startTunnel': 'VPN_DENIED' };
    await launchGame(stores, GAME);
    expect(isGameOpen()).toBe(true);
    expect(device.screen.getState().hudMessage).toContain('Playing without Net Optimizer');
  });

  test('a failed launch stops the tunnel that it started', async () => {
    device.recorder.faults = { 'overlay.startSession': 'SERVICE_FAILED' };
    await acceptDialogs(device, launchGame(stores, GAME));
    expect(countCalls(device, 'vpn.stopTunnel')).toBe(1);
  });

  test('a failed launch leaves a tunnel that the player started', async () => {
    await acceptDialogs(device, stores.vpn.startTunnel('app', null));
    device.recorder.faults = { 'overlay.startSession': 'SERVICE_FAILED' };
    await launchGame(stores, GAME);
    expect(stores.vpn.state.getState().status).toBe('on');
  });
});
