import * as v from 'valibot';
import type { VpnService } from '../services/VpnService';
import { vpnConflictsSchema, vpnStateSchema } from '../types/vpn';
import { parseEvents } from './parseEvents';
import NativeVpn from './specs/NativeVpn';

export const vpn: VpnService = {
  startTunnel: (server, ownerSessionId) => NativeVpn.startTunnel(server, ownerSessionId),
  stopTunnel: () => NativeVpn.stopTunnel(),
  setServer: server => NativeVpn.setServer(server),
  getState: async () => v.parse(vpnStateSchema, await NativeVpn.getState()),
  getConflicts: async () => v.parse(vpnConflictsSchema, await NativeVpn.getConflicts()),
  measureServer: address => NativeVpn.measureServer(address),
  measureNetworkResolver: () => NativeVpn.measureNetworkResolver(),
  onStateChanged: parseEvents(NativeVpn.onStateChanged, vpnStateSchema),
};
