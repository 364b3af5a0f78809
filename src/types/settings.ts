import * as v from 'valibot';
import { BUBBLE_OPACITY_RANGE, BUBBLE_SIZE_RANGE } from '../constants/limits';
import { recordingOptionsSchema } from './capture';
import { createRangeSchema, flagSchema, percentSchema } from './primitives';
import { hudLayersSchema, TOOL_KEYS, toolMapSchema } from './tools';

const ALL_TOOLS = v.parse(toolMapSchema, Object.fromEntries(TOOL_KEYS.map(key => [key, true])));

/** Each key is a column of GameModeSettings. NULL and unreadable values read as the default. */
export const settingsSchema = v.object({
  enabled: v.fallback(flagSchema, false),
  autoEnableOnLaunch: v.fallback(flagSchema, true),
  tools: v.fallback(toolMapSchema, ALL_TOOLS),
  hudLayers: v.fallback(hudLayersSchema, { meterInfo: true, crosshair: false, soundViz: false }),
  showsStatsCard: v.fallback(flagSchema, false),
  defaultBrightness: v.fallback(v.nullable(percentSchema), null),
  defaultVolume: v.fallback(v.nullable(percentSchema), null),
  /** False turns touch vibration off during a session. True leaves the system value unchanged. */
  hapticOn: v.fallback(flagSchema, true),
  doNotDisturb: v.fallback(flagSchema, false),
  startsVpn: v.fallback(flagSchema, false),
  bubbleSize: v.fallback(createRangeSchema(BUBBLE_SIZE_RANGE), 48),
  bubbleOpacity: v.fallback(createRangeSchema(BUBBLE_OPACITY_RANGE), 90),
  bubbleX: v.fallback(percentSchema, 0),
  bubbleY: v.fallback(percentSchema, 28),
  recordingOptions: v.fallback(recordingOptionsSchema, {
    resolution: '720p',
    fps: 60,
    orientation: 'auto',
    gameAudio: true,
    mic: false,
  }),
  diagnosticsOn: v.fallback(flagSchema, true),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});
