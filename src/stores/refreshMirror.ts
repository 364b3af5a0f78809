import type { StoreApi } from 'zustand';

/**
 * Copies native state into `mirror`. If an event changes `key` during the read, the event wins,
 * because the result of the read can be older and no later event would correct it.
 */
export async function refreshMirror<State>(
  mirror: StoreApi<State>,
  key: keyof State,
  readState: () => Promise<Partial<State>>,
): Promise<void> {
  const valueBeforeRead = mirror.getState()[key];
  const state = await readState();
  if (mirror.getState()[key] === valueBeforeRead) {
    mirror.setState(state);
  }
}
