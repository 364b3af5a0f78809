import { screen } from '@testing-library/react-native';
import {
  getControl,
  pressAndroidBack,
  pressButton,
  pressControl,
  runAccessibilityAction,
  setSlider,
} from '../../../test/controls';
import { renderScenario, runAndSettle } from '../../../test/renderApp';
import { getSessionConfig, launchGame, listGameLabels } from '../../../test/startStores';

let device;
let stores;

async function openSettings(scenario) {
  ({ device, stores } = await renderScenario(scenario));
  await pressControl('tab', 'Settings');
}

test('the bubble settings are sent with the next session', async () => {
  await openSettings('unplayed');
  await setSlider('Size', 72);
  await setSlider('Opacity', 30);
  await runAccessibilityAction('Bubble on the left edge');
  await runAndSettle(() => launchGame(stores, 'Rune Keep'));
  expect(getSessionConfig(device)).toMatchObject({
    bubblePosition: { x: 100 },
    preferences: { bubbleSizeDp: 72, bubbleOpacity: 30 },
  });
});

test('a permission row updates when the player returns from granting', async () => {
  await openSettings('empty');
  await pressButton('Modify system settings, not allowed');
  await runAndSettle(() => device.answerDialog(true));
  expect(screen.getByLabelText('Modify system settings, allowed')).toBeOnTheScreen();
});

test('About shows N/A when the phone cannot be described', async () => {
  await openSettings('empty');
  device.recorder.faults = { 'device.describeDevice': 'UNKNOWN' };
  await pressButton('About');
  expect(screen.getByText('Version N/A')).toBeOnTheScreen();
});

describe('diagnostics', () => {
  beforeEach(() => openSettings('empty'));

  async function causeFailureAndOpenLog() {
    device.recorder.faults = { 'permissions.openSettings': 'UNSUPPORTED' };
    await pressButton('Usage access, not allowed');
    await pressButton('Diagnostics log');
  }

  test('the log shows a failure with its code', async () => {
    await causeFailureAndOpenLog();
    expect(screen.getByText(/\[UNSUPPORTED]/)).toBeOnTheScreen();
  });

  test('nothing is logged while the switch is off', async () => {
    await pressControl('switch', 'Send anonymous diagnostics');
    await causeFailureAndOpenLog();
    expect(screen.getByText('The log is empty')).toBeOnTheScreen();
  });

  test('Share log passes the phone model and the entries to the share sheet', async () => {
    await causeFailureAndOpenLog();
    await pressButton('Share log');
    expect(device.screen.getState().dialog.text).toMatch(/Simulated phone.*\n.*\[UNSUPPORTED]/);
  });

  test('Clear log empties the log', async () => {
    await causeFailureAndOpenLog();
    await pressButton('Clear log');
    expect(screen.getByText('The log is empty')).toBeOnTheScreen();
  });
});

describe('Clear all data', () => {
  beforeEach(async () => {
    await openSettings('library');
    await pressButton('Clear all data');
  });

  test('leads through onboarding to an empty Home', async () => {
    await pressButton('Clear everything');
    await pressButton('Continue');
    expect(screen.getByText('No games yet')).toBeOnTheScreen();
  });

  test('keeps the capture files by default', async () => {
    await pressButton('Clear everything');
    expect(device.durable.getState().mediaFiles).toHaveLength(10);
  });

  test('deletes the capture files with Also delete captures', async () => {
    await pressControl('checkbox', 'Also delete captures');
    await pressButton('Clear everything');
    expect(device.durable.getState().mediaFiles).toEqual([]);
  });

  test('is cancelled by Android Back, which stays on Settings', async () => {
    await pressAndroidBack();
    expect(getControl('tab', 'Settings')).toBeSelected();
    expect(listGameLabels(stores)).toHaveLength(7);
  });
});
