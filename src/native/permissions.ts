import {
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';
import * as v from 'valibot';
import type { PermissionService } from '../services/PermissionService';
import { permissionStatusSchema, type RuntimePermission } from '../types/permissions';
import NativePermissions from './specs/NativePermissions';

async function showDialog(permission: RuntimePermission): Promise<PermissionStatus> {
  return permission === 'notifications'
    ? (await requestNotifications()).status
    : request(PERMISSIONS.ANDROID.RECORD_AUDIO);
}

export const permissions: PermissionService = {
  getStatus: async () => v.parse(permissionStatusSchema, await NativePermissions.getStatus()),
  openSettings: page => NativePermissions.openSettings(page),
  requestPermission: async permission => {
    const status = await showDialog(permission);
    return status === 'granted' || status === 'denied' ? status : 'blocked';
  },
  requestAudioOverGame: () => NativePermissions.requestAudioOverGame(),
  requestAppVisibility: () => NativePermissions.requestAppVisibility(),
};
