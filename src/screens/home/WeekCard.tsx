import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { DayBar } from '../../components/DayBar';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { SpringPressable } from '../../components/SpringPressable';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useStores } from '../../hooks/useStores';
import { formatPlayTime } from '../../utils/format';
import { sumByDay, sumPlayMs } from '../../utils/playTime';

export function WeekCard(): ReactNode {
  const navigation = useNavigation();
  const { history } = useStores();
  const { days, playTimes } = useStore(history.state, state => state.week);
  const { isLandscape } = useScreenLayout();
  const totals = sumByDay(playTimes, days);
  const totalText = formatPlayTime(sumPlayMs(totals));
  return (
    <SpringPressable
      label={`Last 7 days, ${totalText}`}
      onPress={() => navigation.navigate('History')}
      style={[layout.card, layout.row, styles.card]}
    >
      <View style={layout.fill}>
        <AppText variant="caption" color="textMuted">
          Last 7 days
        </AppText>
        <AppText variant="title">{totalText}</AppText>
      </View>
      {!isLandscape && (
        <View style={styles.bars}>
          {days.map((day, index) => (
            <DayBar key={day} totals={totals} index={index} width={8} maxHeight={38} />
          ))}
        </View>
      )}
      <Icon name="chevron-right" color="textMuted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 5 },
});
