import { createStore } from 'zustand';
import { refreshMirror } from './refreshMirror';

async function refreshDuringEvent(event) {
  const mirror = createStore(() => ({ status: 'idle', seconds: 0 }));
  const refresh = refreshMirror(mirror, 'status', async () => ({ status: 'starting' }));
  mirror.setState(event);
  await refresh;
  return mirror.getState().status;
}

test('discards a read when an event changes the key first', async () => {
  expect(await refreshDuringEvent({ status: 'recording' })).toBe('recording');
});

test('applies a read when an event changes only another field', async () => {
  expect(await refreshDuringEvent({ seconds: 1 })).toBe('starting');
});
