import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { IconName } from '../types/iconName';
import { AppText } from './AppText';
import { Glow } from './Glow';
import { IconBadge } from './IconBadge';
import { layout } from './layoutStyles';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  /** Tilted tiles on either side of `icon`. */
  sideIcons?: [IconName, IconName];
  tone?: 'accent' | 'error';
  title: string;
  text: string;
}

/** An empty, denied or failed state. `children` are the actions that lead out of it. */
export function EmptyState({
  icon,
  sideIcons,
  tone = 'accent',
  title,
  text,
  children,
}: EmptyStateProps): ReactNode {
  const { isLandscape } = useScreenLayout();
  const badgeSize = isLandscape ? 56 : 88;
  return (
    <View style={[layout.center, styles.container]}>
      <View style={[layout.row, styles.picture, { height: badgeSize * (isLandscape ? 1.3 : 1.7) }]}>
        <Glow color={colors[tone]} opacity={0.18} origin="center" />
        {sideIcons && (
          <View style={styles.leftTile}>
            <IconBadge icon={sideIcons[0]} size={badgeSize * 0.68} tone="textMuted" />
          </View>
        )}
        <IconBadge icon={icon} size={badgeSize} tone={tone} />
        {sideIcons && (
          <View style={styles.rightTile}>
            <IconBadge icon={sideIcons[1]} size={badgeSize * 0.68} tone="textMuted" />
          </View>
        )}
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="body" color="textSecondary" isCentered style={!isLandscape && styles.text}>
        {text}
      </AppText>
      {children && <View style={[layout.stack, styles.actions]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.small, paddingBottom: spacing.gutter },
  picture: { width: 280, justifyContent: 'center' },
  leftTile: { transform: [{ rotate: '-12deg' }] },
  rightTile: { transform: [{ rotate: '12deg' }] },
  text: { maxWidth: 280 },
  actions: { minWidth: 192, marginTop: spacing.large },
});
