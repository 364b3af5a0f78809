import moment from 'moment';
import { DNS_TIMEOUT_MS } from '../constants/limits';

export const NOT_AVAILABLE = 'N/A';

/** "Today", "Yesterday", "3 Jan", or "3 Jan 2025" from 11 months back. */
export function formatDay(dateTime: string | null): string {
  if (dateTime === null) {
    return NOT_AVAILABLE;
  }
  const date = moment(dateTime);
  if (date.isSame(moment(), 'day')) {
    return 'Today';
  }
  if (date.isSame(moment().subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return date.format(moment().diff(date, 'months') < 11 ? 'D MMM' : 'D MMM YYYY');
}

export function formatTime(dateTime: string | number | null): string {
  return dateTime === null ? NOT_AVAILABLE : moment(dateTime).format('HH:mm');
}

export function formatDayAndTime(dateTime: string | null): string {
  return dateTime === null ? NOT_AVAILABLE : `${formatDay(dateTime)} ${formatTime(dateTime)}`;
}

/** "1 h 12 min", rounded down to the minute. */
export function formatPlayTime(durationMs: number | null): string {
  if (durationMs === null) {
    return NOT_AVAILABLE;
  }
  const totalMinutes = Math.floor(durationMs / 60_000);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  return minutes === 0 && durationMs > 0 ? '<1 min' : `${minutes} min`;
}

/** "2:41". A recording lasts at most 60 minutes, so there is no hour field. */
export function formatVideoLength(totalSeconds: number | null): string {
  if (totalSeconds === null) {
    return NOT_AVAILABLE;
  }
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB'];

/** Decimal units, as Android's file manager shows them. */
export function formatBytes(byteCount: number | null): string {
  if (byteCount === null) {
    return NOT_AVAILABLE;
  }
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** RAM is counted in binary units. */
export function formatRam(megabytes: number): string {
  return `${(megabytes / 1024).toFixed(1)} GB`;
}

export function formatTemperature(celsius: number | null): string {
  return celsius === null ? NOT_AVAILABLE : `${celsius.toFixed(1)} °C`;
}

export function formatLatency(latencyMs: number): string {
  return latencyMs >= DNS_TIMEOUT_MS ? 'Timeout' : `${latencyMs} ms`;
}

/** `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
