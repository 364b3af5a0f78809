import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { type Segment, SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import type { IconName } from '../../types/iconName';

interface OverrideRowProps<T> {
  icon: IconName;
  label: string;
  /** The choices beside Default. */
  segments: Segment<T>[];
  /** Undefined while the global value applies. */
  override: T | undefined;
  appliedText: string;
  onChange: (override: T | undefined) => void;
}

/** One setting of a game, with the value that applies and where it comes from. */
export function OverrideRow<T>({
  icon,
  label,
  segments,
  override,
  appliedText,
  onChange,
}: OverrideRowProps<T>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isOverridden = override !== undefined;
  return (
    <View style={styles.row}>
      <View style={[layout.row, styles.title, { flexBasis: 136 * fontScale }]}>
        <Icon name={icon} color={isOverridden ? 'accent' : 'textSecondary'} />
        <View accessible style={layout.fill}>
          <AppText variant="label">{label}</AppText>
          <AppText variant="caption" color={isOverridden ? 'accent' : 'textMuted'}>
            {`${isOverridden ? 'This game' : 'Default'}: ${appliedText}`}
          </AppText>
        </View>
      </View>
      <SegmentedControl
        label={label}
        segments={[{ value: undefined, label: 'Default' }, ...segments]}
        value={override}
        onChange={onChange}
        minWidth={172}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: 6,
  },
  // The title takes the spare width of a shared line; the control fills a line of its own.
  title: { flexGrow: 100, flexShrink: 1 },
});
