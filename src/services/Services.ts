import type { CaptureService } from './CaptureService';
import type { DatabaseService } from './DatabaseService';
import type { DeviceService } from './DeviceService';
import type { KeyValueService } from './KeyValueService';
import type { LauncherService } from './LauncherService';
import type { MediaLibraryService } from './MediaLibraryService';
import type { OverlayService } from './OverlayService';
import type { PermissionService } from './PermissionService';
import type { SettingsControlService } from './SettingsControlService';
import type { ShortcutService } from './ShortcutService';
import type { StatsService } from './StatsService';
import type { SurfaceService } from './SurfaceService';
import type { VpnService } from './VpnService';

/** Every device capability. An entry point builds one and passes it to createStores. */
export interface Services {
  capture: CaptureService;
  database: DatabaseService;
  device: DeviceService;
  keyValue: KeyValueService;
  launcher: LauncherService;
  mediaLibrary: MediaLibraryService;
  overlay: OverlayService;
  permissions: PermissionService;
  settingsControl: SettingsControlService;
  shortcuts: ShortcutService;
  stats: StatsService;
  surface: SurfaceService;
  vpn: VpnService;
}
