import { screen } from '@testing-library/react-native';
import { getPackageName } from '../../../dev/data/sampleApps';
import { listTileLabels, pressAndroidBack, pressButton, tapTile } from '../../../test/controls';
import { renderScenario, runAndSettle } from '../../../test/renderApp';
import { getSessionConfig } from '../../../test/startStores';

const PACKAGE_NAME = getPackageName('Rune Keep');
const WITH_SESSION = { foregroundPackage: PACKAGE_NAME, sessions: [{ state: 'active' }] };

let device;

beforeEach(async () => {
  ({ device } = await renderScenario('unplayed'));
});

async function launchWithPermissions(permissions) {
  await runAndSettle(() => device.setPermissions(permissions));
  await tapTile('Rune Keep');
}

async function getLaunchResult() {
  return {
    foregroundPackage: device.screen.getState().foregroundPackage,
    sessions: await device.driver.execute('SELECT state FROM Session'),
  };
}

test('acceptance 4 - a tap opens the game in an active session with an overlay', async () => {
  await tapTile('Rune Keep');
  expect(await getLaunchResult()).toEqual(WITH_SESSION);
  expect(getSessionConfig(device).hasOverlay).toBe(true);
});

test('a tap on an uninstalled game says so and offers Remove', async () => {
  device.durable.setState({ installedApps: [] });
  await tapTile('Rune Keep');
  expect(screen.getByText('Game no longer installed')).toBeOnTheScreen();
  await pressButton('Remove');
  expect(listTileLabels()).toEqual(['Ember Strike', 'Nitro Coast']);
});

describe('without the overlay permission', () => {
  beforeEach(() => launchWithPermissions({ overlay: false }));

  test('acceptance 5 - Launch without overlay opens the game with no session', async () => {
    await pressButton('Launch without overlay');
    expect(await getLaunchResult()).toEqual({ foregroundPackage: PACKAGE_NAME, sessions: [] });
  });

  test('the launch continues when the player returns from granting', async () => {
    await pressButton('Grant');
    await runAndSettle(() => device.answerDialog(true));
    expect(await getLaunchResult()).toEqual(WITH_SESSION);
  });

  test('returning without granting adds help for restricted settings', async () => {
    await pressButton('Grant');
    await runAndSettle(() => device.answerDialog(false));
    expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
  });

  test('Android Back cancels the launch, also for a later grant', async () => {
    await pressAndroidBack();
    await runAndSettle(() => device.setPermissions({ overlay: true }));
    expect(await getLaunchResult()).toEqual({ foregroundPackage: null, sessions: [] });
  });
});

test('Android Go gets an explanation instead of Grant', async () => {
  await launchWithPermissions({ overlay: false, isLowRamDevice: true });
  expect(screen.getByText(/Android Go/)).toBeOnTheScreen();
  expect(screen.queryByText('Grant')).toBeNull();
});

describe('without usage access and notifications', () => {
  beforeEach(() => launchWithPermissions({ usageAccess: false, notifications: false }));

  test('skipping the offer starts the session', async () => {
    await pressButton('Skip and play');
    expect(await getLaunchResult()).toEqual(WITH_SESSION);
  });

  test('granting both starts the session', async () => {
    await pressButton('Usage access, not allowed');
    await runAndSettle(() => device.answerDialog(true));
    await pressButton('Notifications, not allowed');
    await runAndSettle(() => device.answerDialog(true));
    expect(await getLaunchResult()).toEqual(WITH_SESSION);
  });

  test('the offer appears only once', async () => {
    await pressAndroidBack();
    await tapTile('Rune Keep');
    expect(await getLaunchResult()).toEqual(WITH_SESSION);
  });
});
