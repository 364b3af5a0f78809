import { getModel, getSystemVersion, getTotalMemory, getVersion } from 'react-native-device-info';
import Share from 'react-native-share';
import type { DeviceService } from '../services/DeviceService';

export const device: DeviceService = {
  describeDevice: async () => ({
    appVersion: getVersion(),
    model: getModel(),
    androidVersion: getSystemVersion(),
    totalRamBytes: await getTotalMemory(),
  }),
  shareText: async text => {
    await Share.open({ message: text, failOnCancel: false });
  },
};
