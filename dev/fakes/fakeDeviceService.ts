import { version } from '../../package.json';
import type { DeviceService } from '../../src/services/DeviceService';
import type { DeviceStores } from './deviceState';
import { showDialog } from './support';

export function createFakeDeviceService(device: DeviceStores): DeviceService {
  return {
    describeDevice: async () => ({
      appVersion: version,
      model: 'Simulated phone',
      androidVersion: '16',
      totalRamBytes: 8 * 2 ** 30,
    }),
    shareText: async text => {
      await showDialog(device, { title: 'Share', text, acceptLabel: 'Done' });
    },
  };
}
