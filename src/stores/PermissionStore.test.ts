import { startStores } from '../../test/startStores';

test.each([
  ['notifications', 'blocked', ['notifications']],
  ['recordAudio', 'blocked', ['appDetails']],
  ['recordAudio', 'denied', []],
])('a request for %s that is %s opens the pages %j', async (permission, result, expectedPages) => {
  const { device, stores } = await startStores('empty');
  jest.spyOn(device.services.permissions, 'requestPermission').mockResolvedValue(result);
  const openSettings = jest.spyOn(device.services.permissions, 'openSettings');
  await stores.permissions.requestPermission(permission);
  expect(openSettings.mock.calls.flat()).toEqual(expectedPages);
});
