import fc from 'fast-check';
import { assertProperty } from '../../test/assertProperty';
import { listRecentDays, splitByDay, sumByGame, sumPlayMs } from './playTime';

const HOUR_MS = 3_600_000;

function createInterval(start, end) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

test('an interval that ends at midnight adds nothing to the next day', () => {
  expect(splitByDay([createInterval('2027-01-07T23:00', '2027-01-08T00:00')])).toEqual([
    { day: '2027-01-07', playMs: HOUR_MS },
  ]);
});

test.each([
  ['2027-03-28', 23, '2027-03-29'],
  ['2027-10-31', 25, '2027-11-01'],
])('the daylight-saving day %s has %d hours', (day, hourCount, nextDay) => {
  expect(splitByDay([createInterval(`${day}T00:00`, `${nextDay}T01:00`)])).toEqual([
    { day, playMs: hourCount * HOUR_MS },
    { day: nextDay, playMs: HOUR_MS },
  ]);
});

test('an interval that ends before it starts counts as no time', () => {
  expect(splitByDay([createInterval('2027-01-08T12:00', '2027-01-08T11:00')])).toEqual([]);
});

test('splitting keeps the duration of any interval', () => {
  const intervals = fc.record({
    startMs: fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') }),
    durationMs: fc.nat(240 * HOUR_MS),
  });
  assertProperty(intervals, ({ startMs, durationMs }) => {
    expect(sumPlayMs(splitByDay([{ startMs, endMs: startMs + durationMs }]))).toBe(durationMs);
  });
});

test('the recent days are consecutive just after a 23-hour day', () => {
  jest.setSystemTime(new Date('2027-03-29T00:30'));
  expect(listRecentDays()).toEqual([23, 24, 25, 26, 27, 28, 29].map(day => `2027-03-${day}`));
});

test('game totals add up the days and put the most played game first', () => {
  const totals = sumByGame([
    { day: '2027-01-07', packageName: 'first', gameLabel: 'First', playMs: 4 },
    { day: '2027-01-07', packageName: 'second', gameLabel: 'Second', playMs: 3 },
    { day: '2027-01-08', packageName: 'second', gameLabel: 'Second', playMs: 2 },
  ]);
  expect(totals).toMatchObject([
    { gameLabel: 'Second', playMs: 5 },
    { gameLabel: 'First', playMs: 4 },
  ]);
});
