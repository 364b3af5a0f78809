import { createStore } from 'zustand';
import { SAVE_FAILED } from '../constants/errorMessages';
import type { RecordingOptions } from '../types/capture';
import { type Crosshair, DEFAULT_CROSSHAIR } from '../types/crosshair';
import type { BubblePosition } from '../types/session';
import { DEFAULT_SETTINGS, type Settings } from '../types/settings';
import type { HudLayer, ToolKey } from '../types/tools';
import { SerialQueue } from '../utils/concurrency';
import type { StoreContext } from './StoreContext';

interface SettingsState {
  settings: Settings;
  crosshair: Crosshair;
}

/** The state changes only after a write succeeds. Each action returns whether it did. */
export class SettingsStore {
  readonly state = createStore<SettingsState>(() => ({
    settings: DEFAULT_SETTINGS,
    crosshair: DEFAULT_CROSSHAIR,
  }));
  private readonly writes = new SerialQueue();

  constructor(private readonly context: StoreContext) {}

  async loadSettings(): Promise<void> {
    const repository = this.context.storage.settings;
    const [settings, crosshair] = await Promise.all([
      repository.getSettings(),
      repository.getCrosshair(),
    ]);
    this.state.setState({ settings, crosshair });
  }

  getSettings(): Settings {
    return this.state.getState().settings;
  }

  saveSettings(changes: Partial<Settings>): Promise<boolean> {
    return this.writeChanges(() => changes);
  }

  saveTool(key: ToolKey, isOffered: boolean): Promise<boolean> {
    return this.writeChanges(({ tools }) => ({ tools: { ...tools, [key]: isOffered } }));
  }

  saveHudLayer(layer: HudLayer, isOn: boolean): Promise<boolean> {
    return this.writeChanges(({ hudLayers }) => ({ hudLayers: { ...hudLayers, [layer]: isOn } }));
  }

  saveRecordingOptions(changes: Partial<RecordingOptions>): Promise<boolean> {
    return this.writeChanges(({ recordingOptions }) => ({
      recordingOptions: { ...recordingOptions, ...changes },
    }));
  }

  saveCrosshair(crosshair: Crosshair): Promise<boolean> {
    return this.context.messages.runOrReport(SAVE_FAILED, async () => {
      await this.context.storage.settings.saveCrosshair(crosshair);
      this.state.setState({ crosshair });
    });
  }

  /** Rejects instead of showing a message, because the caller retries in the background. */
  saveBubblePosition({ x, y }: BubblePosition): Promise<void> {
    return this.writes.run(() => this.applyChanges({ bubbleX: x, bubbleY: y }));
  }

  /** Queued, so that two quick changes to one JSON column both apply. */
  private writeChanges(getChanges: (settings: Settings) => Partial<Settings>): Promise<boolean> {
    return this.writes.run(() =>
      this.context.messages.runOrReport(SAVE_FAILED, () =>
        this.applyChanges(getChanges(this.getSettings())),
      ),
    );
  }

  private async applyChanges(changes: Partial<Settings>): Promise<void> {
    await this.context.storage.settings.saveSettings(changes);
    this.state.setState({ settings: { ...this.getSettings(), ...changes } });
  }
}
