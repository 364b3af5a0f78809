import * as v from 'valibot';
import { integerSchema } from './primitives';

export const dnsServerSchema = v.object({
  name: v.string(),
  primary: v.string(),
  secondary: v.nullable(v.string()),
});
export type DnsServer = v.InferOutput<typeof dnsServerSchema>;

export const vpnStatusSchema = v.picklist(['off', 'starting', 'on']);

export const vpnStopReasonSchema = v.picklist([
  'user',
  'sessionEnded',
  'revoked',
  'serverUnreachable',
  'failed',
]);
export type VpnStopReason = v.InferOutput<typeof vpnStopReasonSchema>;

export const vpnStateSchema = v.object({
  status: vpnStatusSchema,
  /** Null while `status` is `off`. */
  serverName: v.nullable(v.string()),
  /** Queries received since the tunnel started. */
  lookupCount: integerSchema,
  /** Why the last tunnel stopped. Null before the first stop and from the next start. */
  stopReason: v.nullable(vpnStopReasonSchema),
});
export type VpnState = v.InferOutput<typeof vpnStateSchema>;

export const vpnConflictsSchema = v.object({
  isOtherVpnActive: v.boolean(),
  /** The host name of strict Private DNS, which overrides a VPN's resolver. */
  privateDnsHost: v.nullable(v.string()),
});
export type VpnConflicts = v.InferOutput<typeof vpnConflictsSchema>;
