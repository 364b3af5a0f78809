import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { IconButton } from '../components/IconButton';
import { layout } from '../components/layoutStyles';
import { SessionIcon } from '../components/SessionIcon';
import { COMPACT_FONT_SCALE, spacing } from '../constants/theme';
import type { SessionInfo } from '../hooks/useSessionInfo';
import { useStores } from '../hooks/useStores';
import type { StatSample } from '../types/stats';
import { formatPlayTime, formatTime } from '../utils/format';

interface PanelHeaderProps {
  session: SessionInfo;
}

export function PanelHeader({ session }: PanelHeaderProps): ReactNode {
  const { panel } = useStores();
  const statusText = useStore(
    panel.state,
    ({ sample }) => sample && describeStatus(session, sample),
  );
  return (
    <View style={layout.row}>
      <SessionIcon packageName={session.packageName} />
      <View accessible style={layout.fill}>
        <AppText
          role="heading"
          variant="rowStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {session.gameLabel}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {statusText ?? `Since ${formatTime(session.startedAtMs)}`}
        </AppText>
      </View>
      <Chip
        icon="weather-night"
        label="Idle"
        isAccented={false}
        onPress={() => panel.setSwitch('idleMode', true)}
      />
      <IconButton
        icon="close"
        label="Close panel"
        onPress={() => panel.closePanel()}
        style={styles.close}
      />
    </View>
  );
}

/** "42 min · 21:14 · 76%": a full-screen game hides the system's clock and battery level. */
function describeStatus({ startedAtMs }: SessionInfo, { ts, batteryPct }: StatSample): string {
  const timeText = `${formatPlayTime(Math.max(0, ts - startedAtMs))} · ${formatTime(ts)}`;
  return batteryPct === null ? timeText : `${timeText} · ${batteryPct}%`;
}

const styles = StyleSheet.create({
  close: { marginHorizontal: -spacing.medium },
});
