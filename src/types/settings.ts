import * as z from 'zod/mini';
import { BUBBLE_OPACITY_RANGE, BUBBLE_SIZE_RANGE } from '../constants/limits';
import { recordingOptionsSchema } from './capture';
import { createRangeSchema, flagSchema, percentSchema } from './primitives';
import { hudLayersSchema, TOOL_KEYS, toolMapSchema } from './tools';

const ALL_TOOLS = toolMapSchema.parse(Object.fromEntries(TOOL_KEYS.map(key => [key, true])));

/** Each key is a column of GameModeSettings. NULL and unreadable values read as the default. */
export const settingsSchema = z.object({
  enabled: z.catch(flagSchema, false),
  autoEnableOnLaunch: z.catch(flagSchema, true),
  tools: z.catch(toolMapSchema, ALL_TOOLS),
  hudLayers: z.catch(hudLayersSchema, { meterInfo: true, crosshair: false, soundViz: false }),
  showsStatsCard: z.catch(flagSchema, false),
  defaultBrightness: z.catch(z.nullable(percentSchema), null),
  defaultVolume: z.catch(z.nullable(percentSchema), null),
  /** False turns touch vibration off during a session. True leaves the system value unchanged. */
  hapticOn: z.catch(flagSchema, true),
  doNotDisturb: z.catch(flagSchema, false),
  startsVpn: z.catch(flagSchema, false),
  bubbleSize: z.catch(createRangeSchema(BUBBLE_SIZE_RANGE), 48),
  bubbleOpacity: z.catch(createRangeSchema(BUBBLE_OPACITY_RANGE), 90),
  bubbleX: z.catch(percentSchema, 0),
  bubbleY: z.catch(percentSchema, 28),
  recordingOptions: z.catch(recordingOptionsSchema, {
    resolution: '720p',
    fps: 60,
    orientation: 'auto',
    gameAudio: true,
    mic: false,
  }),
  diagnosticsOn: z.catch(flagSchema, true),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
