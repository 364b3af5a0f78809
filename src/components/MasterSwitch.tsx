import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../constants/theme';
import type { IconName } from '../types/iconName';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layoutStyles';
import { SpringPressable } from './SpringPressable';
import { Toggle } from './Toggle';

interface MasterSwitchProps {
  icon: IconName;
  label: string;
  title?: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The main switch at the top of a screen. */
export function MasterSwitch({
  icon,
  label,
  title = label,
  description,
  isOn,
  onChange,
}: MasterSwitchProps): ReactNode {
  return (
    <SpringPressable
      role="switch"
      label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={[layout.card, layout.row, styles.card, isOn && layout.selected]}
    >
      <Icon name={icon} color={isOn ? 'accent' : 'textMuted'} size={32} />
      <View style={layout.fill}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Toggle isOn={isOn} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 74, borderRadius: radii.sheet, paddingHorizontal: 16 },
});
