import { screen } from '@testing-library/react-native';
import { openTileMenu, pressButton, pressControl, setSlider } from '../../../test/controls';
import { renderScenario, runAndSettle } from '../../../test/renderApp';
import { getGame, getSessionConfig, launchGame } from '../../../test/startStores';

let device;
let stores;

beforeEach(async () => {
  ({ device, stores } = await renderScenario('unplayed'));
  await runAndSettle(() => stores.settings.saveSettings({ defaultVolume: 80 }));
  await openTileMenu('Rune Keep');
  await pressButton('Per-game settings');
});

async function launchAndGetConfig(label) {
  await runAndSettle(() => launchGame(stores, label));
  return getSessionConfig(device);
}

test('a row says whether the global value or its own applies', async () => {
  expect(screen.getByText('Default: 80')).toBeOnTheScreen();
  await pressControl('radio', 'Volume: Set');
  await setSlider('Volume for this game', 25);
  expect(screen.getByText('This game: 25')).toBeOnTheScreen();
});

test('overrides are sent only with the sessions of their game', async () => {
  await pressControl('radio', 'Volume: Keep');
  await pressControl('radio', 'Do Not Disturb: On');
  expect(await launchAndGetConfig('Rune Keep')).toMatchObject({
    volume: null,
    enablesDoNotDisturb: true,
  });
  expect(await launchAndGetConfig('Nitro Coast')).toMatchObject({
    volume: 80,
    enablesDoNotDisturb: false,
  });
});

test('Default removes one tool override and keeps the others', async () => {
  await pressControl('radio', 'Haptic: Off');
  await pressControl('radio', 'Capture: Off');
  await pressControl('radio', 'Haptic: Default');
  expect(getGame(stores, 'Rune Keep').toolOverrides).toStrictEqual({ capture: false });
});

test('the meter strip starts off for a game that does not offer it', async () => {
  await pressControl('radio', 'Meter Info: Off');
  expect((await launchAndGetConfig('Rune Keep')).hudLayers.meterInfo).toBe(false);
});

test('No overlay starts a session without the overlay permission', async () => {
  await runAndSettle(() => device.setPermissions({ overlay: false }));
  await pressControl('switch', 'No overlay');
  expect(await launchAndGetConfig('Rune Keep')).toMatchObject({ hasOverlay: false });
});

describe('with its own crosshair', () => {
  beforeEach(async () => {
    await pressButton('Crosshair style');
    await pressControl('radio', 'Dot');
    await pressButton('Save');
  });

  test('the session of the game draws that crosshair', async () => {
    const { preferences } = await launchAndGetConfig('Rune Keep');
    expect(preferences.crosshair.shapes.at(-1).type).toBe('disc');
  });

  test('the game can return to the unchanged global crosshair', async () => {
    await pressButton('Use the default crosshair');
    expect(screen.getByText('Default: Green cross · 24 dp')).toBeOnTheScreen();
  });
});
