import * as z from 'zod/mini';
import { colorSchema } from './primitives';

export const installedAppSchema = z.object({
  packageName: z.string(),
  label: z.string(),
  isGame: z.boolean(),
});
export type InstalledApp = z.infer<typeof installedAppSchema>;

/** A downscaled icon file. `uri` changes when the package is updated. */
export const appIconSchema = z.object({
  uri: z.string(),
  accentColor: colorSchema,
});
export type AppIcon = z.infer<typeof appIconSchema>;

export const appDetailsSchema = z.object({
  packageName: z.string(),
  label: z.string(),
  /** Null when the icon could not be rendered. */
  icon: z.nullable(appIconSchema),
});
export type AppDetails = z.infer<typeof appDetailsSchema>;
