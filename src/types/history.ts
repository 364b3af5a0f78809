import * as z from 'zod/mini';
import { dateTimeSchema } from './primitives';

/** The play time of one game on one local calendar day (YYYY-MM-DD). */
export const playTimeSchema = z.object({
  day: z.string(),
  packageName: z.string(),
  gameLabel: z.catch(z.string(), 'N/A'),
  playMs: z.number(),
});
export type PlayTime = z.infer<typeof playTimeSchema>;
export type DayTotal = Pick<PlayTime, 'day' | 'playMs'>;
export type GameTotal = Omit<PlayTime, 'day'>;

export const pastSessionSchema = z.object({
  id: z.string(),
  packageName: z.string(),
  gameLabel: z.catch(z.string(), 'N/A'),
  startedAt: z.catch(z.nullable(dateTimeSchema), null),
  playMs: z.catch(z.nullable(z.number()), null),
  batteryUsedPct: z.catch(z.nullable(z.number()), null),
  peakBatteryTempC: z.catch(z.nullable(z.number()), null),
  captureCount: z.int(),
});
export type PastSession = z.infer<typeof pastSessionSchema>;
