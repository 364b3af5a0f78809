import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
}

export function ValueRow({ label, value }: ValueRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.medium },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
