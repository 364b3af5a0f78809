import { createStore } from 'zustand';
import { ERROR_MESSAGES } from '../constants/errorMessages';
import { OTHER_VPN_MESSAGE, VPN_STOP_MESSAGES } from '../constants/vpnMessages';
import { getErrorCode } from '../types/errors';
import type { Origin } from '../types/surface';
import type { DnsServer, VpnConflicts, VpnState } from '../types/vpn';
import { SingleFlight } from '../utils/concurrency';
import { isSameJson } from '../utils/equality';
import type { DnsStore } from './DnsStore';
import type { StoreContext } from './StoreContext';

/** Mirrors the Net Optimizer's tunnel and keeps it on the selected DNS profile. */
export class VpnStore {
  readonly state = createStore<VpnState & VpnConflicts>(() => ({
    status: 'off',
    serverName: null,
    lookupCount: 0,
    stopReason: null,
    isOtherVpnActive: false,
    privateDnsHost: null,
  }));
  private readonly start = new SingleFlight();

  constructor(
    private readonly context: StoreContext,
    private readonly dns: DnsStore,
  ) {
    context.services.vpn.onStateChanged(state => this.handleStateChange(state));
    dns.state.subscribe(({ selectedProfile }, previous) => {
      const server = toServer(selectedProfile);
      if (!isSameJson(server, toServer(previous.selectedProfile))) {
        this.switchServer(server);
      }
    });
  }

  refreshState(): Promise<void> {
    return this.context.messages.runOrLog('vpn.getState', async () =>
      this.state.setState(await this.context.services.vpn.getState()),
    );
  }

  refreshConflicts(): Promise<void> {
    return this.context.messages.runOrLog('getConflicts', async () =>
      this.state.setState(await this.context.services.vpn.getConflicts()),
    );
  }

  switchTunnel(isOn: boolean, origin: Origin, ownerSessionId: string | null): Promise<void> {
    return isOn ? this.startTunnel(origin, ownerSessionId) : this.stopTunnel();
  }

  /** The tunnel stops with the session `ownerSessionId`. Does nothing unless the tunnel is off. */
  async startTunnel(origin: Origin, ownerSessionId: string | null): Promise<void> {
    if (this.state.getState().status !== 'off') {
      return;
    }
    const server = toServer(this.dns.state.getState().selectedProfile);
    await this.start.run(() =>
      this.context.services.vpn
        .startTunnel(server, ownerSessionId)
        .catch(error => this.reportStartFailure(error, origin)),
    );
  }

  async stopTunnel(): Promise<void> {
    await this.context.messages.runOrReport('Couldn’t stop Net Optimizer. Try again.', () =>
      this.context.services.vpn.stopTunnel(),
    );
  }

  private async reportStartFailure(error: unknown, origin: Origin): Promise<void> {
    const { messages } = this.context;
    await this.refreshConflicts();
    if (getErrorCode(error) === 'VPN_DENIED' && this.state.getState().isOtherVpnActive) {
      messages.showMessage(`${ERROR_MESSAGES.VPN_DENIED}. ${OTHER_VPN_MESSAGE}`, { origin });
    } else {
      messages.reportFailure('Couldn’t start Net Optimizer. Try again.', error, { origin });
    }
  }

  private async switchServer(server: DnsServer): Promise<void> {
    if (this.state.getState().status !== 'off') {
      await this.context.messages.runOrReport(
        `Couldn’t switch to ${server.name}. Turn Net Optimizer off and on.`,
        () => this.context.services.vpn.setServer(server),
      );
    }
  }

  private handleStateChange(state: VpnState): void {
    const hasStopped = this.state.getState().status === 'on' && state.status === 'off';
    this.state.setState(state);
    const stopMessage = state.stopReason && VPN_STOP_MESSAGES[state.stopReason];
    if (hasStopped && stopMessage) {
      this.context.storage.log.appendEntry(`VPN stopped: ${state.stopReason}`);
      this.context.messages.showMessage(stopMessage);
    }
  }
}

function toServer({ name, primary, secondary }: DnsServer): DnsServer {
  return { name, primary, secondary };
}
