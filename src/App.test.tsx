import { screen } from '@testing-library/react-native';
import { listTileLabels, pressButton } from '../test/controls';
import { createTestDevice } from '../test/createTestDevice';
import { renderApp, renderScenario, restartApp } from '../test/renderApp';

test('the first run shows the three onboarding cards', async () => {
  await renderScenario('fresh');
  expect(screen.getAllByRole('heading', { name: /^(Launcher|Game Mode|Capture)$/ })).toHaveLength(
    3,
  );
});

test('acceptance 1 - a fresh install shows no games and Game Mode off', async () => {
  await renderScenario('fresh');
  await pressButton('Continue');
  expect(screen.getByText('No games yet')).toBeOnTheScreen();
  expect(screen.getByText('Game Mode Off')).toBeOnTheScreen();
});

test('onboarding does not return after a restart', async () => {
  const { device } = await renderScenario('fresh');
  await pressButton('Continue');
  await restartApp(device);
  expect(screen.getByText('My Games')).toBeOnTheScreen();
});

test('Continue leads to Home even if the flag cannot be stored', async () => {
  const { device } = await renderScenario('fresh');
  device.recorder.faults = { keyValue: 'UNKNOWN' };
  await pressButton('Continue');
  expect(screen.getByText('My Games')).toBeOnTheScreen();
});

test('Home does not wait for the installed-app query', async () => {
  const device = await createTestDevice('unplayed');
  device.recorder.faults = { 'launcher.': 'hang' };
  await renderApp(device);
  expect(listTileLabels()).toHaveLength(3);
});

test('Retry shows the games after the database failed to open', async () => {
  const device = await createTestDevice('unplayed');
  device.recorder.faults = { 'database.openDatabase': 'UNKNOWN' };
  await renderApp(device);
  device.recorder.faults = {};
  await pressButton('Retry');
  expect(listTileLabels()).toHaveLength(3);
});

test('a database from a newer version asks for an update', async () => {
  const device = await createTestDevice('unplayed');
  await device.driver.execute('PRAGMA user_version = 99');
  await renderApp(device);
  expect(screen.getByText('Update Quickslot')).toBeOnTheScreen();
});
