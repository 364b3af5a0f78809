import * as v from 'valibot';
import type { SettingsControlService } from '../services/SettingsControlService';
import { type SystemSettings, systemSettingsSchema } from '../types/systemSettings';
import { parseEvents } from './parseEvents';
import NativeSettingsControl from './specs/NativeSettingsControl';

async function parseSettings(payload: Promise<unknown>): Promise<SystemSettings> {
  return v.parse(systemSettingsSchema, await payload);
}

export const settingsControl: SettingsControlService = {
  getSettings: () => parseSettings(NativeSettingsControl.getSettings()),
  setBrightness: percent => parseSettings(NativeSettingsControl.setBrightness(percent)),
  setBrightnessLocked: isLocked =>
    parseSettings(NativeSettingsControl.setBrightnessLocked(isLocked)),
  setVolume: percent => parseSettings(NativeSettingsControl.setVolume(percent)),
  setHaptics: isOn => parseSettings(NativeSettingsControl.setHaptics(isOn)),
  onSettingsChanged: parseEvents(NativeSettingsControl.onSettingsChanged, systemSettingsSchema),
};
