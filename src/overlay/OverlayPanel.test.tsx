import { screen } from '@testing-library/react-native';
import {
  getControl,
  listControlLabels,
  pressButton,
  pressControl,
  setSlider,
} from '../../test/controls';
import { renderPanel, runAndSettle } from '../../test/renderApp';
import { getGame, getSessionConfig, launchGame, startStores } from '../../test/startStores';
import { TOOL_INFO } from '../constants/toolInfo';
import { DEFAULT_CROSSHAIR } from '../types/crosshair';
import { TOOL_KEYS } from '../types/tools';

const NO_TOOLS = Object.fromEntries(TOOL_KEYS.map(key => [key, false]));

let device;
let stores;

beforeEach(async () => {
  ({ device, stores } = await startStores('unplayed'));
});

async function openPanel() {
  await launchGame(stores, 'Rune Keep');
  await renderPanel({ device, stores });
}

describe('tools', () => {
  test('with every tool off, only the session controls remain', async () => {
    await stores.settings.saveSettings({ tools: NO_TOOLS, showsStatsCard: true });
    await openPanel();
    expect(listControlLabels('button')).toEqual(['Idle', 'Close panel', 'End session']);
    expect(listControlLabels('switch')).toEqual([]);
    expect(screen.queryByLabelText(/Brightness|Volume/)).toBeNull();
  });

  test('the overrides of the game decide before the global toggles', async () => {
    await stores.settings.saveSettings({ tools: { ...NO_TOOLS, haptic: true, crosshair: true } });
    await stores.games.saveToolOverrides(getGame(stores, 'Rune Keep').id, {
      haptic: false,
      touchLock: true,
    });
    await openPanel();
    expect(listControlLabels('switch')).toEqual(['Crosshair', 'Touch Lock']);
  });

  test('acceptance 6 - the crosshair switch shows a centered red circle of 24 dp', async () => {
    const color = '#ff453a';
    await stores.settings.saveCrosshair({
      ...DEFAULT_CROSSHAIR,
      style: 'circle',
      color,
      sizeDp: 24,
    });
    await openPanel();
    await pressControl('switch', 'Crosshair');
    expect(getControl('switch', 'Crosshair')).toBeChecked();
    expect(getSessionConfig(device).preferences.crosshair).toMatchObject({
      shapes: expect.arrayContaining([{ type: 'ring', radius: 11, strokeWidth: 2, color }]),
      offsetX: 0,
      offsetY: 0,
    });
  });

  test('acceptance 7 - the session is touch locked until native code reports the hold', async () => {
    const listLocks = () => device.driver.execute('SELECT touchLocked FROM Session');
    await openPanel();
    await pressControl('switch', 'Touch Lock');
    expect(await listLocks()).toEqual([{ touchLocked: 1 }]);
    await runAndSettle(() => device.overlay.setSwitch('touchLock', false));
    expect(await listLocks()).toEqual([{ touchLocked: 0 }]);
  });

  test('the next session starts with the HUD layers of this one', async () => {
    await openPanel();
    await pressControl('switch', 'Meter Info');
    await pressControl('switch', 'Sound Viz');
    await runAndSettle(() => launchGame(stores, 'Nitro Coast'));
    expect(getSessionConfig(device).hudLayers).toEqual({
      meterInfo: false,
      crosshair: false,
      soundViz: true,
    });
  });

  test('Sound Viz stays off and says why when the audio permission is denied', async () => {
    device.setPermissions({ recordAudio: false });
    await openPanel();
    await pressControl('switch', 'Sound Viz');
    await runAndSettle(() => device.answerDialog(false));
    expect(stores.sessions.getSession().switches.soundViz).toBe(false);
    expect(device.screen.getState().hudMessage).toContain('needs the audio permission');
  });

  test('Idle requests idle mode', async () => {
    const setSwitch = jest.spyOn(device.services.overlay, 'setSwitch');
    await openPanel();
    await pressButton('Idle');
    expect(setSwitch.mock.calls).toEqual([['idleMode', true]]);
  });

  test('Net Optimizer starts a tunnel that the session owns', async () => {
    const startTunnel = jest.spyOn(device.services.vpn, 'startTunnel');
    await openPanel();
    await pressControl('switch', 'Net Optimizer');
    expect(startTunnel.mock.calls).toMatchObject([
      [{ name: 'Cloudflare' }, getSessionConfig(device).sessionId],
    ]);
  });

  test('Record explains the audio permission, then requests it over the game', async () => {
    device.setPermissions({ recordAudio: false });
    await openPanel();
    await pressButton('Record');
    await pressButton('Allow sound');
    expect(device.recorder.serviceCalls).toContain('permissions.requestAudioOverGame');
  });

  test('a recording shows its length on Stop and disables Screenshot', async () => {
    await openPanel();
    await pressButton('Record');
    await runAndSettle(() => device.answerDialog(true));
    await runAndSettle(() => device.openPanel());
    await runAndSettle(() => device.capture.advanceRecording(75));
    expect(getControl('button', 'Stop 1:15')).toBeEnabled();
    expect(getControl('button', 'Screenshot')).toBeDisabled();
  });
});

describe('system settings', () => {
  test('acceptance 8 - End session hands a brightness of 90 back to native code to restore', async () => {
    const setBrightness = jest.spyOn(device.services.settingsControl, 'setBrightness');
    const endSession = jest.spyOn(device.services.overlay, 'endSession');
    await openPanel();
    await setSlider('Brightness', 90);
    await pressButton('End session');
    expect(setBrightness.mock.calls).toEqual([[90]]);
    expect(endSession).toHaveBeenCalledTimes(1);
  });

  test.each([
    [true, 'Lock brightness'],
    [false, TOOL_INFO.brightnessLock.label],
  ])('with the slider offered: %s, "%s" locks the brightness', async (hasSlider, label) => {
    await stores.settings.saveTool('brightness', hasSlider);
    await openPanel();
    await pressControl('switch', label);
    expect(getControl('switch', label)).toBeChecked();
  });

  test('a refused change returns the slider to the system value', async () => {
    device.recorder.faults = { 'settingsControl.setVolume': 'UNKNOWN' };
    await openPanel();
    await setSlider('Volume', 90);
    expect(screen.getByLabelText('Volume')).toHaveAccessibilityValue({ now: 55 });
  });

  test('without write-settings, brightness is disabled until Grant succeeds', async () => {
    device.setPermissions({ writeSettings: false });
    await openPanel();
    expect(screen.getByLabelText('Brightness')).toBeDisabled();
    await pressButton('Grant');
    await runAndSettle(() => device.answerDialog(true));
    await runAndSettle(() => device.openPanel());
    expect(screen.getByLabelText('Brightness')).toBeEnabled();
  });

  test('without write-settings, Haptic names the missing permission', async () => {
    device.setPermissions({ writeSettings: false });
    await openPanel();
    await pressControl('switch', 'Haptic');
    expect(screen.getByText(/Modify system settings/)).toBeOnTheScreen();
  });

  test('an unreadable level shows N/A', async () => {
    device.durable.setState(({ system }) => ({ system: { ...system, volume: null } }));
    await openPanel();
    expect(screen.getByText('Volume N/A')).toBeOnTheScreen();
  });
});
