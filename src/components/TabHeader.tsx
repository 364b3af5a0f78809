import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="tabTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});
