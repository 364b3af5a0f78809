import type { StoreApi } from 'zustand';
import type { InstalledApp } from '../../src/types/apps';
import type { CaptureKind, CaptureResult } from '../../src/types/capture';
import { NO_PERMISSIONS, type PermissionStatus } from '../../src/types/permissions';
import type { LiveSession, SessionConfig, SessionSummary } from '../../src/types/session';
import type { StatSample } from '../../src/types/stats';
import type { SystemSettings } from '../../src/types/systemSettings';
import type { VpnConflicts } from '../../src/types/vpn';

export interface FakeApp extends InstalledApp {
  version?: number;
  hasBrokenIcon?: boolean;
}

export interface MediaFile {
  uri: string;
  path: string;
  kind: CaptureKind;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface SystemDialog {
  title: string;
  text: string;
  acceptLabel: string;
  /** Omitted for a dialog that only informs. */
  declineLabel?: string;
  file?: MediaFile;
  /** Runs before the app resumes, as a change on a settings page does. */
  onAccept?: () => void;
}

interface FakeSession {
  live: LiveSession;
  config: SessionConfig;
  systemAtStart: FakeSystemSettings;
}

export type FakeSystemSettings = Omit<SystemSettings, 'canWrite'> & { isDoNotDisturbOn: boolean };

/** The part of the simulated phone that outlasts the app's process. */
export interface DurableState extends VpnConflicts {
  installedApps: FakeApp[];
  isAppListVisible: boolean;
  permissions: PermissionStatus;
  system: FakeSystemSettings;
  readings: Omit<StatSample, 'ts'>;
  isAirplaneMode: boolean;
  isStorageLow: boolean;
  /** Scripted lookup times by address. `network` is the network's own resolver. */
  dnsLatenciesMs: Record<string, number>;
  keyValues: Record<string, string>;
  mediaFiles: MediaFile[];
  pinnedPackages: string[];
  launchRequest: string | null;
  session: FakeSession | null;
  endedSessions: SessionSummary[];
  finishedCaptures: CaptureResult[];
}

export interface ScreenState {
  /** Null while Quickslot is in front. */
  foregroundPackage: string | null;
  isPanelOpen: boolean;
  dialog: (SystemDialog & { answer: (isAccepted: boolean) => void }) | null;
  hudMessage: string | null;
}

export interface DeviceStores {
  durable: StoreApi<DurableState>;
  screen: StoreApi<ScreenState>;
}

export const INITIAL_DURABLE_STATE: DurableState = {
  installedApps: [],
  isAppListVisible: true,
  permissions: NO_PERMISSIONS,
  system: {
    brightness: 40,
    isBrightnessLocked: false,
    volume: 55,
    isHapticOn: true,
    isDoNotDisturbOn: false,
  },
  readings: {
    fps: 60,
    cpuPct: 48,
    cpuSource: 'load',
    ramUsedMb: 5222,
    ramTotalMb: 8192,
    batteryPct: 76,
    batteryTempC: 36.2,
    netType: 'wifi',
    pingMs: 18,
  },
  isAirplaneMode: false,
  isStorageLow: false,
  isOtherVpnActive: false,
  privateDnsHost: null,
  dnsLatenciesMs: {
    '1.1.1.1': 14,
    '8.8.8.8': 22,
    '9.9.9.9': 31,
    '208.67.222.222': 68,
    '192.168.1.1': 37,
    network: 41,
  },
  keyValues: {},
  mediaFiles: [],
  pinnedPackages: [],
  launchRequest: null,
  session: null,
  endedSessions: [],
  finishedCaptures: [],
};

export const INITIAL_SCREEN_STATE: ScreenState = {
  foregroundPackage: null,
  isPanelOpen: false,
  dialog: null,
  hudMessage: null,
};
