import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layoutStyles';
import { Meter } from '../../components/Meter';
import { SectionLabel } from '../../components/SectionLabel';
import { SessionIcon } from '../../components/SessionIcon';
import { COMPACT_FONT_SCALE, spacing } from '../../constants/theme';
import { useStores } from '../../hooks/useStores';
import { formatPlayTime } from '../../utils/format';
import { sumByGame } from '../../utils/playTime';

const COLLAPSED_GAME_COUNT = 4;

export function GameTotals(): ReactNode {
  const { history } = useStores();
  const totals = sumByGame(useStore(history.state, state => state.week.playTimes));
  const [isExpanded, setIsExpanded] = useState(false);
  const shownTotals = isExpanded ? totals : totals.slice(0, COLLAPSED_GAME_COUNT);
  if (totals.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title="Time per game" />
      <Card variant="padded">
        {shownTotals.map(({ packageName, gameLabel, playMs }) => (
          <View key={packageName} accessible testID="game-total" style={layout.wideRow}>
            <SessionIcon packageName={packageName} />
            <View style={styles.details}>
              <View style={layout.row}>
                <AppText variant="label" numberOfLines={1} style={layout.fill}>
                  {gameLabel}
                </AppText>
                <AppText
                  variant="label"
                  color="textSecondary"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {formatPlayTime(playMs)}
                </AppText>
              </View>
              <Meter fraction={playMs / totals[0].playMs} />
            </View>
          </View>
        ))}
        {shownTotals.length < totals.length && (
          <Button
            label={`Show all ${totals.length}`}
            variant="secondary"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.small },
});
