import type { Tour } from './Tour';

export const CAPTURE_TOURS: Tour[] = [
  {
    name: 'capture',
    scenario: 'empty',
    run: async (phone, visitState) => {
      await phone.setFaults({ 'FROM CaptureFile': 'UNKNOWN' });
      await phone.tapControl('tab', 'Capture');
      await visitState('error');
      await phone.setFaults({});
      await phone.tapButtons('Retry');
      await visitState('empty');
      await phone.tapButtons('Record');
      await visitState('audio-prompt');
      await phone.tapButtons('Record without sound');
      await phone.answerDialog('Start now');
      await phone.runOnDevice(device => device.capture.advanceRecording(161));
      await visitState('recording');
      await phone.runOnDevice(device => device.capture.stopRecording('lowStorage'));
      await visitState('stopped');
    },
  },
  {
    name: 'gallery',
    scenario: 'library',
    run: async (phone, visitState) => {
      await phone.tapControl('tab', 'Capture');
      await visitState('list');
      await phone.tapButtons(/^Menu for video/);
      await visitState('menu');
      await phone.tapButtons('Delete');
      await visitState('delete');
    },
  },
];
