import * as v from 'valibot';

export const permissionStatusSchema = v.object({
  overlay: v.boolean(),
  usageAccess: v.boolean(),
  writeSettings: v.boolean(),
  doNotDisturb: v.boolean(),
  notifications: v.boolean(),
  recordAudio: v.boolean(),
  /** Android Go devices do not offer the overlay permission. */
  isLowRamDevice: v.boolean(),
});
export type PermissionStatus = v.InferOutput<typeof permissionStatusSchema>;
export type Permission = Exclude<keyof PermissionStatus, 'isLowRamDevice'>;

export const NO_PERMISSIONS: PermissionStatus = {
  overlay: false,
  usageAccess: false,
  writeSettings: false,
  doNotDisturb: false,
  notifications: false,
  recordAudio: false,
  isLowRamDevice: false,
};

/** A permission that Android grants through a dialog instead of a settings page. */
export type RuntimePermission = 'notifications' | 'recordAudio';

/** `blocked` means that Android no longer shows the dialog. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export const settingsPageSchema = v.picklist([
  'overlay',
  'usageAccess',
  'writeSettings',
  'doNotDisturb',
  'notifications',
  'appDetails',
  'network',
]);
export type SettingsPage = v.InferOutput<typeof settingsPageSchema>;
