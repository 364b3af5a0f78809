import { screen } from '@testing-library/react-native';
import { getLabel, pressButton, tapTile } from '../../../test/controls';
import { renderScenario, runAndSettle } from '../../../test/renderApp';

function openHistory() {
  return pressButton(/^Last 7 days/);
}

/** Plays one session of `intervals`, which are pairs of local times, and opens the history. */
async function playSession(intervals, summary) {
  const playIntervals = intervals.map(([start, end]) => ({
    startMs: Date.parse(start),
    endMs: Date.parse(end),
  }));
  jest.setSystemTime(playIntervals[0].startMs);
  const { device } = await renderScenario('unplayed');
  await tapTile('Rune Keep');
  jest.setSystemTime(playIntervals.at(-1).endMs);
  await runAndSettle(() => device.overlay.endSession({ playIntervals, ...summary }));
  await runAndSettle(() => device.returnToApp());
  await openHistory();
}

function listPlayedDays() {
  return screen
    .getAllByRole('img')
    .map(getLabel)
    .filter(label => !label.endsWith(', 0 min'));
}

test('without sessions the history says so', async () => {
  await renderScenario('unplayed');
  await openHistory();
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

test.each([
  ['midnight', '2027-01-07T23:30', '2027-01-08T00:45', ['Thursday, 30 min', 'Friday, 45 min']],
  [
    'the start of summer time',
    '2027-03-27T23:00',
    '2027-03-28T04:00',
    ['Saturday, 1 h', 'Sunday, 3 h'],
  ],
  [
    'the end of summer time',
    '2027-10-30T23:00',
    '2027-10-31T04:00',
    ['Saturday, 1 h', 'Sunday, 5 h'],
  ],
])('a session across %s is split between its days', async (_, start, end, expectedDays) => {
  await playSession([[start, end]]);
  expect(listPlayedDays()).toEqual(expectedDays);
});

test('time away from the game does not count', async () => {
  await playSession([
    ['2027-01-08T18:00', '2027-01-08T18:20'],
    ['2027-01-08T18:21', '2027-01-08T18:31'],
  ]);
  expect(screen.getByTestId('session-row')).toHaveAccessibleName('Rune Keep, Today 18:00, 30 min');
});

test('a session shows its battery use, peak temperature and captures', async () => {
  await renderScenario('library');
  await openHistory();
  await pressButton(/^Ember Strike, Today/);
  expect(screen.getByLabelText('Ember Strike session')).toHaveTextContent(/15%.*34\.2 °C/);
  expect(screen.getAllByTestId('capture-thumbnail')).toHaveLength(2);
});

test('battery use is absent for a session on the charger', async () => {
  await playSession([['2027-01-08T18:00', '2027-01-08T18:20']], { batteryUsedPct: null });
  await pressButton(/^Rune Keep, Today/);
  expect(screen.getByLabelText('Rune Keep session')).not.toHaveTextContent(/Battery used/);
});

test('Retry lists the sessions after a failed read', async () => {
  const { device } = await renderScenario('library');
  device.recorder.faults = { 'FROM Session': 'UNKNOWN' };
  await openHistory();
  device.recorder.faults = {};
  await pressButton('Retry');
  expect(screen.getByLabelText(/^Ember Strike, Today/)).toBeOnTheScreen();
});
