import {
  acceptDialogs,
  countCalls,
  flushPromises,
  getMessageText,
  startStores,
} from '../../test/startStores';

let device;
let stores;

beforeEach(async () => {
  ({ device, stores } = await startStores('empty'));
});

function startTunnel() {
  return acceptDialogs(device, stores.vpn.startTunnel('app', null));
}

test.each([
  ['PRIVATE_DNS_STRICT', 'Private DNS overrides Net Optimizer'],
  ['SERVER_UNREACHABLE', 'isn’t answering'],
  ['OFFLINE', 'You’re offline'],
  ['CONSENT_TIMEOUT', 'didn’t show its permission dialog'],
  ['SERVICE_FAILED', 'Couldn’t start Net Optimizer'],
])('a start that fails with %s says "%s"', async (code, expectedText) => {
  device.recorder.faults = { 'vpn.startTunnel': code };
  await startTunnel();
  expect(getMessageText(stores)).toContain(expectedText);
});

test('a start that another VPN prevents names that cause', async () => {
  device.durable.setState({ isOtherVpnActive: true });
  await startTunnel();
  expect(getMessageText(stores)).toMatch(/^VPN permission needed\. Another VPN is connected/);
});

test('switching off while the tunnel connects reports no failure', async () => {
  const start = stores.vpn.startTunnel('app', null);
  await flushPromises();
  await stores.vpn.stopTunnel();
  await acceptDialogs(device, start);
  expect(stores.vpn.state.getState().status).toBe('off');
  expect(getMessageText(stores)).toBeUndefined();
});

test('selecting another profile changes the server without a restart', async () => {
  const setServer = jest.spyOn(device.services.vpn, 'setServer');
  await startTunnel();
  await stores.dns.selectProfile('google');
  expect(setServer.mock.calls).toEqual([
    [{ name: 'Google', primary: '8.8.8.8', secondary: '8.8.4.4' }],
  ]);
  expect(countCalls(device, 'vpn.startTunnel')).toBe(1);
});

test.each([
  ['revoked', 'another VPN took over'],
  ['serverUnreachable', 'the server stopped answering'],
  ['failed', 'stopped unexpectedly'],
])('a stop with reason %s says "%s"', async (reason, expectedText) => {
  await startTunnel();
  device.vpn.stopTunnel(reason);
  expect(getMessageText(stores)).toContain(expectedText);
});

test.each(['user', 'sessionEnded'])('a stop with reason %s shows no message', async reason => {
  await startTunnel();
  device.vpn.stopTunnel(reason);
  expect(getMessageText(stores)).toBeUndefined();
});
