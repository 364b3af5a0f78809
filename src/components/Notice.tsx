import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import type { IconName } from '../types/iconName';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layoutStyles';
import { TextButton } from './TextButton';

interface NoticeProps {
  text: string;
  /** Replaces the warning sign, for a notice that is an offer. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ text, icon, action }: NoticeProps): ReactNode {
  return (
    <View style={[layout.card, layout.row, styles.card]}>
      <Icon name={icon ?? 'alert-outline'} color={icon ? 'accent' : 'warning'} />
      <AppText variant="detail" color="textSecondary" style={layout.fill}>
        {text}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.medium },
});
