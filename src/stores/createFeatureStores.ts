import { CaptureStore } from './CaptureStore';
import { DiagnosticsStore } from './DiagnosticsStore';
import { DnsStore } from './DnsStore';
import { GalleryStore } from './GalleryStore';
import { GameStore } from './GameStore';
import { HistoryStore } from './HistoryStore';
import { LaunchStore } from './LaunchStore';
import { PanelStore } from './PanelStore';
import { PermissionStore } from './PermissionStore';
import { PickerStore } from './PickerStore';
import { SessionStore } from './SessionStore';
import { SettingsStore } from './SettingsStore';
import { ShortcutStore } from './ShortcutStore';
import type { StoreContext } from './StoreContext';
import { syncLiveSession } from './syncLiveSession';
import { VpnStore } from './VpnStore';

export interface FeatureStores {
  capture: CaptureStore;
  diagnostics: DiagnosticsStore;
  dns: DnsStore;
  gallery: GalleryStore;
  games: GameStore;
  history: HistoryStore;
  launch: LaunchStore;
  panel: PanelStore;
  permissions: PermissionStore;
  picker: PickerStore;
  sessions: SessionStore;
  settings: SettingsStore;
  shortcuts: ShortcutStore;
  vpn: VpnStore;
}

export function createFeatureStores(context: StoreContext): FeatureStores {
  const permissions = new PermissionStore(context);
  const settings = new SettingsStore(context);
  const games = new GameStore(context);
  const dns = new DnsStore(context);
  const history = new HistoryStore(context);
  const gallery = new GalleryStore(context);
  const vpn = new VpnStore(context, dns);
  const sessions = new SessionStore(context, settings, history, vpn);
  const launch = new LaunchStore(context, { settings, games, dns, permissions, sessions, vpn });
  syncLiveSession(context, { settings, games, dns, sessions });
  return {
    capture: new CaptureStore(context, { gallery, permissions, sessions, settings }),
    diagnostics: new DiagnosticsStore(context),
    dns,
    gallery,
    games,
    history,
    launch,
    panel: new PanelStore(context, settings, permissions),
    permissions,
    picker: new PickerStore(context, games),
    sessions,
    settings,
    shortcuts: new ShortcutStore(context, games, launch),
    vpn,
  };
}
