import * as v from 'valibot';
import { BUBBLE_OPACITY_RANGE, BUBBLE_SIZE_RANGE } from '../constants/limits';
import { crosshairDrawingSchema } from './crosshair';
import { createRangeSchema, percentSchema } from './primitives';
import { hudLayersSchema, sessionSwitchSchema } from './tools';

/** Percentages of the usable area, so a rotation keeps the bubble on screen. */
const bubblePositionSchema = v.object({ x: percentSchema, y: percentSchema });
export type BubblePosition = v.InferOutput<typeof bubblePositionSchema>;

/** The part of a session's configuration that can change while it is live. */
export const overlayPreferencesSchema = v.object({
  bubbleSizeDp: createRangeSchema(BUBBLE_SIZE_RANGE),
  bubbleOpacity: createRangeSchema(BUBBLE_OPACITY_RANGE),
  crosshair: crosshairDrawingSchema,
  /** IPv4 address that the ping connects to on TCP port 53. */
  pingAddress: v.string(),
});
export type OverlayPreferences = v.InferOutput<typeof overlayPreferencesSchema>;

export const sessionConfigSchema = v.object({
  sessionId: v.string(),
  packageName: v.string(),
  gameLabel: v.string(),
  /** False starts a session without windows, which needs no overlay permission. */
  hasOverlay: v.boolean(),
  /** Null leaves the system value unchanged. */
  brightness: v.nullable(percentSchema),
  volume: v.nullable(percentSchema),
  disablesHaptics: v.boolean(),
  enablesDoNotDisturb: v.boolean(),
  /** Whether the panel offers Sound Viz, which decides the foreground service type. */
  offersSoundViz: v.boolean(),
  hudLayers: hudLayersSchema,
  bubblePosition: bubblePositionSchema,
  preferences: overlayPreferencesSchema,
});
export type SessionConfig = v.InferOutput<typeof sessionConfigSchema>;

export const liveSessionSchema = v.object({
  sessionId: v.string(),
  packageName: v.string(),
  gameLabel: v.string(),
  state: v.picklist(['starting', 'active']),
  startedAtMs: v.number(),
  hasOverlay: v.boolean(),
  switches: v.object(v.entriesFromList(sessionSwitchSchema.options, v.boolean())),
});
export type LiveSession = v.InferOutput<typeof liveSessionSchema>;

export const overlayStateSchema = v.object({
  session: v.nullable(liveSessionSchema),
});
export type OverlayState = v.InferOutput<typeof overlayStateSchema>;

export const sessionEndReasonSchema = v.picklist([
  'user',
  'notification',
  'gameAway',
  'replaced',
  'startTimeout',
  'launchFailed',
  'serviceDied',
  'processDied',
]);
export type SessionEndReason = v.InferOutput<typeof sessionEndReasonSchema>;

/** Epoch milliseconds during which the game was in the foreground. */
const playIntervalSchema = v.object({ startMs: v.number(), endMs: v.number() });
export type PlayInterval = v.InferOutput<typeof playIntervalSchema>;

export const sessionSummarySchema = v.object({
  sessionId: v.string(),
  state: v.picklist(['ended', 'failed']),
  reason: sessionEndReasonSchema,
  endedAtMs: v.number(),
  playIntervals: v.array(playIntervalSchema),
  /** Null when the phone charged during the session or the level was unreadable. */
  batteryUsedPct: v.nullable(percentSchema),
  peakBatteryTempC: v.nullable(v.number()),
  /** Null unless the bubble was dragged. Reported here so that a drag runs no JavaScript. */
  bubblePosition: v.nullable(bubblePositionSchema),
});
export type SessionSummary = v.InferOutput<typeof sessionSummarySchema>;

/** Initial props of the OverlayPanel root. Its window already excludes the insets. */
export const panelPlacementSchema = v.object({
  edge: v.picklist(['left', 'right']),
  orientation: v.picklist(['portrait', 'landscape']),
});
export type PanelPlacement = v.InferOutput<typeof panelPlacementSchema>;
