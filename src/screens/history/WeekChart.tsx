import moment from 'moment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DayBar } from '../../components/DayBar';
import { COMPACT_FONT_SCALE, radii } from '../../constants/theme';
import { useStores } from '../../hooks/useStores';
import { formatPlayTime } from '../../utils/format';
import { sumByDay, sumPlayMs } from '../../utils/playTime';

const HOUR_MS = 3_600_000;

export function WeekChart(): ReactNode {
  const { history } = useStores();
  const { days, playTimes } = useStore(history.state, state => state.week);
  const totals = sumByDay(playTimes, days);
  const totalMs = sumPlayMs(totals);
  return (
    <Card variant="padded" style={styles.card}>
      <View accessible>
        <AppText variant="section" color="textMuted">
          Last 7 days
        </AppText>
        <AppText variant="tabTitle">{formatPlayTime(totalMs)}</AppText>
        <AppText variant="detail" color="textSecondary">
          {`${formatPlayTime(totalMs / days.length)} a day on average`}
        </AppText>
      </View>
      <View style={styles.chart}>
        {totals.map(({ day, playMs }, index) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${moment(day).format('dddd')}, ${formatPlayTime(playMs)}`}
            style={styles.column}
          >
            <AppText
              variant="tile"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {playMs > 0 && formatBarValue(playMs)}
            </AppText>
            <DayBar totals={totals} index={index} width={24} maxHeight={96} />
            <AppText
              variant="caption"
              color={index === totals.length - 1 ? 'accent' : 'textMuted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {moment(day).format('ddd')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** "1.2h" or "45m", which fits above a bar. */
function formatBarValue(playMs: number): string {
  return playMs >= HOUR_MS
    ? `${Number((playMs / HOUR_MS).toFixed(1))}h`
    : formatPlayTime(playMs).replace(' min', 'm');
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.sheet, paddingHorizontal: 18, paddingVertical: 18 },
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 6 },
});
