import { createStore } from 'zustand';
import type { SqlDriver } from '../../src/services/DatabaseService';
import type { Services } from '../../src/services/Services';
import type { PermissionStatus } from '../../src/types/permissions';
import { CallRecorder } from './CallRecorder';
import {
  type DeviceStores,
  type DurableState,
  type FakeApp,
  INITIAL_SCREEN_STATE,
} from './deviceState';
import { FakeCapture } from './FakeCapture';
import { createFakeDeviceService } from './fakeDeviceService';
import { createFakeKeyValue } from './fakeKeyValue';
import { createFakeLauncher } from './fakeLauncher';
import { createFakeMediaLibrary } from './fakeMediaLibrary';
import { FakeOverlay } from './FakeOverlay';
import { createFakePermissions } from './fakePermissions';
import { createFakeSettingsControl } from './fakeSettingsControl';
import { createFakeShortcuts } from './fakeShortcuts';
import { createFakeStats } from './fakeStats';
import { createFakeSurface } from './fakeSurface';
import { FakeVpn } from './FakeVpn';
import type { FakeAssets } from './support';

/** A simulated phone for one run of the app's process: its services and the controls of a test. */
export class FakeDevice implements DeviceStores {
  readonly durable: DeviceStores['durable'];
  readonly screen = createStore(() => INITIAL_SCREEN_STATE);
  readonly recorder = new CallRecorder();
  readonly overlay: FakeOverlay;
  readonly vpn: FakeVpn;
  readonly capture: FakeCapture;
  readonly services: Services;

  constructor(
    durableState: DurableState,
    readonly driver: SqlDriver,
    assets: FakeAssets,
  ) {
    this.durable = createStore(() => durableState);
    this.overlay = new FakeOverlay(this);
    this.vpn = new FakeVpn(this);
    this.capture = new FakeCapture(this, assets);
    this.services = this.recorder.wrapServices({
      capture: this.capture.service,
      database: { openDatabase: async () => this.recorder.wrapDriver(driver) },
      device: createFakeDeviceService(this),
      keyValue: createFakeKeyValue(this),
      launcher: createFakeLauncher(this, assets),
      mediaLibrary: createFakeMediaLibrary(this, assets),
      overlay: this.overlay.service,
      permissions: createFakePermissions(this),
      settingsControl: createFakeSettingsControl(this),
      shortcuts: createFakeShortcuts(this),
      stats: createFakeStats(this),
      surface: createFakeSurface(this),
      vpn: this.vpn.service,
    });
    // A session in `durableState` belonged to the previous process.
    this.overlay.endSession({ reason: 'processDied' });
  }

  setInstalledApps(installedApps: FakeApp[]): void {
    this.changeOutsideApp({ installedApps });
  }

  uninstallApp(packageName: string): void {
    this.setInstalledApps(
      this.durable.getState().installedApps.filter(app => app.packageName !== packageName),
    );
  }

  setPermissions(changes: Partial<PermissionStatus>): void {
    this.changeOutsideApp({ permissions: { ...this.durable.getState().permissions, ...changes } });
  }

  /** Leaves Quickslot, applies `changes` and returns, as a visit to the system settings does. */
  changeOutsideApp(changes: Partial<DurableState>): void {
    const { foregroundPackage } = this.screen.getState();
    this.screen.setState({ foregroundPackage: foregroundPackage ?? 'com.android.settings' });
    this.durable.setState(changes);
    this.screen.setState({ foregroundPackage });
  }

  answerDialog(isAccepted: boolean): void {
    const { dialog } = this.screen.getState();
    if (!dialog) {
      throw new Error('answerDialog requires an open system dialog');
    }
    dialog.answer(isAccepted);
  }

  openPanel(): void {
    this.screen.setState({ isPanelOpen: true });
  }

  returnToApp(): void {
    this.screen.setState({ foregroundPackage: null, isPanelOpen: false });
  }

  tapShortcut(packageName: string): void {
    this.returnToApp();
    // A request that was never taken must not swallow the event of this one.
    this.durable.setState({ launchRequest: null });
    this.durable.setState({ launchRequest: packageName });
  }
}
