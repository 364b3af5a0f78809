import type { ReactNode } from 'react';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
}

export function CheckMark({ isChecked }: CheckMarkProps): ReactNode {
  return isChecked ? (
    <Icon name="check-circle" color="accent" size={26} />
  ) : (
    <Icon name="circle-outline" color="textMuted" size={26} />
  );
}
