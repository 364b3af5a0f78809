import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { getPackageName } from '../../../dev/data/sampleApps';
import {
  doublePressButton,
  listTileLabels,
  openTileMenu,
  pressAndroidBack,
  pressButton,
  runAccessibilityAction,
  tapTile,
} from '../../../test/controls';
import { renderScenario, restartApp, runAndSettle } from '../../../test/renderApp';

const LABELS = ['Ember Strike', 'Nitro Coast', 'Rune Keep'];

let device;

beforeEach(async () => {
  ({ device } = await renderScenario('unplayed'));
});

test('acceptance 3 - a reorder and a removal are kept after a restart', async () => {
  await runAccessibilityAction('Rune Keep', 'moveEarlier');
  await runAccessibilityAction('Rune Keep', 'moveEarlier');
  await openTileMenu('Ember Strike');
  await pressButton('Remove');
  await restartApp(device);
  expect(listTileLabels()).toEqual(['Rune Keep', 'Nitro Coast']);
});

test('a tile cannot move past either end of the grid', async () => {
  await runAccessibilityAction('Ember Strike', 'moveEarlier');
  await runAccessibilityAction('Rune Keep', 'moveLater');
  expect(listTileLabels()).toEqual(LABELS);
});

test('Move to front puts the game first', async () => {
  await openTileMenu('Rune Keep');
  await pressButton('Move to front');
  expect(listTileLabels()).toEqual(['Rune Keep', 'Ember Strike', 'Nitro Coast']);
});

test('double taps on Remove and on Undo leave the grid as it was', async () => {
  await openTileMenu('Nitro Coast');
  await doublePressButton('Remove');
  await doublePressButton('Undo');
  expect(listTileLabels()).toEqual(LABELS);
});

test('a failed removal shows a message and keeps the tile', async () => {
  device.recorder.faults = { 'DELETE FROM GameEntry': 'UNKNOWN' };
  await openTileMenu('Nitro Coast');
  await pressButton('Remove');
  expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
  expect(listTileLabels()).toEqual(LABELS);
});

test('only the tile of an uninstalled game is marked Missing', async () => {
  await runAndSettle(() => device.uninstallApp(getPackageName('Nitro Coast')));
  expect(screen.getByHintText('Missing')).toHaveAccessibleName('Nitro Coast');
});

test('an icon whose file was missing loads again once native code has rewritten it', async () => {
  const tile = within(screen.getByLabelText('Rune Keep'));
  fireEvent(tile.UNSAFE_getByType(Image), 'error');
  await runAndSettle(() => device.changeOutsideApp({}));
  expect(tile.getByTestId('image', { hidden: true })).toBeOnTheScreen();
});

test('Add to home screen asks Android to pin the game', async () => {
  const pinShortcut = jest.spyOn(device.services.shortcuts, 'pinShortcut');
  await openTileMenu('Rune Keep');
  await pressButton('Add to home screen');
  expect(pinShortcut).toHaveBeenCalledWith(getPackageName('Rune Keep'), 'Rune Keep');
});

test('Android Back closes the tile menu', async () => {
  await openTileMenu('Rune Keep');
  const menuItem = screen.getByText('Per-game settings');
  await pressAndroidBack();
  expect(menuItem).not.toBeOnTheScreen();
});

describe('during a session', () => {
  beforeEach(async () => {
    await tapTile('Rune Keep');
    await runAndSettle(() => device.returnToApp());
  });

  test('Resume returns to the game', async () => {
    await pressButton('Resume');
    expect(device.screen.getState().foregroundPackage).toBe(getPackageName('Rune Keep'));
  });

  test('End session replaces the live card with the last played game', async () => {
    await pressButton('End session');
    expect(screen.queryByText('Playing now')).toBeNull();
    expect(screen.getByText('Last played')).toBeOnTheScreen();
  });
});

test('a long grid offers the picker above its first row', async () => {
  await renderScenario('large');
  await pressButton('Add more');
  expect(screen.getByText('200 selected')).toBeOnTheScreen();
});
