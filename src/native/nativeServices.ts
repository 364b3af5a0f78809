import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../services/Services';
import { capture } from './capture';
import { database } from './database';
import { device } from './device';
import { launcher } from './launcher';
import { mediaLibrary } from './mediaLibrary';
import { overlay } from './overlay';
import { permissions } from './permissions';
import { settingsControl } from './settingsControl';
import { shortcuts } from './shortcuts';
import { stats } from './stats';
import { surface } from './surface';
import { vpn } from './vpn';

export const nativeServices: Services = {
  capture,
  database,
  device,
  keyValue: createAsyncStorage('flags'),
  launcher,
  mediaLibrary,
  overlay,
  permissions,
  settingsControl,
  shortcuts,
  stats,
  surface,
  vpn,
};
