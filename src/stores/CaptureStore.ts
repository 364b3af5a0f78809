import { createStore } from 'zustand';
import type {
  AudioSources,
  CaptureState,
  RecordingError,
  RecordingStopped,
  StopReason,
} from '../types/capture';
import type { Origin } from '../types/surface';
import { SingleFlight } from '../utils/concurrency';
import type { GalleryStore } from './GalleryStore';
import type { PermissionStore } from './PermissionStore';
import { refreshMirror } from './refreshMirror';
import type { SessionStore } from './SessionStore';
import type { SettingsStore } from './SettingsStore';
import type { StoreContext } from './StoreContext';

const STOP_CAUSES: Record<StopReason, string> = {
  user: 'Recording stopped.',
  maxDuration: 'Recording stopped at the 60 minute limit.',
  lowStorage: 'Recording stopped: less than 200 MB of storage is free.',
  projectionStopped: 'Android ended the screen capture.',
};

interface CaptureStoreState extends CaptureState {
  /** Why the last recording ended by itself. Kept because Android can suppress the toast. */
  interruptionText: string | null;
}

interface CaptureDependencies {
  gallery: GalleryStore;
  permissions: PermissionStore;
  sessions: SessionStore;
  settings: SettingsStore;
}

/** Starts and stops captures, and mirrors the native capture state. */
export class CaptureStore {
  readonly state = createStore<CaptureStoreState>(() => ({
    interruptionText: null,
    status: 'idle',
    progress: { seconds: 0, bytes: 0 },
  }));
  private readonly request = new SingleFlight();

  constructor(
    private readonly context: StoreContext,
    private readonly stores: CaptureDependencies,
  ) {
    const { capture } = context.services;
    capture.onStateChanged(state => this.state.setState(state));
    capture.onProgress(progress => this.state.setState({ progress }));
    capture.onStopped(event => this.finishRecording(STOP_CAUSES[event.reason], event));
    capture.onError(event => {
      const cause =
        event.code === 'ENCODER_FAILED' ? 'The video encoder failed.' : 'The recording failed.';
      this.finishRecording(cause, event);
    });
  }

  loadState(): Promise<void> {
    return refreshMirror(this.state, 'status', () => this.context.services.capture.getState());
  }

  /** Whether to explain the audio permission before a recording starts. */
  needsAudioPermission(): boolean {
    const { gameAudio, mic } = this.stores.settings.getSettings().recordingOptions;
    return (gameAudio || mic) && !this.stores.permissions.state.getState().recordAudio;
  }

  takeScreenshot(origin: Origin): Promise<void> {
    return this.runRequest('Couldn’t take the screenshot. Try again.', origin, async () => {
      await this.context.services.capture.takeScreenshot();
      this.context.messages.showMessage('Screenshot saved', { origin });
      await this.stores.gallery.importNewCapture();
    });
  }

  /** With `requestsAudio`, asks for the audio permission first. A denial records without sound. */
  startRecording(origin: Origin, { requestsAudio = false } = {}): Promise<void> {
    const { permissions, sessions, settings } = this.stores;
    return this.runRequest('Couldn’t start recording. Try again.', origin, async () => {
      if (requestsAudio) {
        await permissions.requestAudio(origin);
      }
      const options = settings.getSettings().recordingOptions;
      const ownerSessionId = origin === 'panel' ? sessions.getSessionId() : null;
      const sources = await this.context.services.capture.startRecording(options, ownerSessionId);
      const audioMessage = this.describeMissingAudio(options, sources);
      if (audioMessage) {
        this.context.messages.showMessage(audioMessage, { origin });
      }
    });
  }

  async stopRecording(): Promise<void> {
    await this.context.messages.runOrReport('Couldn’t stop the recording. Try again.', () =>
      this.context.services.capture.stopRecording(),
    );
  }

  dismissInterruption(): void {
    this.state.setState({ interruptionText: null });
  }

  private runRequest(
    failureText: string,
    origin: Origin,
    action: () => Promise<void>,
  ): Promise<void> {
    return this.request.run(() =>
      this.context.messages.runOrReport(failureText, action, { origin }),
    );
  }

  private describeMissingAudio(requested: AudioSources, opened: AudioSources): string | null {
    const lacksGameAudio = requested.gameAudio && !opened.gameAudio;
    const lacksMic = requested.mic && !opened.mic;
    if (!lacksGameAudio && !lacksMic) {
      return null;
    }
    if (this.needsAudioPermission()) {
      return 'Recording without sound: the audio permission is off.';
    }
    if (lacksGameAudio && lacksMic) {
      return 'Recording without sound: Android didn’t provide it.';
    }
    return `Recording without ${lacksMic ? 'the microphone' : 'game sound'}: Android didn’t provide it.`;
  }

  private finishRecording(cause: string, event: RecordingStopped | RecordingError): void {
    const isRequested = 'reason' in event && event.reason === 'user';
    this.state.setState({ interruptionText: isRequested ? null : cause });
    const text = `${cause} ${event.capture ? 'The video is saved.' : 'No video was saved to the gallery.'}`;
    this.context.storage.log.appendEntry(text);
    this.context.messages.showMessage(text);
    this.stores.gallery.importNewCapture();
  }
}
