import { restartDevice } from '../../test/createTestDevice';
import {
  acceptDialogs,
  flushPromises,
  getMessageText,
  launchGame,
  startStores,
} from '../../test/startStores';

let device;
let stores;

beforeEach(async () => {
  ({ device, stores } = await startStores('unplayed'));
});

function startRecording(origin = 'app') {
  return acceptDialogs(device, stores.capture.startRecording(origin));
}

async function listCaptureRows() {
  await flushPromises();
  return device.driver.execute('SELECT * FROM CaptureFile');
}

test('a recording is stored with its session while no screen is mounted', async () => {
  await launchGame(stores, 'Rune Keep');
  await startRecording('panel');
  device.capture.advanceRecording(42);
  device.capture.stopRecording('user');
  expect(await listCaptureRows()).toMatchObject([
    { kind: 'video', durationSec: 42, sessionId: stores.sessions.getSession().sessionId },
  ]);
});

test('a screenshot from the panel is confirmed over the game', async () => {
  await launchGame(stores, 'Rune Keep');
  await acceptDialogs(device, stores.capture.takeScreenshot('panel'));
  expect(device.screen.getState().hudMessage).toBe('Screenshot saved');
});

test.each([
  ['panel', true],
  ['app', false],
])('a recording started from the %s is owned by the session: %s', async (origin, isOwned) => {
  const startCall = jest.spyOn(device.services.capture, 'startRecording');
  await launchGame(stores, 'Rune Keep');
  await startRecording(origin);
  const { sessionId } = stores.sessions.getSession();
  expect(startCall).toHaveBeenCalledWith(expect.anything(), isOwned ? sessionId : null);
});

test.each([
  ['user', 'Recording stopped.'],
  ['maxDuration', 'Recording stopped at the 60 minute limit.'],
  ['lowStorage', 'Recording stopped: less than 200 MB of storage is free.'],
  ['projectionStopped', 'Android ended the screen capture.'],
])('a stop with reason %s stores one video and says "%s"', async (reason, expectedCause) => {
  await startRecording();
  device.capture.stopRecording(reason);
  expect(await listCaptureRows()).toHaveLength(1);
  expect(getMessageText(stores)).toBe(`${expectedCause} The video is saved.`);
});

test('an encoder error keeps what was recorded', async () => {
  await startRecording();
  device.capture.failRecording('ENCODER_FAILED');
  expect(await listCaptureRows()).toHaveLength(1);
  expect(getMessageText(stores)).toBe('The video encoder failed. The video is saved.');
});

test.each([
  ['CONSENT_DENIED', 'nothing was saved'],
  ['LOW_STORAGE', 'Less than 200 MB'],
  ['ENCODER_FAILED', 'Try a lower resolution'],
])('a start that fails with %s stores nothing and says "%s"', async (code, expectedText) => {
  device.recorder.faults = { 'capture.startRecording': code };
  await startRecording();
  expect(await listCaptureRows()).toEqual([]);
  expect(getMessageText(stores)).toContain(expectedText);
});

test.each([
  [{ gameAudio: true, mic: false }, 'the microphone'],
  [{ gameAudio: false, mic: true }, 'game sound'],
  [{ gameAudio: false, mic: false }, 'sound'],
])('a recording that opens %j says that it lacks %s', async (sources, missingSource) => {
  await stores.settings.saveRecordingOptions({ mic: true });
  jest.spyOn(device.services.capture, 'startRecording').mockResolvedValue(sources);
  await startRecording();
  expect(getMessageText(stores)).toBe(
    `Recording without ${missingSource}: Android didn’t provide it.`,
  );
});

test('a JavaScript reload shows the running recording', async () => {
  await startRecording();
  ({ stores } = await startStores(device));
  expect(stores.capture.state.getState().status).toBe('recording');
});

test('a recording recovered after process death is stored and announced', async () => {
  const capture = {
    id: 'recovered',
    kind: 'video',
    uri: 'content://media/recovered',
    createdAtMs: Date.now(),
    durationSec: null,
    sizeBytes: 5_400_000_000,
    sessionId: null,
    isRecovered: true,
  };
  device.durable.setState({ finishedCaptures: [capture] });
  ({ stores } = await startStores(restartDevice(device)));
  expect(await listCaptureRows()).toMatchObject([{ id: 'recovered', sizeBytes: 5_400_000_000 }]);
  expect(getMessageText(stores)).toContain('A recording was interrupted');
});
