import type { StoreApi } from 'zustand';
import type { Subscribe } from '../../src/services/Subscribe';
import type { AppIcon } from '../../src/types/apps';
import type { CaptureKind } from '../../src/types/capture';
import type { ErrorCode } from '../../src/types/errors';
import { isSameJson } from '../../src/utils/equality';
import type { DeviceStores, FakeApp, MediaFile, SystemDialog } from './deviceState';

/** The images and files that the fakes hand out. The preview draws them; tests name them. */
export interface FakeAssets {
  getIcon(app: FakeApp): AppIcon;
  getThumbnailUri(file: MediaFile): string;
  sampleFiles: Record<CaptureKind, MediaFile['bytes']>;
}

export function createCodedError(code: ErrorCode): Error {
  return Object.assign(new Error(`the fake device rejected the call with ${code}`), { code });
}

export class FakeEmitter<T> {
  private readonly listeners = new Set<(value: T) => void>();

  readonly subscribe: Subscribe<T> = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(value: T): void {
    this.listeners.forEach(listener => listener(value));
  }
}

/** An event that fires when the value that `select` derives from `store` changes. */
export function watchValue<State, T>(
  store: StoreApi<State>,
  select: (state: State) => T,
): Subscribe<T> {
  return listener =>
    store.subscribe((state, previous) => {
      if (!isSameJson(select(state), select(previous))) {
        listener(select(state));
      }
    });
}

/** Resolves with whether the player accepted. Like a real system dialog, it closes the panel. */
export function showDialog({ screen }: DeviceStores, dialog: SystemDialog): Promise<boolean> {
  return new Promise(resolve => {
    function answer(isAccepted: boolean): void {
      if (isAccepted) {
        dialog.onAccept?.();
      }
      screen.setState({ dialog: null });
      resolve(isAccepted);
    }
    screen.setState({ dialog: { ...dialog, answer }, isPanelOpen: false });
  });
}

export function requireApp({ durable }: DeviceStores, packageName: string): FakeApp {
  const app = durable.getState().installedApps.find(other => other.packageName === packageName);
  if (!app) {
    throw createCodedError('NOT_INSTALLED');
  }
  return app;
}

export function onSessionEnded(
  { durable }: DeviceStores,
  listener: (sessionId: string) => void,
): void {
  durable.subscribe(({ session }, previous) => {
    if (previous.session && !session) {
      listener(previous.session.live.sessionId);
    }
  });
}
