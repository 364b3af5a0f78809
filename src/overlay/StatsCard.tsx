import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { layout } from '../components/layoutStyles';
import { SpringPressable } from '../components/SpringPressable';
import { ValueRow } from '../components/ValueRow';
import { radii, sizes, spacing } from '../constants/theme';
import { useStores } from '../hooks/useStores';
import type { NetType, StatSample } from '../types/stats';
import { formatTemperature, NOT_AVAILABLE } from '../utils/format';
import { Gauge } from './Gauge';

const NET_TYPE_LABELS: Record<NetType, string> = {
  wifi: 'Wi-Fi',
  cellular: 'Cellular',
  none: 'none',
};

export function StatsCard(): ReactNode {
  const { panel, settings, vpn } = useStores();
  const sample = useStore(panel.state, state => state.sample);
  const serverName = useStore(vpn.state, state => state.serverName);
  const { fontScale } = useWindowDimensions();
  return (
    <View role="group" aria-label="G-Stats readings" style={[layout.card, styles.card]}>
      <SpringPressable
        label="Collapse G-Stats"
        onPress={() => settings.saveSettings({ showsStatsCard: false })}
        style={[layout.row, styles.header]}
      >
        <AppText variant="rowStrong" style={layout.fill}>
          G-Stats
        </AppText>
        <Icon name="chevron-up" />
      </SpringPressable>
      <View style={styles.body}>
        <View style={[layout.row, styles.gauges]}>
          <Gauge
            label={sample?.cpuSource === 'clock' ? 'CPU clock' : 'CPU'}
            percent={sample?.cpuPct ?? null}
          />
          <Gauge label="RAM" percent={sample && getRamPercent(sample)} />
        </View>
        <View style={[styles.values, { flexBasis: 116 * fontScale }]}>
          <ValueRow label="Battery" value={formatTemperature(sample?.batteryTempC ?? null)} />
          <ValueRow
            label="Network"
            value={sample ? NET_TYPE_LABELS[sample.netType] : NOT_AVAILABLE}
          />
          <ValueRow
            label="Ping"
            value={typeof sample?.pingMs === 'number' ? `${sample.pingMs} ms` : '—'}
          />
          <ValueRow label="DNS" value={serverName ?? 'Default'} />
        </View>
      </View>
    </View>
  );
}

function getRamPercent({ ramUsedMb, ramTotalMb }: StatSample): number | null {
  return ramUsedMb !== null && ramTotalMb ? (ramUsedMb / ramTotalMb) * 100 : null;
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, borderRadius: radii.sheet },
  header: { minHeight: sizes.touchTarget },
  body: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.large },
  gauges: { justifyContent: 'center' },
  values: { flexGrow: 1, gap: spacing.small },
});
