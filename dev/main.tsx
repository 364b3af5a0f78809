import { createRoot } from 'react-dom/client';
import { createStores } from '../src/stores/createStores';
import { isScenarioName, SCENARIOS } from './data/scenarios';
import type { FakeDevice } from './fakes/FakeDevice';
import { loadBrowserAssets } from './preview/browserAssets';
import { openStoredDevice } from './preview/openStoredDevice';
import { Preview } from './preview/Preview';
import { simulateFontScale } from './preview/simulateFontScale';
import './preview/backKey';
import './preview/preview.css';
import './preview/textInputState';

declare global {
  interface Window {
    fakeDevice: FakeDevice;
  }
}

const parameters = new URLSearchParams(window.location.search);
const scenarioName = parameters.get('scenario') ?? 'fresh';
const root = createRoot(document.getElementById('root')!);

if (parameters.has('fontScale')) {
  simulateFontScale(Number(parameters.get('fontScale')));
}

if (isScenarioName(scenarioName)) {
  const device = await openStoredDevice(scenarioName, await loadBrowserAssets());
  parameters.getAll('fail').forEach(call => (device.recorder.faults[call] = 'UNKNOWN'));
  device.durable.setState({ launchRequest: parameters.get('shortcut') });
  setInterval(() => device.capture.advanceRecording(1), 1000);
  window.fakeDevice = device;

  const stores = createStores(device.services);
  stores.app.startApp();
  root.render(<Preview device={device} stores={stores} scenarioName={scenarioName} />);
} else {
  root.render(
    `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${scenarioName}`,
  );
}
