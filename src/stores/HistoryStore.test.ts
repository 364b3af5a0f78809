import { getGame, launchGame, startStores } from '../../test/startStores';
import { HISTORY_PAGE_SIZE } from '../constants/limits';

/** Opens the history and returns the SQL and parameters of each statement that it ran. */
async function recordHistoryQueries({ device, stores }) {
  const execute = jest.spyOn(device.driver, 'execute');
  await stores.history.openHistory();
  const queries = [...execute.mock.calls];
  execute.mockRestore();
  return queries;
}

describe('with 10,000 sessions', () => {
  let app;
  let queries;

  beforeAll(async () => {
    app = await startStores('large');
    queries = await recordHistoryQueries(app);
  });

  test('the history runs as many queries as with 24', async () => {
    expect(queries).toHaveLength((await recordHistoryQueries(await startStores('library'))).length);
  });

  test('the history reads one page', () => {
    expect(app.stores.history.state.getState().sessions).toHaveLength(HISTORY_PAGE_SIZE);
  });

  test('no history query scans a table', async () => {
    const plans = await Promise.all(
      queries.map(([sql, parameters]) =>
        app.device.driver.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters),
      ),
    );
    expect(plans.flat().filter(step => step.detail.startsWith('SCAN'))).toEqual([]);
  });
});

test('loading more continues the list without a gap or a repeat', async () => {
  const { stores } = await startStores('usual');
  await stores.history.openHistory();
  await stores.history.loadMoreSessions();
  const ids = stores.history.state.getState().sessions.map(session => session.id);
  expect(ids).toEqual(
    Array.from({ length: 2 * HISTORY_PAGE_SIZE }, (_, index) => `session-${index}`),
  );
});

test('the sessions of a removed game stay in the history', async () => {
  const { stores } = await startStores('library');
  await stores.games.removeGame(getGame(stores, 'Ember Strike'));
  await stores.history.openHistory();
  expect(stores.history.state.getState().sessions[0].gameLabel).toBe('Ember Strike');
});

test('opening the history after midnight shows the new day', async () => {
  const { stores } = await startStores('library');
  jest.setSystemTime(new Date('2027-01-09T00:05'));
  await stores.history.openHistory();
  expect(stores.history.state.getState().week.days.at(-1)).toBe('2027-01-09');
});

test('a week that cannot be read is an error, not a chart of zeros', async () => {
  const { device, stores } = await startStores('library');
  device.recorder.faults = { 'FROM SessionDay': 'UNKNOWN' };
  await stores.history.openHistory();
  expect(stores.history.state.getState().status).toBe('error');
});

test('a failed session is not listed', async () => {
  const { device, stores } = await startStores('unplayed');
  device.recorder.faults = { 'overlay.startSession': 'LAUNCH_FAILED' };
  await launchGame(stores, 'Rune Keep');
  await stores.history.openHistory();
  expect(stores.history.state.getState()).toMatchObject({ status: 'ready', sessions: [] });
});
