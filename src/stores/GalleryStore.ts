import { createStore } from 'zustand';
import { GALLERY_PAGE_SIZE } from '../constants/limits';
import type { CaptureKind } from '../types/capture';
import type { CaptureFile } from '../types/captureFile';
import type { LoadStatus } from '../types/loadStatus';
import { SerialQueue, SingleFlight } from '../utils/concurrency';
import { reuseUnchanged } from '../utils/equality';
import { UriCache } from '../utils/UriCache';
import type { StoreContext } from './StoreContext';

interface GalleryState {
  status: LoadStatus;
  /** Null shows both kinds. */
  kind: CaptureKind | null;
  captures: CaptureFile[];
  hasMore: boolean;
}

export class GalleryStore {
  readonly state = createStore<GalleryState>(() => ({
    status: 'loading',
    kind: null,
    captures: [],
    hasMore: false,
  }));
  readonly thumbnails = new UriCache(uri => this.context.services.mediaLibrary.loadThumbnail(uri));
  /** Keeps a capture from being imported between the media store query and the deletion. */
  private readonly queue = new SerialQueue();
  private readonly fileAction = new SingleFlight();
  private limit = GALLERY_PAGE_SIZE;

  constructor(private readonly context: StoreContext) {}

  /** Removes the records of files that were deleted elsewhere. A failed query removes none. */
  loadGallery(): Promise<void> {
    const { services, storage, messages } = this.context;
    return this.queue.run(async () => {
      this.thumbnails.clear();
      await messages.runOrLog('Gallery reconciliation', async () =>
        storage.captures.deleteCapturesExcept(await services.mediaLibrary.listUris()),
      );
      await this.readCaptures();
    });
  }

  /** A capture that fails to save stays unacknowledged, and the next import retries it. */
  importCaptures(): Promise<void> {
    return this.context.messages.runOrLog('importCaptures', () => this.saveFinishedCaptures());
  }

  /** Reports a failure, because the player expects to see the capture. */
  async importNewCapture(): Promise<void> {
    await this.context.messages.runOrReport(
      'The file is in your Gallery app, but Quickslot couldn’t list it yet.',
      () => this.saveFinishedCaptures(),
    );
  }

  /** Acknowledges the captures that failed to import, without storing them. The files stay. */
  discardFinishedCaptures(): Promise<void> {
    const { capture } = this.context.services;
    return this.queue.run(async () => {
      for (const { id } of await capture.getFinishedCaptures()) {
        await capture.acknowledgeCapture(id);
      }
    });
  }

  filterByKind(kind: CaptureKind | null): Promise<void> {
    this.limit = GALLERY_PAGE_SIZE;
    this.state.setState({ kind });
    return this.readCaptures();
  }

  async loadMoreCaptures(): Promise<void> {
    if (this.state.getState().hasMore) {
      // Each read starts at the first row, so doubling keeps the total work linear.
      this.limit *= 2;
      await this.readCaptures();
    }
  }

  openCapture({ uri }: CaptureFile): Promise<void> {
    return this.runFileAction('No app on this phone could open that file.', () =>
      this.context.services.mediaLibrary.openFile(uri),
    );
  }

  shareCapture({ uri, kind }: CaptureFile): Promise<void> {
    return this.runFileAction('Couldn’t share that file. Try again.', () =>
      this.context.services.mediaLibrary.shareFile(uri, kind),
    );
  }

  /** The record stays unless the file is gone. */
  async deleteCapture({ id, uri }: CaptureFile): Promise<void> {
    const { services, storage, messages } = this.context;
    const isFileDeleted = await messages.runOrReport(
      'Couldn’t delete that file. Try your Gallery app.',
      async () => {
        const deletedUris = await services.mediaLibrary.deleteFiles([uri]);
        if (!deletedUris.includes(uri)) {
          throw new Error(`deleteFiles kept the file of capture ${id}`);
        }
      },
    );
    if (isFileDeleted) {
      await messages.runOrReport('The file is deleted, but this list couldn’t be updated.', () =>
        storage.captures.deleteCapture(id),
      );
      await this.readCaptures();
    }
  }

  private saveFinishedCaptures(): Promise<void> {
    const { services, storage, messages } = this.context;
    return this.queue.run(async () => {
      for (const capture of await services.capture.getFinishedCaptures()) {
        await storage.captures.saveCapture(capture);
        await this.readCaptures();
        await messages.runOrLog('acknowledgeCapture', () =>
          services.capture.acknowledgeCapture(capture.id),
        );
        if (capture.isRecovered) {
          messages.showMessage('A recording was interrupted. What it caught is in Capture.');
        }
      }
    });
  }

  private runFileAction(failureText: string, action: () => Promise<void>): Promise<void> {
    return this.fileAction.run(async () => {
      if (!(await this.context.messages.runOrReport(failureText, action))) {
        await this.loadGallery();
      }
    });
  }

  private async readCaptures(): Promise<void> {
    try {
      const { kind } = this.state.getState();
      const { records, hasMore } = await this.context.storage.captures.listCaptures(
        kind,
        this.limit,
      );
      const captures = reuseUnchanged(this.state.getState().captures, records);
      this.state.setState({ status: 'ready', captures, hasMore });
    } catch (error) {
      this.context.messages.logFailure('listCaptures failed.', error);
      this.state.setState({ status: 'error', captures: [], hasMore: false });
    }
  }
}
