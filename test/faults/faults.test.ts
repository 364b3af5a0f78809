import { isDeepStrictEqual } from 'node:util';
import { LAUNCHER_ACTIONS, SETTINGS_ACTIONS } from './appActions';
import { runAction } from './runAction';
import { CAPTURE_ACTIONS, DNS_ACTIONS, PANEL_ACTIONS } from './toolActions';

const ACTIONS = [LAUNCHER_ACTIONS, SETTINGS_ACTIONS, PANEL_ACTIONS, DNS_ACTIONS, CAPTURE_ACTIONS];

// Jest fails the suite on an unhandled rejection, so each run also checks that there is none.
describe.each(ACTIONS.flat())('$name', action => {
  let cleanRun;
  /** One run for each service call and SQL statement of `cleanRun`, in which that call fails. */
  const failedRuns = [];

  /** The calls whose failure leads to a run that `isViolation` accepts. */
  function listViolations(isViolation) {
    return failedRuns.flatMap((run, index) =>
      isViolation(run, index) ? [`${index}: ${cleanRun.calls[index]}`] : [],
    );
  }

  function differsFromCleanRun(run, field) {
    return !isDeepStrictEqual(run[field], cleanRun[field]);
  }

  function isBackgroundCall(index) {
    const { backgroundStart } = action;
    const callsSoFar = cleanRun.calls.slice(0, index + 1);
    return backgroundStart !== undefined && callsSoFar.some(call => call.includes(backgroundStart));
  }

  beforeAll(async () => {
    cleanRun = await runAction(action);
    const expectedOutcome = cleanRun.outcomeAfterResume;
    for (const failingCallIndex of cleanRun.calls.keys()) {
      failedRuns.push(await runAction(action, { failingCallIndex, expectedOutcome }));
    }
  });

  test('a failed call that changes the result shows a message', () => {
    const silentCalls = listViolations((run, index) => {
      const outcome = isBackgroundCall(index) ? 'outcomeAfterResume' : 'outcomeAfterTap';
      const hasFailed = [outcome, 'dialogCount'].some(field => differsFromCleanRun(run, field));
      return hasFailed && run.feedback.every(text => cleanRun.feedback.includes(text));
    });
    expect(failedRuns).not.toHaveLength(0);
    expect(silentCalls).toEqual([]);
  });

  test('a failed call leaves no spinner', () => {
    expect(listViolations(run => run.activeSpinners.length > 0)).toEqual([]);
  });

  test('a failed call leaves the stored records on screen', () => {
    expect(listViolations(run => !isDeepStrictEqual(run.shownRecords, run.storedRecords))).toEqual(
      [],
    );
  });

  test('a resume or a retry after a failed call loses and duplicates nothing', () => {
    expect(listViolations(run => differsFromCleanRun(run, 'outcomeAfterRetry'))).toEqual([]);
  });

  test('a double tap acts once', async () => {
    const { outcomeAfterTap, feedback, dialogCount } = cleanRun;
    expect(await runAction(action, { tapCount: 2 })).toMatchObject({
      outcomeAfterTap,
      feedback,
      dialogCount,
    });
  });
});
