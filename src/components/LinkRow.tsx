import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type LinkRowProps = Pick<ListRowProps, 'icon' | 'title' | 'description' | 'onPress'>;

export function LinkRow(props: LinkRowProps): ReactNode {
  return <ListRow {...props} trailing={<Icon name="chevron-right" color="textMuted" />} />;
}
