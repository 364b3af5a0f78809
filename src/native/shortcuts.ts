import type { ShortcutService } from '../services/ShortcutService';
import NativeShortcuts from './specs/NativeShortcuts';

export const shortcuts: ShortcutService = {
  pinShortcut: (packageName, label) => NativeShortcuts.pinShortcut(packageName, label),
  takeLaunchRequest: () => NativeShortcuts.takeLaunchRequest(),
  onLaunchRequested: listener => {
    const subscription = NativeShortcuts.onLaunchRequested(listener);
    return () => subscription.remove();
  },
};
