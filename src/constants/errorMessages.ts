import type { ErrorCode } from '../types/errors';

export const SAVE_FAILED = 'Couldn’t save that change. Check your free storage and try again.';

/** The cause of a failure in the player's words. Other codes use the failed action's own text. */
export const ERROR_MESSAGES = {
  NOT_INSTALLED: 'Game no longer installed',
  NO_SESSION: 'The session has ended.',
  VPN_DENIED: 'VPN permission needed',
  PRIVATE_DNS_STRICT:
    'Private DNS overrides Net Optimizer. Set it to Automatic or Off in network settings.',
  SERVER_UNREACHABLE: 'That DNS server isn’t answering. Choose another one.',
  OFFLINE: 'You’re offline. Connect to a network and try again.',
  CONSENT_DENIED: 'Screen capture wasn’t allowed, so nothing was saved.',
  CONSENT_TIMEOUT:
    'Android didn’t show its permission dialog. In App info, allow Quickslot to open pop-ups in the background.',
  LOW_STORAGE: 'Less than 200 MB of storage is free. Make some room and try again.',
  ENCODER_FAILED: 'This phone couldn’t encode the video. Try a lower resolution or 30 fps.',
  NOT_FOUND: 'That file is no longer on this phone.',
} satisfies Partial<Record<ErrorCode, string>>;
