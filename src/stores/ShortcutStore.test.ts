import { getPackageName } from '../../dev/data/sampleApps';
import { createTestDevice } from '../../test/createTestDevice';
import {
  flushPromises,
  getMessageAction,
  getMessageText,
  listGameLabels,
  resumeApp,
  startStores,
} from '../../test/startStores';

const PACKAGE_NAME = getPackageName('Rune Keep');

async function startFromShortcut(launchRequest) {
  const device = await createTestDevice('unplayed');
  device.durable.setState({ launchRequest });
  return startStores(device);
}

test('a shortcut starts a session on a cold start', async () => {
  const { stores } = await startFromShortcut(PACKAGE_NAME);
  expect(stores.sessions.getSession()).toMatchObject({ packageName: PACKAGE_NAME });
});

test('a shortcut starts a session even with Game Mode off', async () => {
  const { device, stores } = await startStores('unplayed');
  await stores.settings.saveSettings({ enabled: false, autoEnableOnLaunch: false });
  device.tapShortcut(PACKAGE_NAME);
  await flushPromises();
  expect(stores.sessions.getSession()).toMatchObject({ packageName: PACKAGE_NAME });
});

test('returning to the app does not launch the shortcut again', async () => {
  const { device } = await startFromShortcut(PACKAGE_NAME);
  await resumeApp(device);
  expect(device.screen.getState().foregroundPackage).toBeNull();
});

test.each([getPackageName('Calendar'), 'com.example.unknown', ''])(
  'a shortcut to "%s", which is not in My Games, is refused',
  async packageName => {
    const { device, stores } = await startFromShortcut(packageName);
    expect(device.screen.getState().foregroundPackage).toBeNull();
    expect(getMessageText(stores)).toContain('isn’t in My Games');
  },
);

test('a shortcut to a missing game offers Remove even if it arrives before the resume', async () => {
  const { device, stores } = await startStores('unplayed');
  device.screen.setState({ foregroundPackage: 'com.android.launcher' });
  device.durable.setState({ installedApps: [], launchRequest: PACKAGE_NAME });
  await flushPromises();
  await resumeApp(device);
  await getMessageAction(stores, 'Remove')();
  expect(listGameLabels(stores)).not.toContain('Rune Keep');
});
