import { createStore } from 'zustand';
import {
  NO_PERMISSIONS,
  type Permission,
  type PermissionStatus,
  type SettingsPage,
} from '../types/permissions';
import type { Origin } from '../types/surface';
import { SingleFlight } from '../utils/concurrency';
import type { StoreContext } from './StoreContext';

export class PermissionStore {
  readonly state = createStore<PermissionStatus>(() => NO_PERMISSIONS);
  private readonly dialogRequest = new SingleFlight();
  private readonly pageRequest = new SingleFlight();

  constructor(private readonly context: StoreContext) {}

  async loadStatus(): Promise<PermissionStatus> {
    const status = await this.context.services.permissions.getStatus();
    this.state.setState(status);
    return status;
  }

  /** Shows the system dialog where one exists and can still appear, else the settings page. */
  requestPermission(permission: Permission): Promise<void> {
    const { services, messages } = this.context;
    if (permission !== 'notifications' && permission !== 'recordAudio') {
      return this.openSettings(permission);
    }
    return this.dialogRequest.run(() =>
      messages.runOrReport('Couldn’t ask for that permission. Try again.', async () => {
        if ((await services.permissions.requestPermission(permission)) === 'blocked') {
          await this.openPermissionSettings(permission);
        }
        await this.loadStatus();
      }),
    );
  }

  /** Returns whether RECORD_AUDIO is granted afterwards. Opens no settings page. */
  async requestAudio(origin: Origin): Promise<boolean> {
    const { permissions } = this.context.services;
    const recordAudio =
      origin === 'panel'
        ? await permissions.requestAudioOverGame()
        : (await permissions.requestPermission('recordAudio')) === 'granted';
    this.state.setState({ recordAudio });
    return recordAudio;
  }

  openPermissionSettings(permission: Permission): Promise<void> {
    return this.openSettings(permission === 'recordAudio' ? 'appDetails' : permission);
  }

  openSettings(page: SettingsPage): Promise<void> {
    return this.pageRequest.run(() =>
      this.context.messages.runOrReport(
        'Couldn’t open that page. Look for Quickslot under Apps in your phone’s settings.',
        () => this.context.services.permissions.openSettings(page),
      ),
    );
  }
}
