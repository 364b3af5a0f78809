import * as v from 'valibot';
import { errorCodeSchema } from './errors';
import { integerSchema } from './primitives';

export const captureKindSchema = v.picklist(['screenshot', 'video']);
export type CaptureKind = v.InferOutput<typeof captureKindSchema>;

export const resolutionSchema = v.picklist(['native', '720p', '480p']);
export const videoOrientationSchema = v.picklist(['auto', 'landscape', 'portrait']);

export const recordingOptionsSchema = v.object({
  resolution: resolutionSchema,
  fps: v.picklist([30, 60]),
  orientation: videoOrientationSchema,
  gameAudio: v.boolean(),
  mic: v.boolean(),
});
export type RecordingOptions = v.InferOutput<typeof recordingOptionsSchema>;

export const recordingProgressSchema = v.object({
  seconds: integerSchema,
  bytes: integerSchema,
});
export type RecordingProgress = v.InferOutput<typeof recordingProgressSchema>;

/** `screenshot` and `starting` include the time that the consent dialog is open. */
export const captureStatusSchema = v.picklist([
  'idle',
  'screenshot',
  'starting',
  'recording',
  'stopping',
]);
type CaptureStatus = v.InferOutput<typeof captureStatusSchema>;

export function isRecordingStatus(status: CaptureStatus): boolean {
  return status === 'recording' || status === 'stopping';
}

export const captureStateSchema = v.object({
  status: captureStatusSchema,
  progress: recordingProgressSchema,
});
export type CaptureState = v.InferOutput<typeof captureStateSchema>;

/** The audio sources that a recording opened, which can be fewer than requested. */
export const audioSourcesSchema = v.object({
  gameAudio: v.boolean(),
  mic: v.boolean(),
});
export type AudioSources = v.InferOutput<typeof audioSourcesSchema>;

export const captureResultSchema = v.object({
  /** A UUID, which makes the database write idempotent. */
  id: v.string(),
  kind: captureKindSchema,
  /** Spelled exactly as MediaLibraryService.listUris spells it. */
  uri: v.string(),
  createdAtMs: v.number(),
  durationSec: v.nullable(integerSchema),
  sizeBytes: integerSchema,
  /** The session that was live at the start, else the first one that began during the recording. */
  sessionId: v.nullable(v.string()),
  /** True for a recording that was published after process death. */
  isRecovered: v.boolean(),
});
export type CaptureResult = v.InferOutput<typeof captureResultSchema>;

export const stopReasonSchema = v.picklist([
  'user',
  'maxDuration',
  'lowStorage',
  'projectionStopped',
]);
export type StopReason = v.InferOutput<typeof stopReasonSchema>;

/** `capture` is null when no frame was written. */
export const recordingStoppedSchema = v.object({
  reason: stopReasonSchema,
  capture: v.nullable(captureResultSchema),
});
export type RecordingStopped = v.InferOutput<typeof recordingStoppedSchema>;

/** `capture` holds what was recorded before the failure. */
export const recordingErrorSchema = v.object({
  code: errorCodeSchema,
  capture: v.nullable(captureResultSchema),
});
export type RecordingError = v.InferOutput<typeof recordingErrorSchema>;
