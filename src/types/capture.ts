import * as z from 'zod/mini';
import { errorCodeSchema } from './errors';

export const captureKindSchema = z.enum(['screenshot', 'video']);
export type CaptureKind = z.infer<typeof captureKindSchema>;

export const resolutionSchema = z.enum(['native', '720p', '480p']);
export const videoOrientationSchema = z.enum(['auto', 'landscape', 'portrait']);

export const recordingOptionsSchema = z.object({
  resolution: resolutionSchema,
  fps: z.literal([30, 60]),
  orientation: videoOrientationSchema,
  gameAudio: z.boolean(),
  mic: z.boolean(),
});
export type RecordingOptions = z.infer<typeof recordingOptionsSchema>;

export const recordingProgressSchema = z.object({
  seconds: z.int(),
  bytes: z.int(),
});
export type RecordingProgress = z.infer<typeof recordingProgressSchema>;

/** `screenshot` and `starting` include the time that the consent dialog is open. */
export const captureStatusSchema = z.enum([
  'idle',
  'screenshot',
  'starting',
  'recording',
  'stopping',
]);
export type CaptureStatus = z.infer<typeof captureStatusSchema>;

export function isRecordingStatus(status: CaptureStatus): boolean {
  return status === 'recording' || status === 'stopping';
}

export const captureStateSchema = z.object({
  status: captureStatusSchema,
  progress: recordingProgressSchema,
});
export type CaptureState = z.infer<typeof captureStateSchema>;

/** The audio sources that a recording opened, which can be fewer than requested. */
export const audioSourcesSchema = z.object({
  gameAudio: z.boolean(),
  mic: z.boolean(),
});
export type AudioSources = z.infer<typeof audioSourcesSchema>;

export const captureResultSchema = z.object({
  /** A UUID, which makes the database write idempotent. */
  id: z.string(),
  kind: captureKindSchema,
  /** Spelled exactly as MediaLibraryService.listUris spells it. */
  uri: z.string(),
  createdAtMs: z.number(),
  durationSec: z.nullable(z.int()),
  sizeBytes: z.int(),
  /** The session that was live at the start, else the first one that began during the recording. */
  sessionId: z.nullable(z.string()),
  /** True for a recording that was published after process death. */
  isRecovered: z.boolean(),
});
export type CaptureResult = z.infer<typeof captureResultSchema>;

export const stopReasonSchema = z.enum(['user', 'maxDuration', 'lowStorage', 'projectionStopped']);
export type StopReason = z.infer<typeof stopReasonSchema>;

/** `capture` is null when no frame was written. */
export const recordingStoppedSchema = z.object({
  reason: stopReasonSchema,
  capture: z.nullable(captureResultSchema),
});
export type RecordingStopped = z.infer<typeof recordingStoppedSchema>;

/** `capture` holds what was recorded before the failure. */
export const recordingErrorSchema = z.object({
  code: errorCodeSchema,
  capture: z.nullable(captureResultSchema),
});
export type RecordingError = z.infer<typeof recordingErrorSchema>;
