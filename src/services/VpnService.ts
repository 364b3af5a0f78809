import type { DnsServer, VpnConflicts, VpnState } from '../types/vpn';
import type { Subscribe } from './Subscribe';

export interface VpnService {
  /**
   * Resolves once the tunnel is up. The tunnel stops when the session `ownerSessionId` ends; that
   * session may start after this call. Rejects with VPN_DENIED (consent declined, or another VPN
   * is active), PRIVATE_DNS_STRICT, OFFLINE, SERVER_UNREACHABLE, CONSENT_TIMEOUT, SERVICE_FAILED,
   * or BUSY when `status` is not `off`.
   */
  startTunnel(server: DnsServer, ownerSessionId: string | null): Promise<void>;
  stopTunnel(): Promise<void>;
  /** Changes the upstream server without rebuilding the tunnel. Does nothing while it is off. */
  setServer(server: DnsServer): Promise<void>;
  getState(): Promise<VpnState>;
  getConflicts(): Promise<VpnConflicts>;
  /** Mean of 3 lookups in whole ms; a timeout counts as 2000. Rejects with OFFLINE. */
  measureServer(address: string): Promise<number>;
  /** The same measurement for the network's own resolver. Null when its address is unknown. */
  measureNetworkResolver(): Promise<number | null>;
  /** Not emitted for `lookupCount`, so that a lookup runs no JavaScript. */
  onStateChanged: Subscribe<VpnState>;
}
