import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { colors, spacing } from '../../constants/theme';
import { useStores } from '../../hooks/useStores';
import { formatBytes, formatVideoLength } from '../../utils/format';

export function RecordingCard(): ReactNode {
  const { capture } = useStores();
  const { status, progress } = useStore(capture.state);
  return (
    <Card variant="padded" style={styles.card}>
      <View accessible style={[layout.row, styles.progress]}>
        <Icon name="record" color="error" size={28} />
        <AppText variant="tabTitle">{formatVideoLength(progress.seconds)}</AppText>
        <AppText variant="label" style={styles.size}>
          {`${status === 'stopping' ? 'Saving' : 'Recording'} · ${formatBytes(progress.bytes)}`}
        </AppText>
      </View>
      <AppText variant="detail" color="textSecondary">
        Open your game to record it, for up to 60 minutes. Screenshot is off because Android allows
        one capture at a time.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, borderColor: colors.error, backgroundColor: colors.errorFill },
  progress: { flexWrap: 'wrap' },
  size: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
