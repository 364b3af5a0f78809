import type { ReactNode } from 'react';
import { useSetting } from '../hooks/useSetting';
import type { Permission } from '../types/permissions';
import type { ListRowProps } from './ListRow';
import { PermissionHint } from './PermissionHint';
import { ToggleRow } from './ToggleRow';

interface SettingToggleRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'description'> {
  setting: 'autoEnableOnLaunch' | 'diagnosticsOn' | 'doNotDisturb' | 'hapticOn' | 'startsVpn';
  /** The switch is on while the setting is false. */
  isInverted?: boolean;
  /** Offered below the row while the switch is on. */
  requiredPermission?: Permission;
}

export function SettingToggleRow({
  setting,
  isInverted = false,
  requiredPermission,
  ...rowProps
}: SettingToggleRowProps): ReactNode {
  const [value, saveValue] = useSetting(setting);
  const isOn = value !== isInverted;
  return (
    <>
      <ToggleRow {...rowProps} isOn={isOn} onChange={() => saveValue(!value)} />
      {isOn && requiredPermission && <PermissionHint permission={requiredPermission} />}
    </>
  );
}
