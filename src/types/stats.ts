import * as v from 'valibot';
import { integerSchema } from './primitives';

export const netTypeSchema = v.picklist(['wifi', 'cellular', 'none']);
export type NetType = v.InferOutput<typeof netTypeSchema>;

/** `load` derives from CPU headroom (API 36); `clock` derives from cpufreq. */
export const cpuSourceSchema = v.picklist(['load', 'clock']);

/** A null reading is unavailable. Samples are never stored. */
export const statSampleSchema = v.object({
  /** Epoch milliseconds. */
  ts: v.number(),
  fps: v.nullable(integerSchema),
  cpuPct: v.nullable(v.number()),
  cpuSource: v.nullable(cpuSourceSchema),
  ramUsedMb: v.nullable(integerSchema),
  ramTotalMb: v.nullable(integerSchema),
  batteryPct: v.nullable(integerSchema),
  batteryTempC: v.nullable(v.number()),
  netType: netTypeSchema,
  pingMs: v.nullable(integerSchema),
});
export type StatSample = v.InferOutput<typeof statSampleSchema>;
