import type { Subscribe } from './Subscribe';

export interface ShortcutService {
  /** Asks the home screen to pin a shortcut. Rejects with UNSUPPORTED or NOT_INSTALLED. */
  pinShortcut(packageName: string, label: string): Promise<void>;
  /** Returns the package of the last tapped shortcut once, then null. The value is untrusted. */
  takeLaunchRequest(): Promise<string | null>;
  /** Signals that takeLaunchRequest has a value. Not emitted on a cold start. */
  onLaunchRequested: Subscribe<void>;
}
