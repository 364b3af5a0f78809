import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<Toggle isOn={isOn} />}
    />
  );
}
