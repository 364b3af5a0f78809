import moment from 'moment';
import { HISTORY_DAY_COUNT } from '../constants/limits';
import type { DayTotal, GameTotal, PlayTime } from '../types/history';
import type { PlayInterval } from '../types/session';

const DAY_FORMAT = 'YYYY-MM-DD';

/** Splits at each local midnight, so a day can have 23 or 25 hours. */
export function splitByDay(intervals: PlayInterval[]): DayTotal[] {
  const playMsByDay = new Map<string, number>();
  for (const interval of intervals) {
    let startMs = interval.startMs;
    while (startMs < interval.endMs) {
      const day = moment(startMs).format(DAY_FORMAT);
      const nextMidnightMs = moment(startMs).add(1, 'day').startOf('day').valueOf();
      const endMs = Math.min(interval.endMs, nextMidnightMs);
      playMsByDay.set(day, (playMsByDay.get(day) ?? 0) + endMs - startMs);
      startMs = endMs;
    }
  }
  return Array.from(playMsByDay, ([day, playMs]) => ({ day, playMs }));
}

/** The days of the history chart, ending with today. */
export function listRecentDays(): string[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    moment()
      .subtract(HISTORY_DAY_COUNT - 1 - index, 'days')
      .format(DAY_FORMAT),
  );
}

export function sumPlayMs(entries: { playMs: number }[]): number {
  return entries.reduce((total, entry) => total + entry.playMs, 0);
}

export function sumByDay(playTimes: PlayTime[], days: string[]): DayTotal[] {
  return days.map(day => ({
    day,
    playMs: sumPlayMs(playTimes.filter(entry => entry.day === day)),
  }));
}

/** Most played first. */
export function sumByGame(playTimes: PlayTime[]): GameTotal[] {
  const totals = new Map<string, GameTotal>();
  for (const { packageName, gameLabel, playMs } of playTimes) {
    const previousMs = totals.get(packageName)?.playMs ?? 0;
    totals.set(packageName, { packageName, gameLabel, playMs: previousMs + playMs });
  }
  return [...totals.values()].sort((first, second) => second.playMs - first.playMs);
}
