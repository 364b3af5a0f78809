import { getPackageName } from '../../dev/data/sampleApps';
import {
  flushPromises,
  getGame,
  getMessageAction,
  listGameLabels,
  startStores,
} from '../../test/startStores';

let device;
let stores;

beforeEach(async () => {
  ({ device, stores } = await startStores('unplayed'));
});

test('Save keeps a missing game, which has no row', async () => {
  device.uninstallApp(getPackageName('Nitro Coast'));
  await stores.picker.openPicker();
  await stores.picker.saveSelection();
  expect(listGameLabels(stores)).toContain('Nitro Coast');
});

test('Save keeps a game that Undo restored while the picker was open', async () => {
  await stores.games.removeGame(getGame(stores, 'Nitro Coast'));
  await stores.picker.openPicker();
  await getMessageAction(stores, 'Undo')();
  await stores.picker.saveSelection();
  expect(listGameLabels(stores)).toContain('Nitro Coast');
});

test('the late app list of an earlier visit does not reset the selection', async () => {
  let resolveFirstList;
  jest
    .spyOn(device.services.launcher, 'listApps')
    .mockReturnValueOnce(new Promise(resolve => (resolveFirstList = resolve)));
  stores.picker.openPicker();
  await flushPromises();
  stores.picker.closePicker();
  await stores.picker.openPicker();
  stores.picker.setSelected([getPackageName('Deep Signal')], true);

  resolveFirstList(device.durable.getState().installedApps);
  await flushPromises();
  expect(stores.picker.state.getState().selection).toContain(getPackageName('Deep Signal'));
});
