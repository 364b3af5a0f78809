import type { ReactNode } from 'react';
import { PERMISSION_INFO } from '../constants/permissionInfo';
import { COMPACT_FONT_SCALE } from '../constants/theme';
import { usePermission } from '../hooks/usePermission';
import { useStores } from '../hooks/useStores';
import type { Permission } from '../types/permissions';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';

interface PermissionRowProps {
  permission: Permission;
}

/** Requests a missing permission, and opens the settings page of a granted one. */
export function PermissionRow({ permission }: PermissionRowProps): ReactNode {
  const { permissions } = useStores();
  const [isGranted, requestPermission] = usePermission(permission);
  const { icon, label, purpose } = PERMISSION_INFO[permission];
  return (
    <ListRow
      icon={icon}
      title={label}
      description={purpose}
      label={`${label}, ${isGranted ? 'allowed' : 'not allowed'}`}
      onPress={isGranted ? () => permissions.openPermissionSettings(permission) : requestPermission}
      trailing={
        isGranted ? (
          <CheckMark isChecked />
        ) : (
          <AppText variant="label" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Allow
          </AppText>
        )
      }
    />
  );
}
