import type { ShortcutService } from '../../src/services/ShortcutService';
import type { DeviceStores } from './deviceState';
import { requireApp, showDialog } from './support';

export function createFakeShortcuts(device: DeviceStores): ShortcutService {
  const { durable } = device;
  return {
    pinShortcut: async (packageName, label) => {
      requireApp(device, packageName);
      showDialog(device, {
        title: 'Add to Home screen?',
        text: label,
        acceptLabel: 'Add',
        declineLabel: 'Cancel',
        onAccept: () =>
          durable.setState(({ pinnedPackages }) => ({
            pinnedPackages: [...new Set([...pinnedPackages, packageName])],
          })),
      });
    },
    takeLaunchRequest: async () => {
      const { launchRequest } = durable.getState();
      durable.setState({ launchRequest: null });
      return launchRequest;
    },
    onLaunchRequested: listener =>
      durable.subscribe(({ launchRequest }, previous) => {
        if (launchRequest !== null && previous.launchRequest === null) {
          listener();
        }
      }),
  };
}
