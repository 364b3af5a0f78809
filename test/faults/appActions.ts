import { getPackageName } from '../../dev/data/sampleApps';
import { DEFAULT_CROSSHAIR } from '../../src/types/crosshair';
import { getGame, getMessageAction, type TestApp } from '../startStores';
import type { PlayerAction, TapHandler } from './PlayerAction';

const GAME = 'Rune Keep';

async function returnFromSession({ device, stores }: TestApp): Promise<void> {
  await stores.launch.launchGame(getGame(stores, 'Nitro Coast'));
  device.returnToApp();
}

function getLaunchHandler({ stores }: TestApp): TapHandler {
  return () => stores.launch.launchGame(getGame(stores, GAME));
}

export const LAUNCHER_ACTIONS: PlayerAction[] = [
  { name: 'open Add Games', getHandler: app => () => app.stores.picker.openPicker() },
  {
    name: 'save Add Games',
    prepare: ({ stores }) => {
      stores.picker.setSelected([getPackageName('Deep Signal')], true);
      stores.picker.setSelected([getPackageName(GAME)], false);
    },
    getHandler: app => () => app.stores.picker.saveSelection(),
    backgroundStart: 'launcher.describeApps',
  },
  {
    name: 'move a game',
    getHandler: app => () => app.stores.games.moveGame(getGame(app.stores, GAME).id, 0),
  },
  {
    name: 'remove a game',
    getHandler: ({ stores }) => {
      const game = getGame(stores, GAME);
      return () => stores.games.removeGame(game);
    },
  },
  {
    name: 'undo the removal of a game',
    prepare: ({ stores }) => stores.games.removeGame(getGame(stores, GAME)),
    getHandler: app => getMessageAction(app.stores, 'Undo'),
  },
  {
    name: 'launch with Game Mode',
    getHandler: getLaunchHandler,
    backgroundStart: 'UPDATE Session',
  },
  {
    name: 'launch without Game Mode',
    prepare: app => app.stores.settings.saveSettings({ enabled: false, autoEnableOnLaunch: false }),
    getHandler: getLaunchHandler,
    backgroundStart: 'BEGIN',
  },
  {
    name: 'launch with Net Optimizer',
    prepare: app => app.stores.settings.saveSettings({ startsVpn: true }),
    getHandler: getLaunchHandler,
    // The game opens even if the tunnel fails, so the panel's switch is part of the retry.
    getRetryHandler: app => async () => {
      await getLaunchHandler(app)();
      await app.stores.vpn.startTunnel('panel', app.stores.sessions.getSessionId());
    },
    backgroundStart: 'UPDATE Session',
  },
  {
    name: 'launch during another session',
    prepare: returnFromSession,
    getHandler: getLaunchHandler,
    backgroundStart: 'vpnActive = ?',
  },
  {
    name: 'add a shortcut',
    getHandler: app => () => app.stores.shortcuts.pinShortcut(getGame(app.stores, GAME)),
  },
  {
    name: 'tap a shortcut',
    getHandler: app => () => app.device.tapShortcut(getPackageName(GAME)),
    backgroundStart: 'UPDATE Session',
  },
  { name: 'open the history', getHandler: app => () => app.stores.history.openHistory() },
];

export const SETTINGS_ACTIONS: PlayerAction[] = [
  {
    name: 'switch Game Mode off',
    getHandler: app => () => app.stores.settings.saveSettings({ enabled: false }),
  },
  {
    name: 'switch a tool off',
    getHandler: app => () => app.stores.settings.saveTool('haptic', false),
  },
  {
    name: 'switch a running tool off during a session',
    prepare: returnFromSession,
    getHandler: app => () => app.stores.settings.saveTool('meterInfo', false),
  },
  {
    name: 'save the crosshair during a session',
    prepare: returnFromSession,
    getHandler: app => () =>
      app.stores.settings.saveCrosshair({ ...DEFAULT_CROSSHAIR, sizeDp: 40 }),
  },
  {
    name: 'override a tool for a game',
    getHandler: app => () =>
      app.stores.games.saveToolOverrides(getGame(app.stores, GAME).id, { volume: false }),
  },
  {
    name: 'override a level for a game',
    getHandler: app => () =>
      app.stores.games.saveProfile(getGame(app.stores, GAME).id, { volume: 20 }),
  },
  {
    name: 'allow a permission in a dialog',
    scenario: 'empty',
    getHandler: app => () => app.stores.permissions.requestPermission('notifications'),
  },
  {
    name: 'allow a permission on a settings page',
    scenario: 'empty',
    getHandler: app => () => app.stores.permissions.requestPermission('overlay'),
  },
  {
    name: 'open App info',
    getHandler: app => () => app.stores.permissions.openSettings('appDetails'),
  },
  { name: 'share the log', getHandler: app => () => app.stores.diagnostics.shareLog([]) },
  { name: 'clear the log', getHandler: app => () => app.stores.diagnostics.clearLog() },
  {
    name: 'clear all data during a session and a recording',
    prepare: async app => {
      await returnFromSession(app);
      await app.stores.capture.startRecording('app');
    },
    getHandler: app => () => app.stores.app.clearAllData({ deletesCaptures: true }),
  },
];
