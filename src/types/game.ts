import * as v from 'valibot';
import { crosshairSchema } from './crosshair';
import { colorSchema, dateTimeSchema, integerSchema, percentSchema } from './primitives';
import { toolOverridesSchema } from './tools';

/** A missing key falls back to the global value. A null level leaves the system value unchanged. */
const gameProfileSchema = v.partial(
  v.object({
    brightness: v.nullable(percentSchema),
    volume: v.nullable(percentSchema),
    crosshair: crosshairSchema,
    startsVpn: v.boolean(),
    doNotDisturb: v.boolean(),
    hasOverlay: v.boolean(),
  }),
);
export type GameProfile = v.InferOutput<typeof gameProfileSchema>;

export const gameEntrySchema = v.object({
  id: v.string(),
  packageName: v.string(),
  label: v.fallback(v.string(), 'N/A'),
  iconCacheUri: v.fallback(v.nullable(v.string()), null),
  accentColor: v.fallback(v.nullable(colorSchema), null),
  sortOrder: v.fallback(integerSchema, 0),
  addedAt: v.fallback(dateTimeSchema, new Date(0).toISOString()),
  lastPlayedAt: v.fallback(v.nullable(dateTimeSchema), null),
  playCount: v.fallback(integerSchema, 0),
  toolOverrides: v.fallback(toolOverridesSchema, {}),
  profile: v.fallback(gameProfileSchema, {}),
});
export type GameEntry = v.InferOutput<typeof gameEntrySchema>;
