import { screen } from '@testing-library/react-native';
import {
  getControl,
  listControlLabels,
  pressButton,
  pressControl,
  setSlider,
} from '../../../test/controls';
import { renderScenario, restartApp, runAndSettle } from '../../../test/renderApp';
import { getSessionConfig, launchGame } from '../../../test/startStores';
import { TOOL_INFO } from '../../constants/toolInfo';

let device;
let stores;

async function openGameMode(scenario) {
  ({ device, stores } = await renderScenario(scenario));
  await pressControl('tab', 'Game Mode');
}

test('the master switch shows on Home after a restart', async () => {
  await openGameMode('empty');
  await pressControl('switch', 'Game Mode');
  await restartApp(device);
  expect(screen.getByText('Game Mode On')).toBeOnTheScreen();
});

test('the 12 tools, and no other switch, start on', async () => {
  await openGameMode('empty');
  expect(listControlLabels('switch', { checked: true })).toEqual(
    Object.values(TOOL_INFO).map(tool => tool.label),
  );
});

test('a tool that is switched off leaves the count', async () => {
  await openGameMode('empty');
  await pressControl('switch', 'Touch Lock');
  expect(getControl('switch', 'Touch Lock')).not.toBeChecked();
  expect(screen.getByText(/11 of 12/)).toBeOnTheScreen();
});

test('by default a session changes no system setting', async () => {
  await openGameMode('unplayed');
  await runAndSettle(() => launchGame(stores, 'Rune Keep'));
  expect(getSessionConfig(device)).toMatchObject({
    brightness: null,
    volume: null,
    enablesDoNotDisturb: false,
    disablesHaptics: false,
  });
});

test('the start values are sent with the next session', async () => {
  await openGameMode('unplayed');
  await pressControl('switch', 'Set brightness');
  await setSlider('Default brightness', 85);
  await pressControl('switch', 'Set volume');
  await setSlider('Default volume', 0);
  await pressControl('switch', 'Do Not Disturb');
  await pressControl('switch', 'No touch vibration');
  await runAndSettle(() => launchGame(stores, 'Rune Keep'));
  expect(getSessionConfig(device)).toMatchObject({
    brightness: 85,
    volume: 0,
    enablesDoNotDisturb: true,
    disablesHaptics: true,
  });
});

test('Do Not Disturb asks for its permission until it is granted', async () => {
  await openGameMode('empty');
  await pressControl('switch', 'Do Not Disturb');
  const hint = screen.getByText(/Needs “Do Not Disturb access”/);
  await pressButton('Grant');
  await runAndSettle(() => device.answerDialog(true));
  expect(hint).not.toBeOnTheScreen();
});

test('usage access is offered until it is granted', async () => {
  await openGameMode('empty');
  const offer = screen.getByText(/with usage access/);
  await pressButton('Allow');
  await runAndSettle(() => device.answerDialog(true));
  expect(offer).not.toBeOnTheScreen();
});
