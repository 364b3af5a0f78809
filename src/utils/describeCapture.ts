import type { CaptureFile } from '../types/captureFile';
import { formatDayAndTime } from './format';

export function getCaptureTitle({ gameLabel, kind }: CaptureFile): string {
  return gameLabel ?? (kind === 'video' ? 'Recording' : 'Screenshot');
}

/** "video of Ember Strike, Today 21:14", for a screen reader. */
export function describeCapture({ kind, gameLabel, createdAt }: CaptureFile): string {
  const subject = gameLabel === null ? kind : `${kind} of ${gameLabel}`;
  return `${subject}, ${formatDayAndTime(createdAt)}`;
}
