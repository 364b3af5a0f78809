import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useStores } from '../../hooks/useStores';

interface StartupScreenProps {
  status: 'loading' | 'error' | 'newerDatabase';
}

export function StartupScreen({ status }: StartupScreenProps): ReactNode {
  const { app } = useStores();
  return (
    <ScrollView contentContainerStyle={useContentStyle('screen')}>
      {status === 'newerDatabase' ? (
        <EmptyState
          icon="update"
          title="Update Quickslot"
          text="A newer version saved your games and settings. They are untouched: install that version again to use them."
        />
      ) : (
        <LoadState status={status} subject="your data" onRetry={() => app.startApp()} />
      )}
    </ScrollView>
  );
}
