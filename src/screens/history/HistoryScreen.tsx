import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layoutStyles';
import { LoadState } from '../../components/LoadState';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { StackScreen } from '../../components/StackScreen';
import { useStores } from '../../hooks/useStores';
import type { PastSession } from '../../types/history';
import { GameTotals } from './GameTotals';
import { SessionRow } from './SessionRow';
import { SessionSheet } from './SessionSheet';
import { WeekChart } from './WeekChart';

export function HistoryScreen(): ReactNode {
  const { history } = useStores();
  const { status, sessions, week } = useStore(history.state);
  const [openSession, setOpenSession] = useState<PastSession | null>(null);

  // `week` changes when a session ends while this screen is open.
  useEffect(() => {
    history.openHistory();
  }, [history, week]);

  return (
    <StackScreen title="Play history">
      <ScreenList
        data={status === 'ready' ? sessions : []}
        renderItem={({ item }) => <SessionRow session={item} onPress={setOpenSession} />}
        ListHeaderComponent={status === 'ready' && sessions.length > 0 ? <HistorySummary /> : null}
        ListEmptyComponent={
          status === 'ready' ? (
            <EmptyState
              icon="chart-bar"
              sideIcons={['timer-outline', 'battery-70']}
              title="No sessions yet"
              text="Launch a game with Game Mode and your play time shows up here."
            />
          ) : (
            <LoadState
              status={status}
              subject="your history"
              onRetry={() => history.openHistory()}
            />
          )
        }
        initialNumToRender={5}
        onEndReached={() => history.loadMoreSessions()}
        bottomEdge="screen"
      />
      {openSession && <SessionSheet session={openSession} onClose={() => setOpenSession(null)} />}
    </StackScreen>
  );
}

function HistorySummary(): ReactNode {
  return (
    <View style={layout.stack}>
      <WeekChart />
      <GameTotals />
      <SectionLabel title="Sessions" />
    </View>
  );
}
