import type { ReactNode } from 'react';
import type { IconName } from '../../types/iconName';
import { OverrideRow } from './OverrideRow';

const SEGMENTS = [
  { value: true, label: 'On' },
  { value: false, label: 'Off' },
];

interface SwitchOverrideRowProps {
  icon: IconName;
  label: string;
  override: boolean | undefined;
  isOn: boolean;
  onChange: (override: boolean | undefined) => void;
}

export function SwitchOverrideRow({ isOn, ...rowProps }: SwitchOverrideRowProps): ReactNode {
  return <OverrideRow {...rowProps} segments={SEGMENTS} appliedText={isOn ? 'on' : 'off'} />;
}
