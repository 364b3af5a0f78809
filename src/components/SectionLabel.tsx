import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { layout } from './layoutStyles';

interface SectionLabelProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionLabel({ title, trailing }: SectionLabelProps): ReactNode {
  return (
    <View style={[layout.row, styles.row]}>
      <AppText role="heading" variant="section" color="textMuted" style={layout.fill}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.medium },
});
