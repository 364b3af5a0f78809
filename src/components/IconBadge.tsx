import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, ICON_RADIUS_RATIO } from '../constants/theme';
import type { IconName } from '../types/iconName';
import { Icon } from './Icon';
import { layout } from './layoutStyles';

export type IconBadgeTone = 'accent' | 'error' | 'textMuted';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  tone?: IconBadgeTone;
}

/** An icon in a rounded square, which heads a prompt or an empty state. */
export function IconBadge({ icon, size = 64, tone = 'accent' }: IconBadgeProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: size * ICON_RADIUS_RATIO };
  return (
    <View style={[layout.center, styles.badge, styles[tone], shape]}>
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', borderWidth: 1 },
  accent: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  error: { backgroundColor: colors.errorFill, borderColor: colors.error },
  textMuted: { backgroundColor: colors.card, borderColor: colors.cardBorder },
});
