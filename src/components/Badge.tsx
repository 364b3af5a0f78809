import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, COMPACT_FONT_SCALE, radii, spacing } from '../constants/theme';
import type { IconName } from '../types/iconName';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
}

/** A caption in the bottom left corner of a picture. */
export function Badge({ icon, iconColor = 'text', text }: BadgeProps): ReactNode {
  return (
    <View style={styles.badge}>
      <Icon name={icon} color={iconColor} size={14} />
      <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: spacing.small,
    bottom: spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingVertical: 3,
    paddingLeft: 6,
    paddingRight: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
    pointerEvents: 'none',
  },
});
