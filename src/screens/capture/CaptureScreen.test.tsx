import { screen } from '@testing-library/react-native';
import { getControl, pressButton, pressControl } from '../../../test/controls';
import { renderScenario, runAndSettle } from '../../../test/renderApp';
import { countCalls } from '../../../test/startStores';

const NEWEST_MENU = /^Menu for video of Ember Strike, Today/;

let device;

async function openCapture(scenario, prepareDevice = () => {}) {
  ({ device } = await renderScenario(scenario));
  await prepareDevice();
  await pressControl('tab', 'Capture');
}

function answerDialog(isAccepted) {
  return runAndSettle(() => device.answerDialog(isAccepted));
}

function countThumbnails() {
  return screen.queryAllByTestId('capture-thumbnail').length;
}

describe('screenshot', () => {
  beforeEach(async () => {
    await openCapture('empty');
    await pressButton('Screenshot');
  });

  test('acceptance 11 - accepted consent adds a thumbnail', async () => {
    await answerDialog(true);
    expect(countThumbnails()).toBe(1);
  });

  test('acceptance 11 - Delete removes the thumbnail and the file', async () => {
    await answerDialog(true);
    await pressButton(/^Menu for screenshot/);
    await pressButton('Delete');
    await pressButton('Delete screenshot');
    expect(screen.getByText('No captures yet')).toBeOnTheScreen();
    expect(device.durable.getState().mediaFiles).toEqual([]);
  });

  test('declined consent says that nothing was saved', async () => {
    await answerDialog(false);
    expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
    expect(countThumbnails()).toBe(0);
  });
});

describe('recording', () => {
  beforeEach(() => openCapture('empty'));

  async function recordWithoutSound() {
    await pressButton('Record');
    await pressButton('Record without sound');
    await answerDialog(true);
  }

  test('keeps the cause of a stop that happened in another app', async () => {
    await recordWithoutSound();
    await runAndSettle(() => device.screen.setState({ foregroundPackage: 'com.example.notes' }));
    await runAndSettle(() => device.capture.stopRecording('maxDuration'));
    await runAndSettle(() => device.returnToApp());
    expect(screen.getByText('Recording stopped at the 60 minute limit.')).toBeOnTheScreen();
  });

  test('starts with the chosen options', async () => {
    const startRecording = jest.spyOn(device.services.capture, 'startRecording');
    await pressControl('radio', 'Resolution: 480p');
    await pressControl('radio', 'Frame rate: 30 fps');
    await pressControl('radio', 'Orientation: Landscape');
    await pressControl('switch', 'Microphone');
    await recordWithoutSound();
    expect(startRecording).toHaveBeenCalledWith(
      { resolution: '480p', fps: 30, orientation: 'landscape', gameAudio: true, mic: true },
      null,
    );
  });

  test('with every sound source off needs no audio permission', async () => {
    await pressControl('switch', 'Game sound');
    await pressButton('Record');
    expect(countCalls(device, 'capture.startRecording')).toBe(1);
  });

  test('with the audio permission denied runs without sound and says so', async () => {
    await pressButton('Record');
    await pressButton('Allow sound');
    await answerDialog(false);
    await answerDialog(true);
    expect(
      screen.getByText(/Recording without sound: the audio permission is off/),
    ).toBeOnTheScreen();
  });

  test('shows its length and size', async () => {
    await recordWithoutSound();
    await runAndSettle(() => device.capture.advanceRecording(80));
    expect(screen.getByText('1:20')).toBeOnTheScreen();
    expect(screen.getByText('Recording · 60 MB')).toBeOnTheScreen();
  });

  test('disables Screenshot until Stop', async () => {
    await recordWithoutSound();
    expect(getControl('button', 'Screenshot')).toBeDisabled();
    await pressButton('Stop');
    expect(getControl('button', 'Screenshot')).toBeEnabled();
  });

  test('that Android stops leaves one video and the Record button', async () => {
    await recordWithoutSound();
    await runAndSettle(() => device.capture.stopRecording('projectionStopped'));
    expect(countThumbnails()).toBe(1);
    expect(getControl('button', 'Record')).toBeEnabled();
  });
});

describe('gallery', () => {
  test('has one heading for each day', async () => {
    await openCapture('library');
    expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
  });

  test('shows only videos under the Videos filter', async () => {
    await openCapture('library');
    await pressControl('radio', 'Show: Videos');
    expect(screen.getAllByLabelText(/^Open video/)).toHaveLength(countThumbnails());
  });

  test('shows the size of a 5,400,000,000 byte recording', async () => {
    await openCapture('library', () =>
      device.driver.execute("UPDATE CaptureFile SET sizeBytes = 5400000000 WHERE id = 'capture-0'"),
    );
    expect(getControl('button', NEWEST_MENU)).toHaveTextContent(/5\.4 GB/);
  });

  test.each([
    ['Open', 'openFile', ['content://media/capture-0']],
    ['Share', 'shareFile', ['content://media/capture-0', 'video']],
  ])('%s passes the file to %s', async (buttonName, method, expectedArguments) => {
    await openCapture('library');
    const fileAction = jest.spyOn(device.services.mediaLibrary, method);
    await pressButton(NEWEST_MENU);
    await pressButton(buttonName);
    expect(fileAction.mock.calls).toEqual([expectedArguments]);
  });

  test('deletes nothing when the confirmation is cancelled', async () => {
    await openCapture('library');
    await pressButton(NEWEST_MENU);
    await pressButton('Delete');
    await pressButton('Cancel');
    expect(countCalls(device, 'mediaLibrary.deleteFiles')).toBe(0);
  });

  test('loads on Retry after a failed read', async () => {
    await openCapture('library', () => (device.recorder.faults = { CaptureFile: 'UNKNOWN' }));
    device.recorder.faults = {};
    await pressButton('Retry');
    expect(countThumbnails()).toBeGreaterThan(0);
  });

  test('with 5,000 captures mounts only the first rows and asks only for their thumbnails', async () => {
    await openCapture('large');
    const thumbnailCount = screen.getAllByTestId('capture-thumbnail').length;
    expect(thumbnailCount).toBeLessThan(20);
    expect(countCalls(device, 'mediaLibrary.loadThumbnail')).toBe(thumbnailCount);
  });
});
