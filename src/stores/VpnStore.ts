import { createStore } from 'zustand';
import { ERROR_MESSAGES } from '../constants/errorMessages';
import { OTHER_VPN_MESSAGE, VPN_STOP_MESSAGES } from '../constants/vpnMessages';
import { getErrorCode } from '../types/errors';
import type { Origin } from '../types/surface';
import type { DnsServer, VpnConflicts, VpnState } from '../types/vpn';
import { SingleFlight } from '../utils/concurrency';
import { isSameJson } from '../utils/equality';
import type { DnsStore } from './DnsStore';
import { refreshMirror } from './refreshMirror';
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
  /** A stop rejects the pending start, which is not a failure to report. */
  private isStartCancelled = false;
  /** True until the tunnel has accepted the selected profile. */
  private isServerOutdated = false;

  constructor(
    private readonly context: StoreContext,
    private readonly dns: DnsStore,
  ) {
    context.services.vpn.onStateChanged(state => this.handleStateChange(state));
    dns.state.subscribe(({ selectedProfile }, previous) => {
      if (!isSameJson(toServer(selectedProfile), toServer(previous.selectedProfile))) {
        this.isServerOutdated = true;
        context.messages.runOrReport(
          `Couldn’t switch to ${selectedProfile.name}. Turn Net Optimizer off and on.`,
          () => this.syncServer(),
        );
      }
    });
  }

  refreshState(): Promise<void> {
    return this.context.messages.runOrLog('vpn.getState', async () => {
      await refreshMirror(this.state, 'status', () => this.context.services.vpn.getState());
      await this.syncServer();
    });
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
    await this.start.run(async () => {
      this.isStartCancelled = false;
      this.isServerOutdated = false;
      try {
        await this.context.services.vpn.startTunnel(this.getSelectedServer(), ownerSessionId);
      } catch (error) {
        if (!this.isStartCancelled) {
          await this.reportStartFailure(error, origin);
        }
      }
    });
  }

  async stopTunnel(): Promise<void> {
    this.isStartCancelled = true;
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

  private getSelectedServer(): DnsServer {
    return toServer(this.dns.state.getState().selectedProfile);
  }

  private async syncServer(): Promise<void> {
    if (this.isServerOutdated && this.state.getState().status !== 'off') {
      await this.context.services.vpn.setServer(this.getSelectedServer());
      this.isServerOutdated = false;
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
