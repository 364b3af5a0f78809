import {
  formatBytes,
  formatCount,
  formatDay,
  formatDayAndTime,
  formatLatency,
  formatPlayTime,
  formatRam,
  formatTemperature,
  formatTime,
  formatVideoLength,
} from './format';

const MINUTE_MS = 60_000;

test.each([
  ['2027-01-08T00:00:00', 'Today'],
  ['2027-01-07T23:59:59', 'Yesterday'],
  ['2027-01-07T23:30:00Z', 'Today'],
  ['2026-12-31T12:00:00', '31 Dec'],
  ['2026-01-08T12:00:00', '8 Jan 2026'],
])('on 8 January 2027, formatDay shows %s as "%s"', (dateTime, expected) => {
  expect(formatDay(dateTime)).toBe(expected);
});

test('formatDayAndTime shows local time', () => {
  expect(formatDayAndTime('2027-01-08T08:05:00Z')).toBe('Today 09:05');
});

test.each([
  [0, '0 min'],
  [MINUTE_MS - 1, '<1 min'],
  [60 * MINUTE_MS - 1, '59 min'],
  [60 * MINUTE_MS, '1 h'],
  [1512 * MINUTE_MS, '25 h 12 min'],
])('formatPlayTime shows %d ms as "%s"', (durationMs, expected) => {
  expect(formatPlayTime(durationMs)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [61, '1:01'],
  [3600, '60:00'],
])('formatVideoLength shows %d s as "%s"', (seconds, expected) => {
  expect(formatVideoLength(seconds)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [999_999, '1 MB'],
  [2_140_000, '2.1 MB'],
  [118_400_000, '118 MB'],
  [5_400_000_000, '5.4 GB'],
])('formatBytes shows %d as "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test('formatRam uses binary units', () => {
  expect(formatRam(8192)).toBe('8.0 GB');
});

test('formatTemperature shows zero as a reading', () => {
  expect(formatTemperature(0)).toBe('0.0 °C');
});

test('formatLatency shows a timeout from 2000 ms', () => {
  expect([1999, 2000].map(formatLatency)).toEqual(['1999 ms', 'Timeout']);
});

test('formatCount uses the singular only for 1', () => {
  expect([0, 1, 2].map(count => formatCount(count, 'game'))).toEqual([
    '0 games',
    '1 game',
    '2 games',
  ]);
});

test.each([
  formatBytes,
  formatDay,
  formatDayAndTime,
  formatPlayTime,
  formatTemperature,
  formatTime,
  formatVideoLength,
])('%p shows an unreadable value as N/A', formatValue => {
  expect(formatValue(null)).toBe('N/A');
});
