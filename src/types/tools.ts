import * as z from 'zod/mini';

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
export const toolMapSchema = z.record(z.enum(TOOL_KEYS), z.boolean());
export type ToolMap = z.infer<typeof toolMapSchema>;

/** A missing key falls back to the global ToolMap. */
export const toolOverridesSchema = z.partialRecord(z.enum(TOOL_KEYS), z.boolean());
export type ToolOverrides = z.infer<typeof toolOverridesSchema>;

/** What the HUD draws. Remembered between sessions. */
export const hudLayersSchema = z.object({
  meterInfo: z.boolean(),
  crosshair: z.boolean(),
  soundViz: z.boolean(),
});
export type HudLayers = z.infer<typeof hudLayersSchema>;
export type HudLayer = keyof HudLayers;

/** The on/off state of a live session. */
export const sessionSwitchSchema = z.enum([
  'meterInfo',
  'crosshair',
  'soundViz',
  'touchLock',
  'rotationLock',
  'idleMode',
]);
export type SessionSwitch = z.infer<typeof sessionSwitchSchema>;
