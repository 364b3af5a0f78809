import Share from 'react-native-share';
import type { MediaLibraryService } from '../services/MediaLibraryService';
import type { CaptureKind } from '../types/capture';
import NativeMediaLibrary from './specs/NativeMediaLibrary';

const MIME_TYPES: Record<CaptureKind, string> = { screenshot: 'image/png', video: 'video/mp4' };

export const mediaLibrary: MediaLibraryService = {
  listUris: () => NativeMediaLibrary.listUris(),
  loadThumbnail: uri => NativeMediaLibrary.loadThumbnail(uri),
  openFile: uri => NativeMediaLibrary.openFile(uri),
  shareFile: async (uri, kind) => {
    const url = await NativeMediaLibrary.getShareableUri(uri);
    await Share.open({ url, type: MIME_TYPES[kind], failOnCancel: false });
  },
  deleteFiles: uris => NativeMediaLibrary.deleteFiles(uris),
  clearCache: () => NativeMediaLibrary.clearCache(),
};
