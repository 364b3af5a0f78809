import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { Heading } from '../../components/Heading';
import { IconBadge } from '../../components/IconBadge';
import { layout } from '../../components/layoutStyles';
import { sizes, spacing } from '../../constants/theme';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useStores } from '../../hooks/useStores';
import { CapturePicture, GameModePicture, LauncherPicture } from './OnboardingPictures';

const CARDS = [
  { title: 'Launcher', text: 'Your games in one place, one tap away.', Picture: LauncherPicture },
  {
    title: 'Game Mode',
    text: 'Brightness, crosshair and stats over your game.',
    Picture: GameModePicture,
  },
  {
    title: 'Capture',
    text: 'Screenshots and recordings with game sound.',
    Picture: CapturePicture,
  },
];

export function OnboardingScreen(): ReactNode {
  const { app } = useStores();
  const { insets, isLandscape } = useScreenLayout();
  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <ScrollView focusable contentContainerStyle={useContentStyle('footer')}>
        <View style={styles.heading}>
          <Heading
            picture={<IconBadge icon="lightning-bolt" size={sizes.rowIcon} />}
            title="Welcome to Quickslot"
            detail="No account. Your data stays on this phone."
          />
        </View>
        <View style={[layout.stack, styles.cards, isLandscape && styles.cardRow]}>
          {CARDS.map(({ title, text, Picture }) => (
            <Card key={title} variant="hero" style={isLandscape ? layout.fill : styles.cards}>
              <View aria-hidden style={styles.picture}>
                <Picture />
              </View>
              <View style={styles.caption}>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                <AppText variant="detail" color="textSecondary">
                  {text}
                </AppText>
              </View>
            </Card>
          ))}
        </View>
      </ScrollView>
      <Footer>
        <Button label="Continue" onPress={() => app.completeOnboarding()} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.gutter },
  cards: { flexGrow: 1 },
  cardRow: { flexDirection: 'row' },
  picture: { flexGrow: 1, minHeight: 76 },
  caption: { paddingHorizontal: 18, paddingVertical: 12 },
});
