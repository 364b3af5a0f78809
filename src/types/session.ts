import * as z from 'zod/mini';
import { BUBBLE_OPACITY_RANGE, BUBBLE_SIZE_RANGE } from '../constants/limits';
import { crosshairDrawingSchema } from './crosshair';
import { createRangeSchema, percentSchema } from './primitives';
import { hudLayersSchema, sessionSwitchSchema } from './tools';

/** Percentages of the usable area, so a rotation keeps the bubble on screen. */
const bubblePositionSchema = z.object({ x: percentSchema, y: percentSchema });
export type BubblePosition = z.infer<typeof bubblePositionSchema>;

/** The part of a session's configuration that can change while it is live. */
export const overlayPreferencesSchema = z.object({
  bubbleSizeDp: createRangeSchema(BUBBLE_SIZE_RANGE),
  bubbleOpacity: createRangeSchema(BUBBLE_OPACITY_RANGE),
  crosshair: crosshairDrawingSchema,
  /** IPv4 address that the ping connects to on TCP port 53. */
  pingAddress: z.string(),
});
export type OverlayPreferences = z.infer<typeof overlayPreferencesSchema>;

export const sessionConfigSchema = z.object({
  sessionId: z.string(),
  packageName: z.string(),
  gameLabel: z.string(),
  /** False starts a session without windows, which needs no overlay permission. */
  hasOverlay: z.boolean(),
  /** Null leaves the system value unchanged. */
  brightness: z.nullable(percentSchema),
  volume: z.nullable(percentSchema),
  disablesHaptics: z.boolean(),
  enablesDoNotDisturb: z.boolean(),
  /** Whether the panel offers Sound Viz, which decides the foreground service type. */
  offersSoundViz: z.boolean(),
  hudLayers: hudLayersSchema,
  bubblePosition: bubblePositionSchema,
  preferences: overlayPreferencesSchema,
});
export type SessionConfig = z.infer<typeof sessionConfigSchema>;

export const liveSessionSchema = z.object({
  sessionId: z.string(),
  packageName: z.string(),
  gameLabel: z.string(),
  state: z.enum(['starting', 'active']),
  startedAtMs: z.number(),
  hasOverlay: z.boolean(),
  switches: z.record(sessionSwitchSchema, z.boolean()),
});
export type LiveSession = z.infer<typeof liveSessionSchema>;

export const overlayStateSchema = z.object({
  session: z.nullable(liveSessionSchema),
});
export type OverlayState = z.infer<typeof overlayStateSchema>;

export const sessionEndReasonSchema = z.enum([
  'user',
  'notification',
  'gameAway',
  'replaced',
  'startTimeout',
  'launchFailed',
  'serviceDied',
  'processDied',
]);
export type SessionEndReason = z.infer<typeof sessionEndReasonSchema>;

/** Epoch milliseconds during which the game was in the foreground. */
const playIntervalSchema = z.object({ startMs: z.number(), endMs: z.number() });
export type PlayInterval = z.infer<typeof playIntervalSchema>;

export const sessionSummarySchema = z.object({
  sessionId: z.string(),
  state: z.enum(['ended', 'failed']),
  reason: sessionEndReasonSchema,
  endedAtMs: z.number(),
  playIntervals: z.array(playIntervalSchema),
  /** Null when the phone charged during the session or the level was unreadable. */
  batteryUsedPct: z.nullable(percentSchema),
  peakBatteryTempC: z.nullable(z.number()),
  /** Null unless the bubble was dragged. Reported here so that a drag runs no JavaScript. */
  bubblePosition: z.nullable(bubblePositionSchema),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

/** Initial props of the OverlayPanel root. Its window already excludes the insets. */
export const panelPlacementSchema = z.object({
  edge: z.enum(['left', 'right']),
  orientation: z.enum(['portrait', 'landscape']),
});
export type PanelPlacement = z.infer<typeof panelPlacementSchema>;
