import * as z from 'zod/mini';

export const dnsServerSchema = z.object({
  name: z.string(),
  primary: z.string(),
  secondary: z.nullable(z.string()),
});
export type DnsServer = z.infer<typeof dnsServerSchema>;

export const vpnStatusSchema = z.enum(['off', 'starting', 'on']);

export const vpnStopReasonSchema = z.enum([
  'user',
  'sessionEnded',
  'revoked',
  'serverUnreachable',
  'failed',
]);
export type VpnStopReason = z.infer<typeof vpnStopReasonSchema>;

export const vpnStateSchema = z.object({
  status: vpnStatusSchema,
  /** Null while `status` is `off`. */
  serverName: z.nullable(z.string()),
  /** Queries received since the tunnel started. */
  lookupCount: z.int(),
  /** Why the last tunnel stopped. Null before the first stop and from the next start. */
  stopReason: z.nullable(vpnStopReasonSchema),
});
export type VpnState = z.infer<typeof vpnStateSchema>;

export const vpnConflictsSchema = z.object({
  isOtherVpnActive: z.boolean(),
  /** The host name of strict Private DNS, which overrides a VPN's resolver. */
  privateDnsHost: z.nullable(z.string()),
});
export type VpnConflicts = z.infer<typeof vpnConflictsSchema>;
