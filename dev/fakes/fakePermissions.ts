import { PERMISSION_INFO } from '../../src/constants/permissionInfo';
import type { PermissionService } from '../../src/services/PermissionService';
import type { Permission, RuntimePermission, SettingsPage } from '../../src/types/permissions';
import type { DeviceStores, SystemDialog } from './deviceState';
import { showDialog } from './support';

export function createFakePermissions(device: DeviceStores): PermissionService {
  const { durable } = device;

  function grantPermission(permission: Permission): void {
    durable.setState(({ permissions }) => ({
      permissions: { ...permissions, [permission]: true },
    }));
  }

  function describePage(page: SettingsPage): Pick<SystemDialog, 'text' | 'onAccept'> {
    switch (page) {
      case 'appDetails':
        return {
          text: 'Get the list of installed apps',
          onAccept: () => durable.setState({ isAppListVisible: true }),
        };
      case 'network':
        return {
          text: 'Automatic Private DNS',
          onAccept: () => durable.setState({ privateDnsHost: null }),
        };
      default:
        return describeGrant(page);
    }
  }

  async function requestRuntimePermission(permission: RuntimePermission): Promise<boolean> {
    return (
      durable.getState().permissions[permission] ||
      showDialog(device, {
        title: 'Allow Quickslot access?',
        acceptLabel: 'Allow',
        declineLabel: 'Don’t allow',
        ...describeGrant(permission),
      })
    );
  }

  function describeGrant(permission: Permission): Pick<SystemDialog, 'text' | 'onAccept'> {
    return { text: PERMISSION_INFO[permission].label, onAccept: () => grantPermission(permission) };
  }

  return {
    getStatus: async () => durable.getState().permissions,
    openSettings: async page => {
      showDialog(device, {
        title: 'Android settings',
        acceptLabel: 'Allow',
        declineLabel: 'Go back',
        ...describePage(page),
      });
    },
    requestPermission: async permission =>
      (await requestRuntimePermission(permission)) ? 'granted' : 'denied',
    requestAudioOverGame: () => requestRuntimePermission('recordAudio'),
    requestAppVisibility: async () => durable.getState().isAppListVisible,
  };
}
