import * as z from 'zod/mini';
import type { LauncherService } from '../services/LauncherService';
import { appDetailsSchema, appIconSchema, installedAppSchema } from '../types/apps';
import NativeLauncher from './specs/NativeLauncher';

export const launcher: LauncherService = {
  listApps: async () => z.array(installedAppSchema).parse(await NativeLauncher.listApps()),
  describeApps: async packageNames =>
    z.array(appDetailsSchema).parse(await NativeLauncher.describeApps(packageNames)),
  loadIcon: async packageName => appIconSchema.parse(await NativeLauncher.loadIcon(packageName)),
  launchApp: packageName => NativeLauncher.launchApp(packageName),
  clearIconCache: () => NativeLauncher.clearIconCache(),
};
