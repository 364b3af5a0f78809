import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GameIcon } from '../../components/GameIcon';
import { Glow } from '../../components/Glow';
import { layout } from '../../components/layoutStyles';
import { colors, spacing } from '../../constants/theme';
import { useCompactFontScale } from '../../hooks/useCompactFontScale';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import type { GameEntry } from '../../types/game';

/** The width of one button in landscape, so that two stack and leave room for the title. */
const ACTION_COLUMN_WIDTH = 140;

interface HeroCardProps extends PropsWithChildren {
  /** Undefined when the game was removed during its session. */
  game: GameEntry | undefined;
  overline: string;
  title: string;
  detail: string;
}

export function HeroCard({ game, overline, title, detail, children }: HeroCardProps): ReactNode {
  const { isLandscape } = useScreenLayout();
  const actionWidth = ACTION_COLUMN_WIDTH * useCompactFontScale();
  return (
    <Card variant="hero">
      <Glow color={game?.accentColor ?? colors.accent} opacity={0.45} origin="topLeft" />
      <View style={isLandscape ? [layout.wideRow, styles.compactContent] : styles.content}>
        <View style={[layout.wideRow, isLandscape && layout.fill]}>
          <GameIcon uri={game?.iconCacheUri} size={isLandscape ? 56 : 76} />
          <View accessible style={styles.text}>
            <AppText variant="section">{overline}</AppText>
            <AppText variant="title" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {detail}
            </AppText>
          </View>
        </View>
        <View style={isLandscape && { width: actionWidth }}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, gap: 18 },
  compactContent: { padding: spacing.large },
  text: { flex: 1, gap: 2 },
});
