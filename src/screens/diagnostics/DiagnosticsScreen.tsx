import { type ReactElement, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { layout } from '../../components/layoutStyles';
import { LoadState } from '../../components/LoadState';
import { ScreenList } from '../../components/ScreenList';
import { StackScreen } from '../../components/StackScreen';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import type { LogEntry } from '../../types/log';
import { formatDayAndTime } from '../../utils/format';

export function DiagnosticsScreen(): ReactNode {
  const { diagnostics } = useStores();
  const [isLogging] = useSetting('diagnosticsOn');
  const { status, value, reload } = useLoadedValue(
    useCallback(() => diagnostics.listLogEntries(), [diagnostics]),
  );
  const entries = value ?? [];
  const emptyText = isLogging
    ? 'Sessions and errors are noted here. The log leaves this phone only if you share it.'
    : 'Diagnostics are off in Settings, so nothing is written.';
  return (
    <StackScreen title="Diagnostics log">
      <ScreenList
        focusable
        data={entries}
        renderItem={renderEntry}
        keyExtractor={entry => String(entry.id)}
        ListEmptyComponent={
          status === 'ready' ? (
            <EmptyState icon="text-box-outline" title="The log is empty" text={emptyText} />
          ) : (
            <LoadState status={status} subject="the log" onRetry={reload} />
          )
        }
        bottomEdge="footer"
      />
      {entries.length > 0 && (
        <Footer>
          <ButtonRow minButtonWidth={116}>
            <Button
              label="Clear log"
              variant="destructive"
              onPress={() => diagnostics.clearLog().then(reload)}
            />
            <Button label="Share log" onPress={() => diagnostics.shareLog(entries)} />
          </ButtonRow>
        </Footer>
      )}
    </StackScreen>
  );
}

function renderEntry({ item }: { item: LogEntry }): ReactElement {
  return (
    <View accessible style={layout.card}>
      <AppText variant="caption" color="textMuted">
        {formatDayAndTime(item.createdAt)}
      </AppText>
      <AppText variant="body" selectable>
        {item.message}
      </AppText>
    </View>
  );
}
