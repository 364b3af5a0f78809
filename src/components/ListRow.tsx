import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { List } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { type ColorName, colors, spacing, typography } from '../constants/theme';
import { usePressScale } from '../hooks/usePressScale';
import type { IconName } from '../types/iconName';
import { Icon } from './Icon';

/** High enough that no title or description is cut at the largest font scale. */
const MAX_LINE_COUNT = 12;

export interface ListRowProps {
  icon: IconName;
  title: string;
  description?: string;
  color?: ColorName;
  trailing?: ReactNode;
  /** Spoken instead of `title` when `trailing` carries information. */
  label?: string;
  role?: 'button' | 'switch' | 'checkbox';
  isChecked?: boolean;
  onPress: () => void;
}

export function ListRow({
  icon,
  title,
  description,
  color,
  trailing,
  label = title,
  role = 'button',
  isChecked,
  onPress,
}: ListRowProps): ReactNode {
  const { pressStyle, ...pressHandlers } = usePressScale();
  const leading = <Icon name={icon} color={color} />;
  return (
    <Animated.View style={pressStyle}>
      <List.Item
        title={title}
        description={description}
        left={() => leading}
        right={() => trailing}
        role={role}
        aria-label={label}
        aria-checked={isChecked}
        accessibilityHint={description}
        onPress={() => onPress()}
        {...pressHandlers}
        rippleColor={colors.transparent}
        titleNumberOfLines={MAX_LINE_COUNT}
        descriptionNumberOfLines={MAX_LINE_COUNT}
        style={styles.item}
        containerStyle={styles.container}
        contentStyle={styles.content}
        titleStyle={[typography.row, { color: colors[color ?? 'text'] }]}
        descriptionStyle={styles.description}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.small, paddingRight: 0 },
  container: { minHeight: 36, marginVertical: 0, alignItems: 'center' },
  content: { flex: 1, paddingLeft: 12, paddingRight: spacing.small },
  description: { ...typography.detail, color: colors.textMuted },
});
