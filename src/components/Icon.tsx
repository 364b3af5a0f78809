import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { type ColorName, colors } from '../constants/theme';
import type { IconName } from '../types/iconName';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = 'textSecondary', size = 22 }: IconProps): ReactNode {
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
