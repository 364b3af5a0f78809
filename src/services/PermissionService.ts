import type {
  PermissionResult,
  PermissionStatus,
  RuntimePermission,
  SettingsPage,
} from '../types/permissions';

export interface PermissionService {
  getStatus(): Promise<PermissionStatus>;
  /** Closes the panel and resolves once the page is started. Rejects with UNSUPPORTED. */
  openSettings(page: SettingsPage): Promise<void>;
  /** Shows the system dialog. Needs a resumed MainActivity. */
  requestPermission(permission: RuntimePermission): Promise<PermissionResult>;
  /** Requests RECORD_AUDIO through ConsentActivity. Rejects with CONSENT_TIMEOUT or BUSY. */
  requestAudioOverGame(): Promise<boolean>;
  /** Requests the app-list permission that some vendors add. True where it is not defined. */
  requestAppVisibility(): Promise<boolean>;
}
