import type { Tour } from './Tour';

export const GAME_MODE_TOURS: Tour[] = [
  {
    name: 'game-mode',
    scenario: 'empty',
    run: async (phone, visitState) => {
      await phone.tapControl('tab', 'Game Mode');
      await visitState('off');
      for (const name of ['Rotation Lock', 'Sound Viz', 'Haptic', 'Set volume', 'Game Mode']) {
        await phone.tapControl('switch', name);
      }
      await visitState('on');
      await phone.tapControl('switch', 'Set brightness');
      await phone.tapControl('switch', 'Do Not Disturb');
      await visitState('needs-permissions');
      await phone.tapButtons(/^Crosshair,/);
      await phone.tapControl('radio', 'Red');
      await phone.tapControl('radio', 'Circle');
      await visitState('crosshair');
      await phone.setSlider('Offset X', 120);
      await phone.tapButtons('Move up 1 dp');
      await visitState('crosshair-offset');
    },
  },
  {
    name: 'profile',
    scenario: 'library',
    run: async (phone, visitState) => {
      await phone.tapButtons('Menu for Ember Strike', 'Per-game settings');
      await phone.tapControl('radio', 'Do Not Disturb: On');
      await phone.tapControl('radio', 'Brightness: Set');
      await visitState('start');
      await phone.tapControl('radio', 'Touch Lock: Off');
      await visitState('tools');
      await phone.tapControl('switch', 'No overlay');
      await visitState('no-overlay');
    },
  },
  {
    name: 'panel',
    scenario: 'library',
    run: async (phone, visitState) => {
      await phone.openPanel();
      await visitState('default');
      for (const name of ['Lock brightness', 'Crosshair', 'Sound Viz', 'G-Stats']) {
        await phone.tapControl('switch', name);
      }
      await visitState('stats');
      await phone.changeDevice({ isAirplaneMode: true });
      await phone.runOnDevice(device =>
        device.setPermissions({ writeSettings: false, recordAudio: false }),
      );
      await phone.tapControl('switch', 'Haptic');
      await visitState('offline-and-denied');
      await phone.tapButtons('Close panel', 'Open game tools', 'Record');
      await visitState('audio-prompt');
      await phone.tapButtons('Allow sound');
      await phone.answerDialog('Allow');
      await phone.answerDialog('Start now');
      await visitState('closed');
      await phone.tapButtons('Open game tools');
      await visitState('recording');
    },
  },
  {
    name: 'settings',
    scenario: 'library',
    run: async (phone, visitState) => {
      await phone.runOnDevice(device => device.setPermissions({ doNotDisturb: false }));
      await phone.tapControl('tab', 'Settings');
      await visitState('top');
      await phone.tapButtons('Diagnostics log');
      await visitState('log-empty');
      await phone.tapButtons('Back');
      await visitState('bottom');
      await phone.tapControl('tab', 'Games');
      await phone.tapButtons('Play', 'Leave game', 'End session');
      await phone.openFromTab('Settings', 'Diagnostics log');
      await visitState('log');
      await phone.tapButtons('Back', 'About');
      await visitState('about');
      await phone.tapButtons('Back', 'Clear all data');
      await visitState('clear-data');
    },
  },
];
