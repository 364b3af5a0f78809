import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '../test/createTestDevice';
import { renderApp, runAndSettle } from '../test/renderApp';

test('acceptance 1 - a fresh install shows no games and Game Mode off', async () => {
  await renderApp(await createTestDevice('fresh'));
  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Continue' })));
  expect(screen.getByText('No games yet')).toBeOnTheScreen();
  expect(screen.getByText('Game Mode Off')).toBeOnTheScreen();
});

test('the tile menu offers per-game settings', async () => {
  await renderApp(await createTestDevice('library'));
  await runAndSettle(() =>
    fireEvent(screen.getByRole('button', { name: 'Menu for Rune Keep' }), 'tap'),
  );
  expect(screen.getByRole('button', { name: 'Per-game settings' })).toBeOnTheScreen();
});

test('the panel opens over a launched game', async () => {
  const device = await createTestDevice('library');
  await renderApp(device);
  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Play' })));
  await runAndSettle(() => device.openPanel());
  expect(screen.getByRole('button', { name: 'End session' })).toBeOnTheScreen();
});
