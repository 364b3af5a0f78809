import { useStore } from 'zustand';
import type { Settings } from '../types/settings';
import { useStores } from './useStores';

/** One stored setting and the function that saves it. */
export function useSetting<K extends keyof Settings>(
  key: K,
): [Settings[K], (value: Settings[K]) => Promise<boolean>] {
  const { settings } = useStores();
  const value = useStore(settings.state, state => state.settings[key]);
  return [value, newValue => settings.saveSettings({ [key]: newValue })];
}
