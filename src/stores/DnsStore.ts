import { createStore } from 'zustand';
import * as v from 'valibot';
import { DNS_PRESETS } from '../constants/dnsPresets';
import { SAVE_FAILED } from '../constants/errorMessages';
import type { DnsRepository } from '../storage/DnsRepository';
import { type DnsProfile, dnsProfileSchema } from '../types/dns';
import type { DnsServer } from '../types/vpn';
import { reuseUnchanged } from '../utils/equality';
import { isSameName } from '../utils/validateDnsForm';
import type { StoreContext } from './StoreContext';

interface DnsState {
  profiles: DnsProfile[];
  selectedProfile: DnsProfile;
  isTesting: boolean;
  /** Profiles whose measurement in the running test has not arrived. */
  pendingIds: string[];
  /** The latency of the network's own resolver in the last test. */
  networkLatencyMs: number | null;
}

const DEFAULT_PROFILE = v.parse(dnsProfileSchema, DNS_PRESETS[0]);

/** DNS profiles and their latency test. Each write returns whether it succeeded. */
export class DnsStore {
  readonly state = createStore<DnsState>(() => ({
    profiles: [],
    selectedProfile: DEFAULT_PROFILE,
    isTesting: false,
    pendingIds: [],
    networkLatencyMs: null,
  }));

  constructor(private readonly context: StoreContext) {}

  async loadProfiles(): Promise<void> {
    this.showProfiles(await this.context.storage.dns.listProfiles());
  }

  saveProfile(id: string, server: DnsServer): Promise<boolean> {
    return this.write(dns => dns.saveProfile(id, server));
  }

  async deleteProfile(profile: DnsProfile): Promise<boolean> {
    const isDeleted = await this.write(dns => dns.deleteProfile(profile.id));
    if (isDeleted) {
      this.context.messages.showMessage(`${profile.name} deleted`, {
        action: { label: 'Undo', onPress: () => this.restoreProfile(profile) },
      });
    }
    return isDeleted;
  }

  selectProfile(id: string): Promise<boolean> {
    return this.write(dns => dns.selectProfile(id));
  }

  /** Measures every profile and the network's resolver in parallel. */
  async testLatency(): Promise<void> {
    const { profiles, isTesting } = this.state.getState();
    if (isTesting) {
      return;
    }
    const pendingIds = profiles.map(profile => profile.id);
    this.state.setState({ isTesting: true, pendingIds, networkLatencyMs: null });
    const results = await Promise.allSettled([
      ...profiles.map(profile => this.measureProfile(profile)),
      this.measureNetworkResolver(),
    ]);
    this.state.setState({ isTesting: false, pendingIds: [] });
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      this.context.messages.reportFailure('Couldn’t finish the test. Try again.', failure.reason);
    }
  }

  private async restoreProfile(profile: DnsProfile): Promise<void> {
    const otherProfiles = this.state.getState().profiles.filter(other => other.id !== profile.id);
    if (otherProfiles.some(other => isSameName(other.name, profile.name))) {
      this.context.messages.showMessage(
        `Couldn’t undo: another server is now named ${profile.name}.`,
      );
    } else {
      await this.write(dns => dns.restoreProfile(profile));
    }
  }

  private async measureProfile(profile: DnsProfile): Promise<void> {
    const latencyMs = await this.context.services.vpn.measureServer(profile.primary);
    this.showProfiles(await this.context.storage.dns.saveLatency(profile, latencyMs));
    this.state.setState(({ pendingIds }) => ({
      pendingIds: pendingIds.filter(id => id !== profile.id),
    }));
  }

  private async measureNetworkResolver(): Promise<void> {
    const networkLatencyMs = await this.context.services.vpn.measureNetworkResolver();
    this.state.setState({ networkLatencyMs });
  }

  private showProfiles(storedProfiles: DnsProfile[]): void {
    const profiles = reuseUnchanged(this.state.getState().profiles, storedProfiles);
    const selectedProfile = profiles.find(profile => profile.isSelected) ?? DEFAULT_PROFILE;
    this.state.setState({ profiles, selectedProfile });
  }

  private write(change: (dns: DnsRepository) => Promise<DnsProfile[]>): Promise<boolean> {
    const { storage, messages } = this.context;
    return messages.runOrReport(SAVE_FAILED, async () =>
      this.showProfiles(await change(storage.dns)),
    );
  }
}
