import { getPackageName } from '../dev/data/sampleApps';
import type { ScenarioName } from '../dev/data/scenarios';
import type { FakeDevice } from '../dev/fakes/FakeDevice';
import { createStores, type Stores } from '../src/stores/createStores';
import type { GameEntry } from '../src/types/game';
import type { SessionConfig } from '../src/types/session';
import { createTestDevice } from './createTestDevice';

export interface TestApp {
  device: FakeDevice;
  stores: Stores;
}

export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts the app with no React root, on `source` or on a new device with that scenario. */
export async function startStores(source: ScenarioName | FakeDevice): Promise<TestApp> {
  const device = typeof source === 'string' ? await createTestDevice(source) : source;
  const stores = createStores(device.services);
  await stores.app.startApp();
  await flushPromises();
  return { device, stores };
}

/** Leaves Quickslot, if it is in front, and returns to it. */
export async function resumeApp(device: FakeDevice): Promise<void> {
  device.screen.setState({ foregroundPackage: 'com.android.launcher' });
  device.returnToApp();
  await flushPromises();
}

/** Accepts each system dialog that `action` opens, then waits for `action`. */
export async function acceptDialogs(device: FakeDevice, action?: unknown): Promise<void> {
  await flushPromises();
  while (device.screen.getState().dialog) {
    device.answerDialog(true);
    await flushPromises();
  }
  await action;
}

export function getGame(stores: Stores, label: string): GameEntry {
  const game = stores.games.findGame(getPackageName(label));
  if (!game) {
    throw new Error(`label must name a game in My Games, received ${label}`);
  }
  return game;
}

export async function launchGame(stores: Stores, label: string): Promise<void> {
  await stores.launch.launchGame(getGame(stores, label));
  await flushPromises();
}

export function listGameLabels(stores: Stores): string[] {
  return stores.games.state.getState().entries.map(game => game.label);
}

/** The message in the app or the panel. */
export function getMessageText(stores: Stores): string | undefined {
  return stores.messages.state.getState().message?.text;
}

/** The handler of the current message's button, which stays callable after the message is gone. */
export function getMessageAction(stores: Stores, label: string): () => Promise<void> {
  const action = stores.messages.state.getState().message?.action;
  if (action?.label !== label) {
    throw new Error(`the message action must be ${label}, received ${action?.label}`);
  }
  return async () => {
    action.onPress();
    await flushPromises();
  };
}

/** The number of service calls and SQL statements that contain `pattern`. */
export function countCalls(device: FakeDevice, pattern: string): number {
  return device.recorder.calls.filter(call => call.includes(pattern)).length;
}

/** What TypeScript sent to native code for the live session. */
export function getSessionConfig(device: FakeDevice): SessionConfig | undefined {
  return device.durable.getState().session?.config;
}
