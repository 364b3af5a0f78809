import * as v from 'valibot';
import type { OverlayService } from '../services/OverlayService';
import { liveSessionSchema, overlayStateSchema, sessionSummarySchema } from '../types/session';
import { parseEvents } from './parseEvents';
import NativeOverlay from './specs/NativeOverlay';

export const overlay: OverlayService = {
  startSession: config => NativeOverlay.startSession(config),
  endSession: () => NativeOverlay.endSession(),
  getState: async () => v.parse(overlayStateSchema, await NativeOverlay.getState()),
  setSwitch: (name, isOn) => NativeOverlay.setSwitch(name, isOn),
  updatePreferences: preferences => NativeOverlay.updatePreferences(preferences),
  closePanel: () => NativeOverlay.closePanel(),
  showMessage: text => NativeOverlay.showMessage(text),
  getEndedSessions: async () =>
    v.parse(v.array(sessionSummarySchema), await NativeOverlay.getEndedSessions()),
  acknowledgeSession: sessionId => NativeOverlay.acknowledgeSession(sessionId),
  onStateChanged: parseEvents(NativeOverlay.onStateChanged, overlayStateSchema),
  onSessionActive: parseEvents(NativeOverlay.onSessionActive, liveSessionSchema),
  onSessionEnded: parseEvents(NativeOverlay.onSessionEnded, sessionSummarySchema),
  onServiceDied: parseEvents(NativeOverlay.onServiceDied, sessionSummarySchema),
};
