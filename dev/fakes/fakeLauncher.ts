import type { LauncherService } from '../../src/services/LauncherService';
import type { DeviceStores, FakeApp } from './deviceState';
import { createCodedError, type FakeAssets, requireApp } from './support';

export function createFakeLauncher(device: DeviceStores, assets: FakeAssets): LauncherService {
  function listVisibleApps(): FakeApp[] {
    const { isAppListVisible, installedApps } = device.durable.getState();
    if (!isAppListVisible) {
      throw createCodedError('VISIBILITY_DENIED');
    }
    return installedApps;
  }

  return {
    listApps: async () => listVisibleApps(),
    describeApps: async packageNames => {
      const requestedPackages = new Set(packageNames);
      return listVisibleApps()
        .filter(app => requestedPackages.has(app.packageName))
        .map(app => ({
          packageName: app.packageName,
          label: app.label,
          icon: app.hasBrokenIcon ? null : assets.getIcon(app),
        }));
    },
    loadIcon: async packageName => {
      const app = requireApp(device, packageName);
      if (app.hasBrokenIcon) {
        throw createCodedError('UNKNOWN');
      }
      return assets.getIcon(app);
    },
    launchApp: async packageName => {
      requireApp(device, packageName);
      device.screen.setState({ foregroundPackage: packageName });
    },
    clearIconCache: async () => {},
  };
}
