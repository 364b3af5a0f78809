import * as v from 'valibot';
import { percentSchema } from './primitives';

/** A null level could not be read. */
export const systemSettingsSchema = v.object({
  /** Whether the write-settings permission is granted. */
  canWrite: v.boolean(),
  brightness: v.nullable(percentSchema),
  /** True while auto-brightness is off. */
  isBrightnessLocked: v.boolean(),
  volume: v.nullable(percentSchema),
  isHapticOn: v.boolean(),
});
export type SystemSettings = v.InferOutput<typeof systemSettingsSchema>;
