import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../constants/theme';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layoutStyles';

interface StackScreenProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
}

/** A pushed screen with Back. An edge-to-edge window does not resize for the keyboard by itself. */
export function StackScreen({ title, headerAction, children }: StackScreenProps): ReactNode {
  const navigation = useNavigation();
  const { insets, gutter, isLandscape } = useScreenLayout();
  const headerPadding = {
    marginTop: insets.top,
    paddingHorizontal: gutter,
    paddingVertical: isLandscape ? spacing.tiny : spacing.large,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <View style={[layout.row, headerPadding]}>
        <IconButton
          icon="arrow-left"
          label="Back"
          color="text"
          onPress={navigation.goBack}
          style={styles.back}
        />
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={layout.fill}
        >
          {title}
        </AppText>
        {headerAction}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: -12, marginRight: -6 },
});
