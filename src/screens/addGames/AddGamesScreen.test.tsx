import { screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  doublePressButton,
  getControl,
  listControlLabels,
  listTileLabels,
  pressAndroidBack,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/controls';
import { renderScenario, restartApp, runAndSettle } from '../../../test/renderApp';
import { countCalls } from '../../../test/startStores';

async function openPicker(scenario, { deviceState = {}, faults = {} } = {}) {
  const { device } = await renderScenario(scenario);
  device.durable.setState(deviceState);
  device.recorder.faults = faults;
  await pressButton('Add Games');
  return device;
}

test('acceptance 2 - added games keep their selection order after a restart', async () => {
  const device = await openPicker('empty');
  await pressControl('checkbox', 'Rune Keep');
  await pressControl('checkbox', 'Ember Strike');
  await pressButton('Save');
  expect(listTileLabels()).toEqual(['Rune Keep', 'Ember Strike']);
  await restartApp(device);
  expect(listTileLabels()).toEqual(['Rune Keep', 'Ember Strike']);
});

test('a selection outlasts a search with other case, accents and spaces', async () => {
  await openPicker('empty');
  await pressControl('checkbox', 'Rune Keep');
  await typeText('Search apps', '  LEGENDE   cafe ');
  expect(listControlLabels('checkbox')).toEqual(['Café Légende']);
  await pressControl('checkbox', 'Café Légende');
  await pressButton('Save');
  expect(listTileLabels()).toEqual(['Rune Keep', 'Café Légende']);
});

test('unchecking an added game removes it', async () => {
  await openPicker('unplayed');
  await pressControl('checkbox', 'Nitro Coast');
  await pressButton('Save');
  expect(listTileLabels()).toEqual(['Ember Strike', 'Rune Keep']);
});

test('Select all checks the matching games and no other app', async () => {
  await openPicker('empty');
  await typeText('Search apps', 'ca');
  await pressButton('Select all');
  await pressButton('Save');
  expect(listTileLabels()).toEqual(['Café Légende']);
});

test('a double tap on Save adds the game once', async () => {
  await openPicker('empty');
  await pressControl('checkbox', 'Rune Keep');
  await doublePressButton('Save');
  expect(listTileLabels()).toEqual(['Rune Keep']);
});

test('a failed Save keeps the selection on screen', async () => {
  await openPicker('empty', { faults: { 'INTO GameEntry': 'UNKNOWN' } });
  await pressControl('checkbox', 'Rune Keep');
  await pressButton('Save');
  expect(getControl('checkbox', 'Rune Keep')).toBeChecked();
});

test('Android Back asks before it discards a selection', async () => {
  await openPicker('empty');
  await pressControl('checkbox', 'Rune Keep');
  await pressAndroidBack();
  await pressButton('Discard');
  expect(screen.getByText('No games yet')).toBeOnTheScreen();
});

test('the discard dialog closes the keyboard that would cover it', async () => {
  await openPicker('empty');
  await pressControl('checkbox', 'Rune Keep');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressButton('Back');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a search without a match says so', async () => {
  await openPicker('empty');
  await typeText('Search apps', 'zzz');
  expect(screen.getByText('No matching apps')).toBeOnTheScreen();
});

test('a phone without apps says so', async () => {
  await openPicker('empty', { deviceState: { installedApps: [] } });
  expect(screen.getByText('No apps found')).toBeOnTheScreen();
});

test('a spinner shows while the apps load', async () => {
  await openPicker('empty', { faults: { 'launcher.listApps': 'hang' } });
  expect(screen.getByLabelText('Loading your apps')).toBeOnTheScreen();
});

test('Retry lists the apps after a failed query', async () => {
  const device = await openPicker('empty', { faults: { 'launcher.listApps': 'UNKNOWN' } });
  device.recorder.faults = {};
  await pressButton('Retry');
  expect(listControlLabels('checkbox')).toContain('Rune Keep');
});

test('a hidden app list appears once the player allows it in the settings', async () => {
  const device = await openPicker('empty', { deviceState: { isAppListVisible: false } });
  await pressButton('Open settings');
  await runAndSettle(() => device.answerDialog(true));
  expect(listControlLabels('checkbox')).toContain('Rune Keep');
});

test('with 300 apps only the first rows mount and load icons', async () => {
  const device = await openPicker('usual');
  const rowCount = listControlLabels('checkbox').length;
  expect(rowCount).toBeLessThan(30);
  expect(countCalls(device, 'launcher.loadIcon')).toBe(rowCount);
});

test('only the app whose icon fails to load shows a placeholder', async () => {
  const installedApps = [
    { packageName: 'broken', label: 'Broken', isGame: true, hasBrokenIcon: true },
    { packageName: 'intact', label: 'Intact', isGame: true },
  ];
  await openPicker('empty', { deviceState: { installedApps } });
  const queryPlaceholder = label =>
    within(getControl('checkbox', label)).queryByTestId('image-placeholder', { hidden: true });
  expect(queryPlaceholder('Broken')).not.toBeNull();
  expect(queryPlaceholder('Intact')).toBeNull();
});
