import { useStore } from 'zustand';
import type { Permission } from '../types/permissions';
import { useStores } from './useStores';

/** Whether `permission` is granted, and the function that requests it. */
export function usePermission(permission: Permission): [boolean, () => Promise<void>] {
  const { permissions } = useStores();
  const isGranted = useStore(permissions.state, status => status[permission]);
  return [isGranted, () => permissions.requestPermission(permission)];
}
