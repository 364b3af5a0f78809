import { getMessageAction, getMessageText, startStores } from '../../test/startStores';
import { DNS_TIMEOUT_MS } from '../constants/limits';

const SERVER = { name: 'Router', primary: '192.168.1.1', secondary: null };

let stores;

beforeEach(async () => {
  ({ stores } = await startStores('empty'));
  await stores.dns.saveProfile('router', SERVER);
  await stores.dns.selectProfile('router');
});

function getSelectedProfile() {
  return stores.dns.state.getState().selectedProfile;
}

async function runLatencyTest() {
  stores.dns.testLatency();
  await jest.advanceTimersByTimeAsync(DNS_TIMEOUT_MS);
}

test('renaming a profile keeps its latency', async () => {
  await runLatencyTest();
  await stores.dns.saveProfile('router', { ...SERVER, name: 'Home' });
  expect(getSelectedProfile().lastLatencyMs).toBe(37);
});

test('changing the primary address discards the latency', async () => {
  await runLatencyTest();
  await stores.dns.saveProfile('router', { ...SERVER, primary: '10.0.0.1' });
  expect(getSelectedProfile().lastLatencyMs).toBeNull();
});

test('an address that changes during a test does not get the latency of the old one', async () => {
  stores.dns.testLatency();
  await stores.dns.saveProfile('router', { ...SERVER, primary: '10.0.0.1' });
  await jest.advanceTimersByTimeAsync(DNS_TIMEOUT_MS);
  expect(getSelectedProfile().lastLatencyMs).toBeNull();
});

test('Undo restores a deleted profile with its latency and selection', async () => {
  await runLatencyTest();
  const profile = getSelectedProfile();
  await stores.dns.deleteProfile(profile);
  await getMessageAction(stores, 'Undo')();
  expect(getSelectedProfile()).toEqual(profile);
});

test('Undo of an unselected profile leaves the selection', async () => {
  await stores.dns.selectProfile('quad9');
  await stores.dns.deleteProfile(stores.dns.state.getState().profiles.at(-1));
  await getMessageAction(stores, 'Undo')();
  expect(getSelectedProfile().name).toBe('Quad9');
});

test('Undo explains that a new profile has taken the name', async () => {
  await stores.dns.deleteProfile(getSelectedProfile());
  await stores.dns.saveProfile('other', { ...SERVER, name: 'ROUTER' });
  await getMessageAction(stores, 'Undo')();
  expect(getMessageText(stores)).toBe('Couldn’t undo: another server is now named Router.');
});
