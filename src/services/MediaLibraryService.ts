import type { CaptureKind } from '../types/capture';

export interface MediaLibraryService {
  /** Every capture in the media store, from one query. Rejects when the query fails. */
  listUris(): Promise<string[]>;
  /** Returns the URI of a cached thumbnail file. Rejects with NOT_FOUND. */
  loadThumbnail(uri: string): Promise<string>;
  /** Opens the system viewer. Rejects with NOT_FOUND, or UNSUPPORTED without a viewer. */
  openFile(uri: string): Promise<void>;
  /** Resolves when the share sheet closes, also on cancel. Rejects with NOT_FOUND. */
  shareFile(uri: string, kind: CaptureKind): Promise<void>;
  /** Returns the subset of `uris` that no longer exist afterwards. */
  deleteFiles(uris: string[]): Promise<string[]>;
  /** Deletes cached thumbnails and shared copies. */
  clearCache(): Promise<void>;
}
