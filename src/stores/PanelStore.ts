import { createStore } from 'zustand';
import type { SettingsControlService } from '../services/SettingsControlService';
import { getErrorCode } from '../types/errors';
import type { StatSample } from '../types/stats';
import type { SystemSettings } from '../types/systemSettings';
import type { SessionSwitch } from '../types/tools';
import { LatestOnlyQueue, SingleFlight } from '../utils/concurrency';
import type { PermissionStore } from './PermissionStore';
import type { SettingsStore } from './SettingsStore';
import type { StoreContext } from './StoreContext';

interface PanelState {
  /** Null until the first read. */
  system: SystemSettings | null;
  sample: StatSample | null;
}

/** The readings and controls of the in-game panel. */
export class PanelStore {
  readonly state = createStore<PanelState>(() => ({ system: null, sample: null }));
  private readonly brightnessWrites = new LatestOnlyQueue();
  private readonly volumeWrites = new LatestOnlyQueue();
  private readonly soundVizStart = new SingleFlight();

  constructor(
    private readonly context: StoreContext,
    private readonly settings: SettingsStore,
    private readonly permissions: PermissionStore,
  ) {
    context.services.settingsControl.onSettingsChanged(system => this.state.setState({ system }));
    context.services.stats.onSample(sample => this.state.setState({ sample }));
  }

  async refreshDeviceState(): Promise<void> {
    await Promise.all([
      this.loadSystemSettings(),
      this.context.messages.runOrLog('permissions.getStatus', () => this.permissions.loadStatus()),
    ]);
  }

  /** Native code stops sampling when the panel closes. */
  async startSampling(includesDetails: boolean): Promise<void> {
    await this.context.messages.runOrReport('Couldn’t read the phone’s stats.', () =>
      this.context.services.stats.startSampling(includesDetails),
    );
  }

  /** Keeps the next opening from showing an old sample as a current one. */
  clearReadings(): void {
    this.state.setState({ sample: null });
  }

  async closePanel(): Promise<void> {
    await this.context.messages.runOrReport('Tap outside the panel to close it.', () =>
      this.context.services.overlay.closePanel(),
    );
  }

  setBrightness(percent: number): Promise<void> {
    return this.brightnessWrites.run(() =>
      this.changeSetting(control => control.setBrightness(percent)),
    );
  }

  setVolume(percent: number): Promise<void> {
    return this.volumeWrites.run(() => this.changeSetting(control => control.setVolume(percent)));
  }

  setBrightnessLocked(isLocked: boolean): Promise<void> {
    return this.changeSetting(control => control.setBrightnessLocked(isLocked));
  }

  setHaptics(isOn: boolean): Promise<void> {
    return this.changeSetting(control => control.setHaptics(isOn));
  }

  async setSwitch(name: SessionSwitch, isOn: boolean): Promise<void> {
    if (name === 'soundViz' && isOn) {
      await this.soundVizStart.run(() => this.startSoundViz());
    } else {
      await this.context.messages.runOrReport('Couldn’t switch that tool. Try again.', () =>
        this.applySwitch(name, isOn),
      );
    }
  }

  private async startSoundViz(): Promise<void> {
    const { messages } = this.context;
    await messages.runOrReport('Sound Viz can’t read the sound on this phone.', async () => {
      if (await this.permissions.requestAudio('panel')) {
        await this.applySwitch('soundViz', true);
      } else {
        messages.showMessage('Sound Viz needs the audio permission to read the game’s sound.');
      }
    });
  }

  private async applySwitch(name: SessionSwitch, isOn: boolean): Promise<void> {
    await this.context.services.overlay.setSwitch(name, isOn);
    if (name === 'meterInfo' || name === 'crosshair' || name === 'soundViz') {
      await this.settings.saveHudLayer(name, isOn);
    }
  }

  private async loadSystemSettings(): Promise<void> {
    await this.context.messages.runOrReport('Couldn’t read brightness and volume.', async () =>
      this.state.setState({ system: await this.context.services.settingsControl.getSettings() }),
    );
  }

  private async changeSetting(
    change: (control: SettingsControlService) => Promise<SystemSettings>,
  ): Promise<void> {
    const { services, messages } = this.context;
    try {
      this.state.setState({ system: await change(services.settingsControl) });
    } catch (error) {
      if (getErrorCode(error) === 'NEEDS_PERMISSION') {
        messages.showMessage('This needs the “Modify system settings” permission.', {
          action: {
            label: 'Grant',
            onPress: () => this.permissions.requestPermission('writeSettings'),
          },
        });
      } else {
        messages.reportFailure('Android wouldn’t change that setting.', error);
      }
      await this.loadSystemSettings();
    }
  }
}
