import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptureThumbnail } from '../../components/CaptureThumbnail';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { SessionIcon } from '../../components/SessionIcon';
import { Sheet } from '../../components/Sheet';
import { ValueRow } from '../../components/ValueRow';
import { spacing } from '../../constants/theme';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import { useStores } from '../../hooks/useStores';
import type { PastSession } from '../../types/history';
import { formatDayAndTime, formatPlayTime, formatTemperature } from '../../utils/format';

interface SessionSheetProps {
  session: PastSession;
  onClose: () => void;
}

export function SessionSheet({ session, onClose }: SessionSheetProps): ReactNode {
  const { history } = useStores();
  const { id, gameLabel, batteryUsedPct, captureCount } = session;
  const captures = useLoadedValue(
    useCallback(() => history.listSessionCaptures(id), [history, id]),
  );
  return (
    <Sheet label={`${gameLabel} session`} onClose={onClose}>
      <Heading
        picture={<SessionIcon packageName={session.packageName} />}
        title={gameLabel}
        detail={formatDayAndTime(session.startedAt)}
      />
      <Card variant="padded">
        <ValueRow label="Time in game" value={formatPlayTime(session.playMs)} />
        {batteryUsedPct !== null && <ValueRow label="Battery used" value={`${batteryUsedPct}%`} />}
        <ValueRow
          label="Peak battery temperature"
          value={formatTemperature(session.peakBatteryTempC)}
        />
        <ValueRow label="Captures" value={captureCount === 0 ? 'None' : String(captureCount)} />
      </Card>
      {captures.status === 'error' && (
        <Notice
          text="Couldn’t load this session’s captures."
          action={{ label: 'Retry', onPress: captures.reload }}
        />
      )}
      <View style={styles.captures}>
        {captures.value?.map(capture => (
          <View key={capture.id} style={styles.capture}>
            <CaptureThumbnail capture={capture} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  captures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.medium,
  },
  capture: { width: '48.5%' },
});
