import * as z from 'zod/mini';

export const netTypeSchema = z.enum(['wifi', 'cellular', 'none']);
export type NetType = z.infer<typeof netTypeSchema>;

/** `load` derives from CPU headroom (API 36); `clock` derives from cpufreq. */
export const cpuSourceSchema = z.enum(['load', 'clock']);

/** A null reading is unavailable. Samples are never stored. */
export const statSampleSchema = z.object({
  /** Epoch milliseconds. */
  ts: z.number(),
  fps: z.nullable(z.int()),
  cpuPct: z.nullable(z.number()),
  cpuSource: z.nullable(cpuSourceSchema),
  ramUsedMb: z.nullable(z.int()),
  ramTotalMb: z.nullable(z.int()),
  batteryPct: z.nullable(z.int()),
  batteryTempC: z.nullable(z.number()),
  netType: netTypeSchema,
  pingMs: z.nullable(z.int()),
});
export type StatSample = z.infer<typeof statSampleSchema>;
