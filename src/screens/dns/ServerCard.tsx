import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layoutStyles';
import { Meter } from '../../components/Meter';
import { SpringPressable } from '../../components/SpringPressable';
import { DNS_TIMEOUT_MS } from '../../constants/limits';
import { type ColorName, COMPACT_FONT_SCALE, spacing } from '../../constants/theme';
import { useStores } from '../../hooks/useStores';
import type { DnsProfile } from '../../types/dns';
import { formatLatency } from '../../utils/format';

const SLOW_LATENCY_MS = 60;
const MIN_SCALE_MS = 100;

interface ServerCardProps {
  profile: DnsProfile;
  isSelected: boolean;
  isPending: boolean;
  isFastest: boolean;
  /** The highest latency among the servers that answered, which sets the scale of the bar. */
  slowestMs: number;
  onEdit: (profile: DnsProfile) => void;
}

export const ServerCard = memo(
  ({
    profile,
    isSelected,
    isPending,
    isFastest,
    slowestMs,
    onEdit,
  }: ServerCardProps): ReactNode => {
    const { dns } = useStores();
    const { id, name, primary, secondary } = profile;
    const latencyMs = isPending ? null : profile.lastLatencyMs;
    const resultText = latencyMs === null ? undefined : formatLatency(latencyMs);
    return (
      <View style={[layout.card, styles.card, isSelected && layout.selected]}>
        <SpringPressable
          role="radio"
          label={name}
          aria-checked={isSelected}
          accessibilityHint={isFastest ? `Fastest, ${resultText}` : resultText}
          onPress={() => dns.selectProfile(id)}
          style={[layout.row, styles.choice]}
        >
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'accent' : 'textMuted'}
          />
          <View style={styles.details}>
            <View style={layout.row}>
              <AppText variant="rowStrong" style={layout.fill}>
                {name}
              </AppText>
              {isFastest && (
                <AppText
                  variant="caption"
                  color="accent"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  Fastest
                </AppText>
              )}
              {isPending && <ActivityIndicator size={16} aria-label={`Testing ${name}`} />}
              {resultText && (
                <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {resultText}
                </AppText>
              )}
            </View>
            <AppText variant="caption" color="textMuted">
              {secondary === null ? primary : `${primary} · ${secondary}`}
            </AppText>
            {latencyMs !== null && (
              <View style={styles.meter}>
                <Meter
                  fraction={Math.min(1, latencyMs / Math.max(MIN_SCALE_MS, slowestMs))}
                  color={getLatencyColor(latencyMs)}
                />
              </View>
            )}
          </View>
        </SpringPressable>
        {!profile.isPreset && (
          <IconButton
            icon="pencil-outline"
            label={`Edit ${name}`}
            onPress={() => onEdit(profile)}
          />
        )}
      </View>
    );
  },
);

function getLatencyColor(latencyMs: number): ColorName {
  if (latencyMs >= DNS_TIMEOUT_MS) {
    return 'error';
  }
  return latencyMs >= SLOW_LATENCY_MS ? 'warning' : 'accent';
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0, paddingVertical: 0 },
  choice: { flex: 1, padding: spacing.large },
  details: { flex: 1, gap: 2 },
  meter: { paddingTop: 6 },
});
