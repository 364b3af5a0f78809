import * as v from 'valibot';
import type { LauncherService } from '../services/LauncherService';
import { appDetailsSchema, appIconSchema, installedAppSchema } from '../types/apps';
import NativeLauncher from './specs/NativeLauncher';

export const launcher: LauncherService = {
  listApps: async () => v.parse(v.array(installedAppSchema), await NativeLauncher.listApps()),
  describeApps: async packageNames =>
    v.parse(v.array(appDetailsSchema), await NativeLauncher.describeApps(packageNames)),
  loadIcon: async packageName => v.parse(appIconSchema, await NativeLauncher.loadIcon(packageName)),
  launchApp: packageName => NativeLauncher.launchApp(packageName),
  clearIconCache: () => NativeLauncher.clearIconCache(),
};
