import * as z from 'zod/mini';
import type { CaptureService } from '../services/CaptureService';
import {
  audioSourcesSchema,
  captureResultSchema,
  captureStateSchema,
  recordingErrorSchema,
  recordingProgressSchema,
  recordingStoppedSchema,
} from '../types/capture';
import { parseEvents } from './parseEvents';
import NativeCapture from './specs/NativeCapture';

export const capture: CaptureService = {
  takeScreenshot: async () => captureResultSchema.parse(await NativeCapture.takeScreenshot()),
  startRecording: async (options, ownerSessionId) =>
    audioSourcesSchema.parse(await NativeCapture.startRecording(options, ownerSessionId)),
  stopRecording: () => NativeCapture.stopRecording(),
  getState: async () => captureStateSchema.parse(await NativeCapture.getState()),
  getFinishedCaptures: async () =>
    z.array(captureResultSchema).parse(await NativeCapture.getFinishedCaptures()),
  acknowledgeCapture: id => NativeCapture.acknowledgeCapture(id),
  onStateChanged: parseEvents(NativeCapture.onStateChanged, captureStateSchema),
  onProgress: parseEvents(NativeCapture.onProgress, recordingProgressSchema),
  onStopped: parseEvents(NativeCapture.onStopped, recordingStoppedSchema),
  onError: parseEvents(NativeCapture.onError, recordingErrorSchema),
};
