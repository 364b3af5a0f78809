import { getMessageAction, launchGame, type TestApp } from '../startStores';
import type { PlayerAction } from './PlayerAction';

const SERVER = { name: 'Router', primary: '192.168.1.1', secondary: null };

async function openPanel({ device, stores }: TestApp): Promise<void> {
  await launchGame(stores, 'Rune Keep');
  device.openPanel();
}

async function selectCustomServer({ stores }: TestApp): Promise<void> {
  await stores.dns.saveProfile('router', SERVER);
  await stores.dns.selectProfile('router');
}

function createPanelAction(name: string, getHandler: PlayerAction['getHandler']): PlayerAction {
  return { name, prepare: openPanel, getHandler };
}

function createFileAction(
  name: string,
  method: 'openCapture' | 'shareCapture' | 'deleteCapture',
): PlayerAction {
  return {
    name,
    getHandler: ({ stores }) => {
      const [capture] = stores.gallery.state.getState().captures;
      return () => stores.gallery[method](capture);
    },
  };
}

export const PANEL_ACTIONS: PlayerAction[] = [
  createPanelAction('open the panel', app => () => app.stores.panel.refreshDeviceState()),
  createPanelAction('expand G-Stats', app => () => app.stores.panel.startSampling(true)),
  createPanelAction('set the brightness', app => () => app.stores.panel.setBrightness(90)),
  createPanelAction('lock the brightness', app => () => app.stores.panel.setBrightnessLocked(true)),
  createPanelAction('set the volume', app => () => app.stores.panel.setVolume(10)),
  createPanelAction('switch haptics off', app => () => app.stores.panel.setHaptics(false)),
  {
    ...createPanelAction(
      'lock touches',
      app => () => app.stores.panel.setSwitch('touchLock', true),
    ),
    backgroundStart: 'UPDATE Session',
  },
  createPanelAction('close the panel', app => () => app.stores.panel.closePanel()),
  {
    name: 'switch Sound Viz on without the audio permission',
    prepare: app => {
      app.device.setPermissions({ recordAudio: false });
      return openPanel(app);
    },
    getHandler: app => () => app.stores.panel.setSwitch('soundViz', true),
  },
  {
    ...createPanelAction('end the session', app => () => app.stores.sessions.endSession()),
    backgroundStart: 'overlay.getEndedSessions',
  },
  {
    name: 'end the session from the notification after a bubble drag',
    prepare: openPanel,
    getHandler: app => () =>
      app.device.overlay.endSession({ reason: 'notification', bubblePosition: { x: 100, y: 62 } }),
    backgroundStart: 'overlay.getEndedSessions',
  },
];

export const DNS_ACTIONS: PlayerAction[] = [
  { name: 'save a server', getHandler: app => () => app.stores.dns.saveProfile('router', SERVER) },
  {
    name: 'select a server while Net Optimizer is on',
    prepare: app => app.stores.vpn.startTunnel('app', null),
    getHandler: app => () => app.stores.dns.selectProfile('google'),
  },
  {
    name: 'delete the selected server',
    prepare: selectCustomServer,
    getHandler: ({ stores }) => {
      const { selectedProfile } = stores.dns.state.getState();
      return () => stores.dns.deleteProfile(selectedProfile);
    },
  },
  {
    name: 'undo the deletion of a server',
    prepare: async app => {
      await selectCustomServer(app);
      await app.stores.dns.deleteProfile(app.stores.dns.state.getState().selectedProfile);
    },
    getHandler: app => getMessageAction(app.stores, 'Undo'),
  },
  { name: 'test the servers', getHandler: app => () => app.stores.dns.testLatency() },
  { name: 'start Net Optimizer', getHandler: app => () => app.stores.vpn.startTunnel('app', null) },
  {
    name: 'stop Net Optimizer',
    prepare: app => app.stores.vpn.startTunnel('app', null),
    getHandler: app => () => app.stores.vpn.stopTunnel(),
  },
];

export const CAPTURE_ACTIONS: PlayerAction[] = [
  {
    name: 'take a screenshot',
    getHandler: app => () => app.stores.capture.takeScreenshot('app'),
    backgroundStart: 'capture.acknowledgeCapture',
  },
  {
    name: 'allow sound and record',
    scenario: 'empty',
    getHandler: app => () => app.stores.capture.startRecording('app', { requestsAudio: true }),
  },
  {
    name: 'stop a recording',
    prepare: app => app.stores.capture.startRecording('app'),
    getHandler: app => () => app.stores.capture.stopRecording(),
    backgroundStart: 'capture.acknowledgeCapture',
  },
  {
    name: 'change a recording option',
    getHandler: app => () => app.stores.settings.saveRecordingOptions({ fps: 30 }),
  },
  { name: 'open the gallery', getHandler: app => () => app.stores.gallery.loadGallery() },
  { name: 'filter the gallery', getHandler: app => () => app.stores.gallery.filterByKind('video') },
  createFileAction('open a capture', 'openCapture'),
  createFileAction('share a capture', 'shareCapture'),
  createFileAction('delete a capture', 'deleteCapture'),
];
