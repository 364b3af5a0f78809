import type {
  AudioSources,
  CaptureResult,
  CaptureState,
  RecordingError,
  RecordingOptions,
  RecordingProgress,
  RecordingStopped,
} from '../types/capture';
import type { Subscribe } from './Subscribe';

/**
 * takeScreenshot and startRecording request consent each time. They reject with CONSENT_DENIED,
 * CONSENT_TIMEOUT, BUSY, LOW_STORAGE, SERVICE_FAILED, ENCODER_FAILED or CAPTURE_FAILED, and a
 * rejection leaves no file.
 */
export interface CaptureService {
  takeScreenshot(): Promise<CaptureResult>;
  /** The recording stops, with reason `user`, when the session `ownerSessionId` ends. */
  startRecording(options: RecordingOptions, ownerSessionId: string | null): Promise<AudioSources>;
  /** Resolves after the file is published. Does nothing without a recording. */
  stopRecording(): Promise<void>;
  getState(): Promise<CaptureState>;
  /** Screenshots and videos that have not been acknowledged. They survive process death. */
  getFinishedCaptures(): Promise<CaptureResult[]>;
  acknowledgeCapture(id: string): Promise<void>;
  /** Emitted when `status` changes. */
  onStateChanged: Subscribe<CaptureState>;
  /** Emitted each second, only while a React root is on screen. */
  onProgress: Subscribe<RecordingProgress>;
  /** Each started recording emits either this or onError, once. */
  onStopped: Subscribe<RecordingStopped>;
  onError: Subscribe<RecordingError>;
}
