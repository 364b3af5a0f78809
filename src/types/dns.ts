import * as z from 'zod/mini';
import { flagSchema } from './primitives';

export const dnsProfileSchema = z.object({
  id: z.string(),
  name: z.catch(z.string(), 'N/A'),
  primary: z.ipv4(),
  secondary: z.catch(z.nullable(z.ipv4()), null),
  isPreset: z.catch(flagSchema, false),
  lastLatencyMs: z.catch(z.nullable(z.int()), null),
  isSelected: z.catch(flagSchema, false),
});
export type DnsProfile = z.infer<typeof dnsProfileSchema>;
