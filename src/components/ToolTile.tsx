import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, COMPACT_FONT_SCALE, motion, radii } from '../constants/theme';
import type { IconName } from '../types/iconName';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layoutStyles';
import { SpringPressable } from './SpringPressable';

interface ToolTileProps {
  icon: IconName;
  label: string;
  caption?: string;
  role?: 'switch' | 'radio';
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToolTile({
  icon,
  label,
  caption,
  role = 'switch',
  isOn,
  onChange,
}: ToolTileProps): ReactNode {
  return (
    <SpringPressable
      role={role}
      label={label}
      aria-checked={isOn}
      accessibilityHint={caption}
      onPress={() => onChange(!isOn)}
      pressedScale={motion.tilePressScale}
      style={[layout.card, layout.center, styles.tile, isOn && styles.tileOn]}
    >
      <Icon name={icon} color={isOn ? 'accent' : 'textSecondary'} size={caption ? 20 : 24} />
      <View style={styles.labels}>
        <AppText
          variant="tile"
          color={isOn ? 'text' : 'textSecondary'}
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText
            variant="tile"
            color={isOn ? 'accent' : 'textMuted'}
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {caption}
          </AppText>
        )}
      </View>
      {isOn && (
        <View style={styles.check}>
          <Icon name="check-bold" color="accent" size={12} />
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 64,
    gap: 3,
    paddingHorizontal: 2,
    paddingVertical: 5,
    borderRadius: radii.control,
  },
  tileOn: { backgroundColor: colors.accentFill, borderColor: colors.accentMuted },
  labels: { alignSelf: 'stretch' },
  check: { position: 'absolute', top: 5, right: 6 },
});
