import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { SessionIcon } from '../../components/SessionIcon';
import { SpringPressable } from '../../components/SpringPressable';
import { COMPACT_FONT_SCALE, spacing } from '../../constants/theme';
import type { PastSession } from '../../types/history';
import type { IconName } from '../../types/iconName';
import { formatDayAndTime, formatPlayTime } from '../../utils/format';

interface SessionRowProps {
  session: PastSession;
  onPress: (session: PastSession) => void;
}

export const SessionRow = memo(({ session, onPress }: SessionRowProps): ReactNode => {
  const { gameLabel, batteryUsedPct, peakBatteryTempC, captureCount } = session;
  const startText = formatDayAndTime(session.startedAt);
  const durationText = formatPlayTime(session.playMs);
  return (
    <SpringPressable
      testID="session-row"
      label={`${gameLabel}, ${startText}, ${durationText}`}
      onPress={() => onPress(session)}
      style={[layout.card, layout.wideRow]}
    >
      <SessionIcon packageName={session.packageName} />
      <View style={styles.details}>
        <View style={layout.row}>
          <AppText variant="rowStrong" numberOfLines={1} style={layout.fill}>
            {gameLabel}
          </AppText>
          <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {durationText}
          </AppText>
        </View>
        <View style={styles.facts}>
          <AppText variant="caption" color="textMuted" style={styles.start}>
            {startText}
          </AppText>
          {captureCount > 0 && <Fact icon="camera-outline" text={String(captureCount)} />}
          {batteryUsedPct !== null && <Fact icon="battery-70" text={`${batteryUsedPct}%`} />}
          {peakBatteryTempC !== null && (
            <Fact icon="thermometer" text={`${Math.round(peakBatteryTempC)} °C`} />
          )}
        </View>
      </View>
    </SpringPressable>
  );
});

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.fact}>
      <Icon name={icon} color="textMuted" size={13} />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.tiny },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  start: { flexGrow: 1 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
