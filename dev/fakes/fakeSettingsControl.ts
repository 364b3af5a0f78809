import type { SettingsControlService } from '../../src/services/SettingsControlService';
import type { SystemSettings } from '../../src/types/systemSettings';
import type { DeviceStores, DurableState, FakeSystemSettings } from './deviceState';
import { createCodedError, watchValue } from './support';

function getSystemSettings({ system, permissions }: DurableState): SystemSettings {
  return { ...system, canWrite: permissions.writeSettings };
}

export function createFakeSettingsControl({ durable }: DeviceStores): SettingsControlService {
  async function changeSettings(changes: Partial<FakeSystemSettings>): Promise<SystemSettings> {
    const { system, permissions } = durable.getState();
    if (!permissions.writeSettings && changes.volume === undefined) {
      throw createCodedError('NEEDS_PERMISSION');
    }
    durable.setState({ system: { ...system, ...changes } });
    return getSystemSettings(durable.getState());
  }

  return {
    getSettings: async () => getSystemSettings(durable.getState()),
    setBrightness: brightness => changeSettings({ brightness }),
    setBrightnessLocked: isBrightnessLocked => changeSettings({ isBrightnessLocked }),
    setVolume: volume => changeSettings({ volume }),
    setHaptics: isHapticOn => changeSettings({ isHapticOn }),
    onSettingsChanged: watchValue(durable, getSystemSettings),
  };
}
