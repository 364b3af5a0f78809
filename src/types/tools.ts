import * as v from 'valibot';

export const TOOL_KEYS = [
  'brightness',
  'brightnessLock',
  'volume',
  'meterInfo',
  'gStats',
  'crosshair',
  'touchLock',
  'rotationLock',
  'soundViz',
  'capture',
  'netOptimizer',
  'haptic',
] as const;
export type ToolKey = (typeof TOOL_KEYS)[number];

/** Which tools the panel offers. */
export const toolMapSchema = v.object(v.entriesFromList(TOOL_KEYS, v.boolean()));
export type ToolMap = v.InferOutput<typeof toolMapSchema>;

/** A missing key falls back to the global ToolMap. */
export const toolOverridesSchema = v.partial(toolMapSchema);
export type ToolOverrides = v.InferOutput<typeof toolOverridesSchema>;

/** What the HUD draws. Remembered between sessions. */
export const hudLayersSchema = v.object({
  meterInfo: v.boolean(),
  crosshair: v.boolean(),
  soundViz: v.boolean(),
});
type HudLayers = v.InferOutput<typeof hudLayersSchema>;
export type HudLayer = keyof HudLayers;

/** The on/off state of a live session. */
export const sessionSwitchSchema = v.picklist([
  'meterInfo',
  'crosshair',
  'soundViz',
  'touchLock',
  'rotationLock',
  'idleMode',
]);
export type SessionSwitch = v.InferOutput<typeof sessionSwitchSchema>;
