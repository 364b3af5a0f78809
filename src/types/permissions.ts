import * as z from 'zod/mini';

export const permissionStatusSchema = z.object({
  overlay: z.boolean(),
  usageAccess: z.boolean(),
  writeSettings: z.boolean(),
  doNotDisturb: z.boolean(),
  notifications: z.boolean(),
  recordAudio: z.boolean(),
  /** Android Go devices do not offer the overlay permission. */
  isLowRamDevice: z.boolean(),
});
export type PermissionStatus = z.infer<typeof permissionStatusSchema>;
export type Permission = Exclude<keyof PermissionStatus, 'isLowRamDevice'>;

/** A permission that Android grants through a dialog instead of a settings page. */
export type RuntimePermission = 'notifications' | 'recordAudio';

/** `blocked` means that Android no longer shows the dialog. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export const settingsPageSchema = z.enum([
  'overlay',
  'usageAccess',
  'writeSettings',
  'doNotDisturb',
  'notifications',
  'appDetails',
  'network',
]);
export type SettingsPage = z.infer<typeof settingsPageSchema>;
