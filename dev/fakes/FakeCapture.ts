import { createStore } from 'zustand';
import type { CaptureService } from '../../src/services/CaptureService';
import type {
  AudioSources,
  CaptureKind,
  CaptureResult,
  CaptureState,
  RecordingError,
  RecordingOptions,
  RecordingStopped,
  StopReason,
} from '../../src/types/capture';
import type { ErrorCode } from '../../src/types/errors';
import { createId } from '../../src/utils/createId';
import type { DeviceStores } from './deviceState';
import { createMediaFile } from './fakeMediaLibrary';
import {
  createCodedError,
  type FakeAssets,
  FakeEmitter,
  onSessionEnded,
  showDialog,
  watchValue,
} from './support';

const IDLE_STATE: CaptureState = { status: 'idle', progress: { seconds: 0, bytes: 0 } };
const BYTES_PER_SECOND = 750_000;

/** Every capture writes a copy of a sample file to the simulated media store. */
export class FakeCapture {
  readonly service: CaptureService;
  readonly state = createStore<CaptureState>(() => IDLE_STATE);
  private readonly stopped = new FakeEmitter<RecordingStopped>();
  private readonly errors = new FakeEmitter<RecordingError>();
  private ownerSessionId: string | null = null;
  private sessionId: string | null = null;

  constructor(
    private readonly device: DeviceStores,
    private readonly assets: FakeAssets,
  ) {
    this.service = {
      takeScreenshot: async () => {
        await this.beginCapture('screenshot');
        return this.finishCapture('screenshot');
      },
      startRecording: (options, ownerSessionId) => this.startRecording(options, ownerSessionId),
      stopRecording: async () => this.stopRecording('user'),
      getState: async () => this.state.getState(),
      getFinishedCaptures: async () => device.durable.getState().finishedCaptures,
      acknowledgeCapture: async id =>
        device.durable.setState(({ finishedCaptures }) => ({
          finishedCaptures: finishedCaptures.filter(capture => capture.id !== id),
        })),
      onStateChanged: listener =>
        watchValue(this.state, state => state.status)(() => listener(this.state.getState())),
      onProgress: watchValue(this.state, state => state.progress),
      onStopped: this.stopped.subscribe,
      onError: this.errors.subscribe,
    };
    onSessionEnded(
      device,
      sessionId => sessionId === this.ownerSessionId && this.stopRecording('user'),
    );
  }

  advanceRecording(addedSeconds: number): void {
    if (this.isRecording()) {
      const seconds = this.state.getState().progress.seconds + addedSeconds;
      this.state.setState({ progress: { seconds, bytes: seconds * BYTES_PER_SECOND } });
    }
  }

  stopRecording(reason: StopReason): void {
    if (this.isRecording()) {
      this.stopped.emit({ reason, capture: this.finishCapture('video') });
    }
  }

  failRecording(code: ErrorCode): void {
    if (this.isRecording()) {
      this.errors.emit({ code, capture: this.finishCapture('video') });
    }
  }

  private isRecording(): boolean {
    return this.state.getState().status === 'recording';
  }

  private async startRecording(
    options: RecordingOptions,
    ownerSessionId: string | null,
  ): Promise<AudioSources> {
    await this.beginCapture('starting');
    this.ownerSessionId = ownerSessionId;
    this.state.setState({ status: 'recording' });
    const { recordAudio } = this.device.durable.getState().permissions;
    return { gameAudio: options.gameAudio && recordAudio, mic: options.mic && recordAudio };
  }

  private async beginCapture(status: 'screenshot' | 'starting'): Promise<void> {
    const { isStorageLow, session } = this.device.durable.getState();
    if (isStorageLow || this.state.getState().status !== 'idle') {
      throw createCodedError(isStorageLow ? 'LOW_STORAGE' : 'BUSY');
    }
    this.sessionId = session?.live.sessionId ?? null;
    this.state.setState({ status });
    const isAccepted = await showDialog(this.device, {
      title: 'Share your screen with Quickslot?',
      text: 'Quickslot will see everything on your screen.',
      acceptLabel: 'Start now',
      declineLabel: 'Cancel',
    });
    if (!isAccepted) {
      this.state.setState(IDLE_STATE);
      throw createCodedError('CONSENT_DENIED');
    }
  }

  private finishCapture(kind: CaptureKind): CaptureResult {
    const id = createId();
    const file = createMediaFile(id, kind, this.assets);
    const capture: CaptureResult = {
      id,
      kind,
      uri: file.uri,
      createdAtMs: Date.now(),
      durationSec: kind === 'video' ? this.state.getState().progress.seconds : null,
      sizeBytes: file.bytes.length,
      sessionId: this.sessionId,
      isRecovered: false,
    };
    this.device.durable.setState(({ mediaFiles, finishedCaptures }) => ({
      mediaFiles: [...mediaFiles, file],
      finishedCaptures: [...finishedCaptures, capture],
    }));
    this.state.setState(IDLE_STATE);
    return capture;
  }
}
