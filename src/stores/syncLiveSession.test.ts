import {
  countCalls,
  flushPromises,
  getSessionConfig,
  launchGame,
  resumeApp,
  startStores,
} from '../../test/startStores';

let device;
let stores;

beforeEach(async () => {
  ({ device, stores } = await startStores('unplayed'));
  await launchGame(stores, 'Rune Keep');
  await resumeApp(device);
});

async function getSentPreferences() {
  await flushPromises();
  return getSessionConfig(device).preferences;
}

test('a new bubble size reaches the live session', async () => {
  await stores.settings.saveSettings({ bubbleSize: 72 });
  expect(await getSentPreferences()).toMatchObject({ bubbleSizeDp: 72 });
});

test('the ping follows the selected DNS profile', async () => {
  await stores.dns.selectProfile('quad9');
  expect(await getSentPreferences()).toMatchObject({ pingAddress: '9.9.9.9' });
});

test('a change that is reverted while its update is pending ends reverted', async () => {
  const { bubbleSize } = stores.settings.getSettings();
  const resumeCalls = device.recorder.pauseCalls('overlay.updatePreferences');
  await stores.settings.saveSettings({ bubbleSize: 72 });
  await stores.settings.saveSettings({ bubbleSize });
  resumeCalls();
  expect(await getSentPreferences()).toMatchObject({ bubbleSizeDp: bubbleSize });
});

test('an unrelated setting sends no update', async () => {
  const updateCount = countCalls(device, 'overlay.updatePreferences');
  await stores.settings.saveSettings({ diagnosticsOn: false });
  await flushPromises();
  expect(countCalls(device, 'overlay.updatePreferences')).toBe(updateCount);
});

test('a tool that is no longer offered is switched off', async () => {
  await stores.settings.saveTool('meterInfo', false);
  await flushPromises();
  expect(stores.sessions.getSession().switches.meterInfo).toBe(false);
});
