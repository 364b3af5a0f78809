import * as v from 'valibot';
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
  takeScreenshot: async () => v.parse(captureResultSchema, await NativeCapture.takeScreenshot()),
  startRecording: async (options, ownerSessionId) =>
    v.parse(audioSourcesSchema, await NativeCapture.startRecording(options, ownerSessionId)),
  stopRecording: () => NativeCapture.stopRecording(),
  getState: async () => v.parse(captureStateSchema, await NativeCapture.getState()),
  getFinishedCaptures: async () =>
    v.parse(v.array(captureResultSchema), await NativeCapture.getFinishedCaptures()),
  acknowledgeCapture: id => NativeCapture.acknowledgeCapture(id),
  onStateChanged: parseEvents(NativeCapture.onStateChanged, captureStateSchema),
  onProgress: parseEvents(NativeCapture.onProgress, recordingProgressSchema),
  onStopped: parseEvents(NativeCapture.onStopped, recordingStoppedSchema),
  onError: parseEvents(NativeCapture.onError, recordingErrorSchema),
};
