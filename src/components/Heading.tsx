import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { layout } from './layoutStyles';

interface HeadingProps {
  picture: ReactNode;
  title: string;
  detail: string;
}

/** Names the game, session or capture that a sheet or screen is about. */
export function Heading({ picture, title, detail }: HeadingProps): ReactNode {
  return (
    <View style={[layout.wideRow, styles.heading]}>
      {picture}
      <View style={layout.fill}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.small },
});
