import { createStore } from 'zustand';
import { DNS_TIMEOUT_MS } from '../../src/constants/limits';
import type { VpnService } from '../../src/services/VpnService';
import type { DnsServer, VpnState, VpnStopReason } from '../../src/types/vpn';
import type { DeviceStores } from './deviceState';
import { createCodedError, onSessionEnded, showDialog, watchValue } from './support';

/** Returns scripted latencies and sends no packet. */
export class FakeVpn {
  readonly service: VpnService;
  readonly state = createStore<VpnState>(() => ({
    status: 'off',
    serverName: null,
    lookupCount: 0,
    stopReason: null,
  }));
  private hasConsent = false;
  private ownerSessionId: string | null = null;

  constructor(private readonly device: DeviceStores) {
    this.service = {
      startTunnel: (server, ownerSessionId) => this.startTunnel(server, ownerSessionId),
      stopTunnel: async () => this.stopTunnel('user'),
      setServer: async ({ name }) => this.state.setState({ serverName: name }),
      getState: async () => this.state.getState(),
      getConflicts: async () => {
        const { isOtherVpnActive, privateDnsHost } = device.durable.getState();
        return { isOtherVpnActive, privateDnsHost };
      },
      measureServer: address => this.measureLatency(address),
      measureNetworkResolver: () => this.measureLatency('network'),
      onStateChanged: watchValue(this.state, state => state),
    };
    onSessionEnded(
      device,
      sessionId => sessionId === this.ownerSessionId && this.stopTunnel('sessionEnded'),
    );
  }

  stopTunnel(stopReason: VpnStopReason): void {
    this.state.setState({ status: 'off', serverName: null, stopReason });
  }

  private async startTunnel(server: DnsServer, ownerSessionId: string | null): Promise<void> {
    this.ownerSessionId = ownerSessionId;
    this.state.setState({ status: 'starting', serverName: server.name, stopReason: null });
    try {
      await this.prepareTunnel(server);
    } catch (error) {
      this.state.setState({ status: 'off', serverName: null });
      throw error;
    }
    this.state.setState({ status: 'on', lookupCount: 128 });
  }

  private async prepareTunnel(server: DnsServer): Promise<void> {
    const { isOtherVpnActive, privateDnsHost } = this.device.durable.getState();
    if (privateDnsHost !== null) {
      throw createCodedError('PRIVATE_DNS_STRICT');
    }
    if (isOtherVpnActive || !(await this.requestConsent())) {
      throw createCodedError('VPN_DENIED');
    }
    if (this.getLatency(server.primary) === DNS_TIMEOUT_MS) {
      throw createCodedError('SERVER_UNREACHABLE');
    }
    // On a phone too, stopTunnel rejects a pending start.
    if (this.state.getState().status === 'off') {
      throw createCodedError('SERVICE_FAILED');
    }
  }

  private async requestConsent(): Promise<boolean> {
    this.hasConsent ||= await showDialog(this.device, {
      title: 'Connection request',
      text: 'Quickslot wants to set up a VPN connection.',
      acceptLabel: 'OK',
      declineLabel: 'Cancel',
    });
    return this.hasConsent;
  }

  private getLatency(address: string): number {
    const { isAirplaneMode, dnsLatenciesMs } = this.device.durable.getState();
    if (isAirplaneMode) {
      throw createCodedError('OFFLINE');
    }
    return dnsLatenciesMs[address] ?? DNS_TIMEOUT_MS;
  }

  private async measureLatency(address: string): Promise<number> {
    const latencyMs = this.getLatency(address);
    // Slowed tenfold, so that the preview shows results arriving one by one.
    await new Promise<void>(resolve =>
      setTimeout(resolve, Math.min(DNS_TIMEOUT_MS, latencyMs * 10)),
    );
    return latencyMs;
  }
}
