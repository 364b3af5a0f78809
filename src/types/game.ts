import * as z from 'zod/mini';
import { crosshairSchema } from './crosshair';
import { colorSchema, dateTimeSchema, percentSchema } from './primitives';
import { toolOverridesSchema } from './tools';

/** A missing key falls back to the global value. A null level leaves the system value unchanged. */
const gameProfileSchema = z.partial(
  z.object({
    brightness: z.nullable(percentSchema),
    volume: z.nullable(percentSchema),
    crosshair: crosshairSchema,
    startsVpn: z.boolean(),
    doNotDisturb: z.boolean(),
    hasOverlay: z.boolean(),
  }),
);
export type GameProfile = z.infer<typeof gameProfileSchema>;

export const gameEntrySchema = z.object({
  id: z.string(),
  packageName: z.string(),
  label: z.catch(z.string(), 'N/A'),
  iconCacheUri: z.catch(z.nullable(z.string()), null),
  accentColor: z.catch(z.nullable(colorSchema), null),
  sortOrder: z.catch(z.int(), 0),
  addedAt: z.catch(dateTimeSchema, new Date(0).toISOString()),
  lastPlayedAt: z.catch(z.nullable(dateTimeSchema), null),
  playCount: z.catch(z.int(), 0),
  toolOverrides: z.catch(toolOverridesSchema, {}),
  profile: z.catch(gameProfileSchema, {}),
});
export type GameEntry = z.infer<typeof gameEntrySchema>;
