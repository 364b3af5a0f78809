import { isDeepStrictEqual } from 'node:util';
import { DNS_TIMEOUT_MS } from '../../src/constants/limits';
import {
  acceptDialogs,
  getMessageText,
  resumeApp,
  startStores,
  type TestApp,
} from '../startStores';
import {
  getShownRecords,
  listActiveSpinners,
  listLoadStatuses,
  readOutcome,
  readStoredRecords,
} from './appState';
import type { PlayerAction, TapHandler } from './PlayerAction';

interface RunOptions {
  tapCount?: number;
  /** Counted from the first call of the action. */
  failingCallIndex?: number;
  /** The player taps again when a resume does not lead to this outcome. */
  expectedOutcome?: unknown;
}

interface ActionRun {
  calls: string[];
  /** The messages and error states that the player sees after the tap. */
  feedback: string[];
  dialogCount: number;
  activeSpinners: string[];
  shownRecords: unknown;
  storedRecords: unknown;
  outcomeAfterTap: unknown;
  outcomeAfterResume: unknown;
  outcomeAfterRetry: unknown;
}

/** Performs `action` on a new device, resumes the app and retries if needed. */
export async function runAction(
  action: PlayerAction,
  options: RunOptions = {},
): Promise<ActionRun> {
  const { tapCount = 1, failingCallIndex, expectedOutcome } = options;
  const app = await prepareApp(action);
  const { recorder, screen } = app.device;
  const handler = action.getHandler(app);
  app.stores.messages.state.setState({ message: null });

  const dialogs = new Set();
  screen.subscribe(({ dialog }) => dialog && dialogs.add(dialog));
  const firstCallIndex = recorder.calls.length;
  if (failingCallIndex !== undefined) {
    recorder.failingCallIndex = firstCallIndex + failingCallIndex;
  }
  await tapControl(app, handler, tapCount);
  const stateAfterTap = {
    calls: recorder.calls.slice(firstCallIndex),
    feedback: listFeedback(app),
    dialogCount: dialogs.size,
    activeSpinners: listActiveSpinners(app),
    outcomeAfterTap: await readOutcome(app),
  };

  await retryFailedLoads(app);
  const records = {
    shownRecords: getShownRecords(app),
    storedRecords: await readStoredRecords(app),
  };
  await resumeApp(app.device);
  const outcomeAfterResume = await readOutcome(app);
  if (expectedOutcome && !isDeepStrictEqual(outcomeAfterResume, expectedOutcome)) {
    await tapControl(app, action.getRetryHandler?.(app) ?? handler, 1);
    await resumeApp(app.device);
  }
  return {
    ...stateAfterTap,
    ...records,
    outcomeAfterResume,
    outcomeAfterRetry: await readOutcome(app),
  };
}

async function prepareApp({ scenario = 'library', prepare }: PlayerAction): Promise<TestApp> {
  const app = await startStores(scenario);
  const { picker, gallery, history } = app.stores;
  await Promise.all([picker.openPicker(), gallery.loadGallery(), history.openHistory()]);
  await acceptDialogs(app.device, prepare?.(app));
  return app;
}

/** Presses Retry in the error states that an action can cause on another screen. */
async function retryFailedLoads({ stores }: TestApp): Promise<void> {
  if (stores.app.state.getState().status === 'error') {
    await stores.app.startApp();
  }
  if (stores.gallery.state.getState().status === 'error') {
    await stores.gallery.loadGallery();
  }
}

/** Sets the clock back afterwards, so that a retry stores the same timestamps as a first tap. */
async function tapControl(app: TestApp, handler: TapHandler, tapCount: number): Promise<void> {
  const startMs = Date.now();
  for (let index = 0; index < tapCount; index += 1) {
    handler();
  }
  await acceptDialogs(app.device);
  await jest.advanceTimersByTimeAsync(DNS_TIMEOUT_MS);
  jest.setSystemTime(startMs);
}

function listFeedback(app: TestApp): string[] {
  const errorStates = listLoadStatuses(app).filter(status => status === 'error');
  const texts = [getMessageText(app.stores), app.device.screen.getState().hudMessage];
  return [...errorStates, ...texts.filter(text => typeof text === 'string')];
}
