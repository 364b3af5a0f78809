import * as v from 'valibot';
import { colorSchema } from './primitives';

export const installedAppSchema = v.object({
  packageName: v.string(),
  label: v.string(),
  isGame: v.boolean(),
});
export type InstalledApp = v.InferOutput<typeof installedAppSchema>;

/** A downscaled icon file. `uri` changes when the package is updated. */
export const appIconSchema = v.object({
  uri: v.string(),
  accentColor: colorSchema,
});
export type AppIcon = v.InferOutput<typeof appIconSchema>;

export const appDetailsSchema = v.object({
  packageName: v.string(),
  label: v.string(),
  /** Null when the icon could not be rendered. */
  icon: v.nullable(appIconSchema),
});
export type AppDetails = v.InferOutput<typeof appDetailsSchema>;
