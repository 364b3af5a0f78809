import * as v from 'valibot';
import { flagSchema, integerSchema, ipv4Schema } from './primitives';

export const dnsProfileSchema = v.object({
  id: v.string(),
  name: v.fallback(v.string(), 'N/A'),
  primary: ipv4Schema,
  secondary: v.fallback(v.nullable(ipv4Schema), null),
  isPreset: v.fallback(flagSchema, false),
  lastLatencyMs: v.fallback(v.nullable(integerSchema), null),
  isSelected: v.fallback(flagSchema, false),
});
export type DnsProfile = v.InferOutput<typeof dnsProfileSchema>;
