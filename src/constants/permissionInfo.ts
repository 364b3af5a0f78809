import type { IconName } from '../types/iconName';
import type { Permission } from '../types/permissions';

/** Each `label` is the name that Android's settings use. */
export const PERMISSION_INFO: Record<
  Permission,
  { label: string; purpose: string; icon: IconName }
> = {
  overlay: {
    label: 'Display over other apps',
    purpose: 'Shows the bubble and your tools over a game',
    icon: 'layers-outline',
  },
  usageAccess: {
    label: 'Usage access',
    purpose: 'Hides the tools and ends the session when you leave the game',
    icon: 'exit-to-app',
  },
  notifications: {
    label: 'Notifications',
    purpose: 'Puts End session and Stop in the notification shade',
    icon: 'bell-outline',
  },
  writeSettings: {
    label: 'Modify system settings',
    purpose: 'Changes brightness and touch vibration while you play',
    icon: 'brightness-6',
  },
  doNotDisturb: {
    label: 'Do Not Disturb access',
    purpose: 'Silences notifications while you play',
    icon: 'minus-circle-outline',
  },
  recordAudio: {
    label: 'Microphone',
    purpose: 'Records game sound and runs Sound Viz',
    icon: 'microphone-outline',
  },
};

export const RESTRICTED_SETTINGS_HELP =
  'Switch greyed out? Open Quickslot’s App info, tap the three dots and choose “Allow restricted settings”.';
