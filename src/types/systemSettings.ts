import * as z from 'zod/mini';
import { percentSchema } from './primitives';

/** A null level could not be read. */
export const systemSettingsSchema = z.object({
  /** Whether the write-settings permission is granted. */
  canWrite: z.boolean(),
  brightness: z.nullable(percentSchema),
  /** True while auto-brightness is off. */
  isBrightnessLocked: z.boolean(),
  volume: z.nullable(percentSchema),
  isHapticOn: z.boolean(),
});
export type SystemSettings = z.infer<typeof systemSettingsSchema>;
