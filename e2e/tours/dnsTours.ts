import type { Tour } from './Tour';

export const DNS_TOURS: Tour[] = [
  {
    name: 'dns',
    scenario: 'library',
    run: async (phone, visitState) => {
      await phone.openFromTab('Game Mode', /^DNS,/);
      await visitState('untested');
      await phone.tapButtons('Test');
      await phone.tapControl('switch', 'Net Optimizer');
      await phone.answerDialog('OK');
      await phone.getText('Fastest').waitFor();
      await visitState('on');
      await phone.tapButtons('Add custom server');
      await phone.getControl('textbox', 'Name').fill('Living room Pi-hole (upstairs)');
      await phone.getControl('textbox', 'Primary address').fill('300.1.1.1');
      await visitState('form-error');
      await phone.getControl('textbox', 'Primary address').fill('198.51.100.7');
      await phone.tapButtons('Save', 'Test');
      await visitState('testing');
      await phone.getText('Timeout').scrollIntoViewIfNeeded();
      await visitState('timeout');
      await phone.tapButtons(/^Edit Living room/);
      await visitState('form-edit');
    },
  },
  {
    name: 'dns-conflict',
    scenario: 'library',
    run: async (phone, visitState) => {
      await phone.changeDevice({ isOtherVpnActive: true });
      await phone.openFromTab('Game Mode', /^DNS,/);
      await phone.tapControl('switch', 'Net Optimizer');
      await phone.runOnDevice(device => device.vpn.stopTunnel('serverUnreachable'));
      await visitState('other-vpn');
      await phone.changeDevice({ isOtherVpnActive: false, privateDnsHost: 'dns.example' });
      await phone.tapControl('switch', 'Net Optimizer');
      await visitState('private-dns');
    },
  },
];
