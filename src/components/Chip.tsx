import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, COMPACT_FONT_SCALE, radii, sizes } from '../constants/theme';
import type { IconName } from '../types/iconName';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layoutStyles';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  icon: IconName;
  label: string;
  isAccented: boolean;
  onPress: () => void;
}

export function Chip({ icon, label, isAccented, onPress }: ChipProps): ReactNode {
  const color = isAccented ? 'accent' : 'textSecondary';
  return (
    <SpringPressable label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, isAccented && layout.selected]}>
        <Icon name={icon} color={color} size={16} />
        <AppText
          variant="detail"
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 34,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  label: { fontWeight: '500' },
});
