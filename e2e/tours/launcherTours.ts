import type { Tour } from './Tour';

export const LAUNCHER_TOURS: Tour[] = [
  {
    name: 'first-run',
    scenario: 'fresh',
    run: async (phone, visitState) => {
      await visitState('onboarding');
      await phone.tapButtons('Continue');
      await visitState('home-empty');
      await phone.tapButtons('Add Games');
      await phone.tapControl('checkbox', 'Ember Strike');
      await phone.tapControl('checkbox', 'Café Légende');
      await visitState('picker');
      await phone.getControl('searchbox', 'Search apps').fill('chess');
      await visitState('picker-no-match');
      await phone.tapButtons('Back');
      await visitState('picker-discard');
      await phone.tapButtons('Keep editing', 'Save');
      await visitState('home-unplayed');
      await phone.tapButtons('Ember Strike');
      await visitState('overlay-prompt');
      await phone.tapButtons('Grant');
      await phone.answerDialog('Go back');
      await visitState('overlay-prompt-help');
      await phone.tapButtons('Grant');
      await phone.answerDialog('Allow');
      await visitState('permission-offer');
    },
  },
  {
    name: 'picker',
    scenario: 'empty',
    run: async (phone, visitState) => {
      await phone.setFaults({ 'launcher.listApps': 'hang' });
      await phone.tapButtons('Add Games');
      await visitState('loading');
      await phone.setFaults({ 'launcher.listApps': 'UNKNOWN' });
      await phone.tapButtons('Back', 'Add Games');
      await visitState('error');
      await phone.setFaults({ 'launcher.listApps': 'VISIBILITY_DENIED' });
      await phone.tapButtons('Retry');
      await visitState('denied');
    },
  },
  {
    name: 'home',
    scenario: 'library',
    run: async (phone, visitState) => {
      await visitState('library');
      await phone.tapButtons('Menu for Nitro Coast');
      await visitState('menu');
      await phone.tapButtons('Remove');
      await visitState('undo');
      await phone.runOnDevice(device => device.uninstallApp('com.example.runekeep'));
      await phone.tapButtons('Rune Keep');
      await visitState('missing');
      await phone.tapButtons('Play', 'Leave game');
      await visitState('live-session');
      await phone.tapButtons('End session');
      await phone.runOnDevice(device =>
        device.setPermissions({ overlay: false, isLowRamDevice: true }),
      );
      await phone.tapButtons('Play');
      await visitState('overlay-unavailable');
    },
  },
  {
    name: 'history',
    scenario: 'library',
    run: async (phone, visitState) => {
      await phone.tapButtons(/^Last 7 days/);
      await visitState('week');
      await phone.page.getByTestId('session-row').first().click();
      await visitState('session');
      await phone.openScenario('unplayed');
      await phone.setFaults({ captureCount: 'UNKNOWN' });
      await phone.tapButtons(/^Last 7 days/);
      await visitState('error');
      await phone.setFaults({});
      await phone.tapButtons('Retry');
      await visitState('empty');
    },
  },
  {
    name: 'startup',
    scenario: 'empty',
    run: async (phone, visitState) => {
      await phone.openScenario('empty', { fail: 'database.openDatabase' });
      await visitState('error');
      await phone.setFaults({});
      await phone.runOnDevice(device => device.driver.execute('PRAGMA user_version = 99'));
      await phone.tapButtons('Retry');
      await visitState('newer-database');
    },
  },
  {
    name: 'long-names',
    scenario: 'longNames',
    run: async (phone, visitState) => {
      await visitState('home');
      await phone.tapButtons('Add Games');
      await visitState('picker');
      await phone.tapButtons('Back', /^Last 7 days/);
      await visitState('history');
      await phone.tapButtons('Back', /^Menu for Chronicles/);
      await visitState('menu');
      await phone.tapButtons('Per-game settings', 'Back');
      await phone.tapControl('tab', 'Capture');
      await phone.tapControl('radio', 'Show: Videos');
      await visitState('gallery');
      await phone.tapControl('tab', 'Games');
      await phone.openPanel();
      await visitState('panel');
    },
  },
];
