import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GameIcon } from '../../components/GameIcon';
import { Glow } from '../../components/Glow';
import { layout } from '../../components/layoutStyles';
import { colors, spacing } from '../../constants/theme';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import type { GameEntry } from '../../types/game';

interface HeroCardProps extends PropsWithChildren {
  /** Undefined when the game was removed during its session. */
  game: GameEntry | undefined;
  overline: string;
  title: string;
  detail: string;
}

export function HeroCard({ game, overline, title, detail, children }: HeroCardProps): ReactNode {
  const { isLandscape } = useScreenLayout();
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
        <View style={isLandscape && styles.actionColumn}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, gap: 18 },
  compactContent: { padding: spacing.large },
  actionColumn: { minWidth: 140 },
  text: { flex: 1, gap: 2 },
});
