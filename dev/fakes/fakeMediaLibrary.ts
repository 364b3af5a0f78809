import type { MediaLibraryService } from '../../src/services/MediaLibraryService';
import type { CaptureKind } from '../../src/types/capture';
import type { DeviceStores, MediaFile } from './deviceState';
import { createCodedError, type FakeAssets, showDialog } from './support';

export function createMediaFile(id: string, kind: CaptureKind, assets: FakeAssets): MediaFile {
  return {
    uri: `content://media/${id}`,
    path: kind === 'video' ? `Movies/GameCaptures/${id}.mp4` : `Pictures/GameCaptures/${id}.png`,
    kind,
    bytes: assets.sampleFiles[kind],
  };
}

export function createFakeMediaLibrary(
  device: DeviceStores,
  assets: FakeAssets,
): MediaLibraryService {
  const { durable } = device;

  function requireFile(uri: string): MediaFile {
    const file = durable.getState().mediaFiles.find(other => other.uri === uri);
    if (!file) {
      throw createCodedError('NOT_FOUND');
    }
    return file;
  }

  async function showFile(title: string, uri: string): Promise<void> {
    const file = requireFile(uri);
    await showDialog(device, { title, text: file.path, acceptLabel: 'Done', file });
  }

  return {
    listUris: async () => durable.getState().mediaFiles.map(file => file.uri),
    loadThumbnail: async uri => assets.getThumbnailUri(requireFile(uri)),
    openFile: uri => showFile('Viewer', uri),
    shareFile: uri => showFile('Share', uri),
    deleteFiles: async uris => {
      const deletedUris = new Set(uris);
      durable.setState(({ mediaFiles }) => ({
        mediaFiles: mediaFiles.filter(file => !deletedUris.has(file.uri)),
      }));
      return uris;
    },
    clearCache: async () => {},
  };
}
