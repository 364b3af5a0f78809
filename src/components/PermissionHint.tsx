import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PERMISSION_INFO } from '../constants/permissionInfo';
import { usePermission } from '../hooks/usePermission';
import type { Permission } from '../types/permissions';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layoutStyles';
import { TextButton } from './TextButton';

interface PermissionHintProps {
  permission: Permission;
}

/** Says that the setting above it waits for `permission`. Renders nothing once it is granted. */
export function PermissionHint({ permission }: PermissionHintProps): ReactNode {
  const [isGranted, requestPermission] = usePermission(permission);
  if (isGranted) {
    return null;
  }
  return (
    <View style={layout.row}>
      <Icon name="alert-outline" color="warning" />
      <AppText variant="detail" color="warning" style={layout.fill}>
        Needs “{PERMISSION_INFO[permission].label}”
      </AppText>
      <TextButton label="Grant" onPress={requestPermission} />
    </View>
  );
}
