import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  doublePressButton,
  getControl,
  listControlLabels,
  pressAndroidBack,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/controls';
import { renderScenario, runAndSettle } from '../../../test/renderApp';
import { DNS_TIMEOUT_MS } from '../../constants/limits';

const PRESET_NAMES = ['Cloudflare', 'Google', 'Quad9', 'OpenDNS'];

let device;

beforeEach(async () => {
  ({ device } = await renderScenario('empty'));
  await pressControl('tab', 'Game Mode');
  await pressButton(/^DNS, /);
});

describe('Net Optimizer', () => {
  test('acceptance 10 - declined consent returns the switch to off with a message', async () => {
    await pressControl('switch', 'Net Optimizer');
    await runAndSettle(() => device.answerDialog(false));
    expect(getControl('switch', 'Net Optimizer')).not.toBeChecked();
    expect(screen.getByText('VPN permission needed')).toBeOnTheScreen();
  });

  test('a running tunnel shows the selected server and its lookup count', async () => {
    await pressControl('radio', 'Quad9');
    await pressControl('switch', 'Net Optimizer');
    await runAndSettle(() => device.answerDialog(true));
    expect(screen.getByText('On · Quad9 · 128 lookups')).toBeOnTheScreen();
  });

  test.each([
    [{ privateDnsHost: 'dns.example.com' }, /Private DNS overrides/],
    [{ isOtherVpnActive: true }, /Another VPN is connected/],
  ])('the conflict %j is explained when the screen opens', async (conflict, expectedText) => {
    await pressButton('Back');
    device.durable.setState(conflict);
    await pressButton(/^DNS, /);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Test', () => {
  async function runLatencyTest(dnsLatenciesMs, durationMs = DNS_TIMEOUT_MS) {
    device.durable.setState({ dnsLatenciesMs });
    await pressButton('Test');
    await runAndSettle(() => {}, durationMs);
  }

  test('shows a result while another server is still being measured', async () => {
    await runLatencyTest({ '8.8.8.8': 9 }, 100);
    expect(getControl('radio', 'Google')).toHaveTextContent(/9 ms/);
    expect(screen.getByLabelText('Testing Quad9')).toBeOnTheScreen();
  });

  test('marks the fastest of the servers that answered', async () => {
    await runLatencyTest({ '1.1.1.1': 30, '8.8.8.8': 9 });
    expect(screen.getByHintText('Fastest, 9 ms')).toHaveAccessibleName('Google');
  });

  test.each([
    [{ '8.8.8.8': 9, network: 40 }, /Google is faster at 9 ms/],
    [{ '8.8.8.8': 9, network: 9 }, /no faster here/],
    [{ network: 9 }, /None of these servers answered/],
  ])('compares the latencies %j as %s', async (latenciesMs, expectedText) => {
    await runLatencyTest(latenciesMs);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says that the phone is offline', async () => {
    device.durable.setState({ isAirplaneMode: true });
    await pressButton('Test');
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });
});

describe('custom server form', () => {
  beforeEach(async () => {
    await pressButton('Add custom server');
    await typeText('Name', 'Router');
  });

  async function saveAddress(address) {
    await typeText('Primary address', address);
    await pressButton('Save');
  }

  test('acceptance 9 - 300.1.1.1 shows an error and is not saved', async () => {
    await saveAddress('300.1.1.1');
    expect(screen.getByText('Each number must be from 0 to 255.')).toBeOnTheScreen();
    expect(await device.driver.execute('SELECT * FROM DnsProfile WHERE NOT isPreset')).toEqual([]);
  });

  test('an incomplete address shows its error only after Save', async () => {
    await typeText('Primary address', '192.168');
    expect(screen.queryByText(/Enter four numbers/)).toBeNull();
    await pressButton('Save');
    expect(screen.getByText(/Enter four numbers/)).toBeOnTheScreen();
  });

  test('the name of a preset is refused in any case', async () => {
    await typeText('Name', 'google');
    expect(screen.getByText('Another server has this name.')).toBeOnTheScreen();
  });

  test('a double tap on Save adds one server', async () => {
    await typeText('Primary address', '192.168.1.1');
    await doublePressButton('Save');
    expect(listControlLabels('radio')).toEqual([...PRESET_NAMES, 'Router']);
  });

  test('an edit keeps the name and stores the normalized address', async () => {
    await saveAddress('192.168.1.1');
    await pressButton('Edit Router');
    await saveAddress(' 10,0,0,1 ');
    expect(getControl('radio', 'Router')).toHaveTextContent(/10\.0\.0\.1/);
  });

  test('deleting the selected server selects the first preset', async () => {
    await saveAddress('192.168.1.1');
    await pressControl('radio', 'Router');
    await pressButton('Edit Router');
    await pressButton('Delete');
    expect(listControlLabels('radio', { checked: true })).toEqual(['Cloudflare']);
  });

  test('a failed Save keeps the typed text', async () => {
    device.recorder.faults = { 'INTO DnsProfile': 'UNKNOWN' };
    await saveAddress('192.168.1.1');
    expect(screen.getByLabelText('Primary address')).toHaveDisplayValue('192.168.1.1');
  });

  test('a failed Save closes the keyboard that would cover its message', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    device.recorder.faults = { 'INTO DnsProfile': 'UNKNOWN' };
    await saveAddress('192.168.1.1');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('the discard dialog hides the form from screen readers', async () => {
    await pressAndroidBack();
    expect(screen.queryByLabelText('Primary address')).toBeNull();
  });

  test('Android Back asks, then closes the sheet and not the screen', async () => {
    await pressAndroidBack();
    await pressButton('Discard');
    expect(listControlLabels('radio')).toEqual(PRESET_NAMES);
  });
});
