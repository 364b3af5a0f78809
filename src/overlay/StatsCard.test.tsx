import { screen } from '@testing-library/react-native';
import { pressButton } from '../../test/controls';
import { renderPanel, runAndSettle } from '../../test/renderApp';
import { launchGame, startStores } from '../../test/startStores';

let device;

beforeEach(async () => {
  const app = await startStores('unplayed');
  device = app.device;
  await app.stores.settings.saveSettings({ showsStatsCard: true });
  await launchGame(app.stores, 'Rune Keep');
  await renderPanel(app);
});

function getCard() {
  return screen.getByLabelText('G-Stats readings');
}

function emitReadings(changes) {
  return runAndSettle(() =>
    device.durable.setState(({ readings }) => ({ readings: { ...readings, ...changes } })),
  );
}

test('the card shows each reading of a sample', () => {
  expect(screen.getByLabelText('CPU 48%')).toBeOnTheScreen();
  expect(screen.getByLabelText('RAM 64%')).toBeOnTheScreen();
  expect(getCard()).toHaveTextContent(/36\.2 °C.*Wi-Fi.*18 ms/);
});

test('acceptance 12 - airplane mode shows no network and no ping', async () => {
  await runAndSettle(() => device.durable.setState({ isAirplaneMode: true }));
  expect(getCard()).toHaveTextContent(/Network\s*none\s*Ping\s*—/);
});

test('an unreadable CPU shows N/A while the other readings update', async () => {
  await emitReadings({ cpuPct: null, cpuSource: null, ramUsedMb: 4096 });
  expect(screen.getByLabelText('CPU N/A')).toBeOnTheScreen();
  expect(screen.getByLabelText('RAM 50%')).toBeOnTheScreen();
});

test('unreadable RAM and temperature show N/A', async () => {
  await emitReadings({ ramTotalMb: null, batteryTempC: null });
  expect(screen.getByLabelText('RAM N/A')).toBeOnTheScreen();
  expect(getCard()).toHaveTextContent(/Battery\s*N\/A/);
});

test('a clock reading is not labelled as load', async () => {
  await emitReadings({ cpuSource: 'clock' });
  expect(screen.getByLabelText('CPU clock 48%')).toBeOnTheScreen();
});

test('collapsing the card stops the CPU reading and the ping', async () => {
  const startSampling = jest.spyOn(device.services.stats, 'startSampling');
  await pressButton('Collapse G-Stats');
  expect(startSampling.mock.calls).toEqual([[false]]);
});

test('a reopened panel does not show the previous sample', async () => {
  await pressButton('Close panel');
  device.recorder.faults = { 'stats.startSampling': 'hang' };
  await runAndSettle(() => device.openPanel());
  expect(screen.getByLabelText('CPU N/A')).toBeOnTheScreen();
});
