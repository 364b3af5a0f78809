import * as v from 'valibot';
import { dateTimeSchema, integerSchema } from './primitives';

/** The play time of one game on one local calendar day (YYYY-MM-DD). */
export const playTimeSchema = v.object({
  day: v.string(),
  packageName: v.string(),
  gameLabel: v.fallback(v.string(), 'N/A'),
  playMs: v.number(),
});
export type PlayTime = v.InferOutput<typeof playTimeSchema>;
export type DayTotal = Pick<PlayTime, 'day' | 'playMs'>;
export type GameTotal = Omit<PlayTime, 'day'>;

export const pastSessionSchema = v.object({
  id: v.string(),
  packageName: v.string(),
  gameLabel: v.fallback(v.string(), 'N/A'),
  startedAt: v.fallback(v.nullable(dateTimeSchema), null),
  playMs: v.fallback(v.nullable(v.number()), null),
  batteryUsedPct: v.fallback(v.nullable(v.number()), null),
  peakBatteryTempC: v.fallback(v.nullable(v.number()), null),
  captureCount: integerSchema,
});
export type PastSession = v.InferOutput<typeof pastSessionSchema>;
