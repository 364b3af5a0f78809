import { acceptDialogs, flushPromises, getMessageText, startStores } from '../../test/startStores';

let device;
let stores;

beforeEach(async () => {
  ({ device, stores } = await startStores('library'));
  await stores.gallery.loadGallery();
});

function listCaptures() {
  return stores.gallery.state.getState().captures;
}

function deleteNewestFileElsewhere() {
  device.durable.setState(({ mediaFiles }) => ({ mediaFiles: mediaFiles.slice(1) }));
}

test('a load removes the record of a file that another app deleted', async () => {
  const otherCaptures = listCaptures().slice(1);
  deleteNewestFileElsewhere();
  await stores.gallery.loadGallery();
  expect(listCaptures()).toEqual(otherCaptures);
});

test('a failed media store query removes no record', async () => {
  device.recorder.faults = { 'mediaLibrary.listUris': 'UNKNOWN' };
  deleteNewestFileElsewhere();
  await stores.gallery.loadGallery();
  expect(listCaptures()).toHaveLength(10);
});

test('a capture that finishes during a slow media store query keeps its record', async () => {
  const oldUris = await device.services.mediaLibrary.listUris();
  let resolveQuery;
  jest
    .spyOn(device.services.mediaLibrary, 'listUris')
    .mockReturnValueOnce(new Promise(resolve => (resolveQuery = resolve)));
  stores.gallery.loadGallery();
  stores.capture.takeScreenshot('app');
  await acceptDialogs(device);
  resolveQuery(oldUris);
  await flushPromises();
  expect(listCaptures()).toHaveLength(11);
});

test('opening a file that is gone says so and removes its record', async () => {
  deleteNewestFileElsewhere();
  await stores.gallery.openCapture(listCaptures()[0]);
  expect(getMessageText(stores)).toBe('That file is no longer on this phone.');
  expect(listCaptures()).toHaveLength(9);
});

test('a file that Android refuses to delete keeps its record', async () => {
  jest.spyOn(device.services.mediaLibrary, 'deleteFiles').mockResolvedValue([]);
  await stores.gallery.deleteCapture(listCaptures()[0]);
  expect(getMessageText(stores)).toContain('Couldn’t delete that file');
  expect(listCaptures()).toHaveLength(10);
});

test('a record that fails to delete is not reported as a kept file', async () => {
  device.recorder.faults = { 'DELETE FROM CaptureFile': 'UNKNOWN' };
  await stores.gallery.deleteCapture(listCaptures()[0]);
  expect(getMessageText(stores)).toContain('The file is deleted');
});

test('the second of two quick filters wins', async () => {
  await Promise.all([
    stores.gallery.filterByKind('video'),
    stores.gallery.filterByKind('screenshot'),
  ]);
  expect(listCaptures().map(capture => capture.kind)).toEqual(Array(5).fill('screenshot'));
});

test('loading more reaches each of 500 captures once, newest first', async () => {
  ({ stores } = await startStores('usual'));
  await stores.gallery.loadGallery();
  while (stores.gallery.state.getState().hasMore) {
    await stores.gallery.loadMoreCaptures();
  }
  const expectedIds = Array.from({ length: 500 }, (_, index) => `capture-${index}`);
  expect(listCaptures().map(capture => capture.id)).toEqual(expectedIds);
});
