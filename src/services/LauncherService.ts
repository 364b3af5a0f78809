import type { AppDetails, AppIcon, InstalledApp } from '../types/apps';

export interface LauncherService {
  /** Launchable apps other than Quickslot, unsorted. Rejects with VISIBILITY_DENIED. */
  listApps(): Promise<InstalledApp[]>;
  /** Omits each package that is not installed. Rejects with VISIBILITY_DENIED. */
  describeApps(packageNames: string[]): Promise<AppDetails[]>;
  /** Rejects with NOT_INSTALLED. */
  loadIcon(packageName: string): Promise<AppIcon>;
  /** Opens the app without a session. Rejects with NOT_INSTALLED or LAUNCH_FAILED. */
  launchApp(packageName: string): Promise<void>;
  clearIconCache(): Promise<void>;
}
