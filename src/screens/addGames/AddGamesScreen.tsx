import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { StackScreen } from '../../components/StackScreen';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useStores } from '../../hooks/useStores';
import { AppList } from './AppList';
import { SaveBar } from './SaveBar';
import { SearchField } from './SearchField';

export function AddGamesScreen(): ReactNode {
  const { picker, permissions } = useStores();
  const status = useStore(picker.state, state => state.status);
  const contentStyle = useContentStyle('screen');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  useEffect(() => {
    picker.openPicker();
    return () => picker.closePicker();
  }, [picker]);

  if (status === 'ready') {
    return (
      <StackScreen title="Add Games">
        <SearchField query={query} onChange={setQuery} />
        <AppList query={deferredQuery} />
        <SaveBar />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Add Games">
      <ScrollView contentContainerStyle={contentStyle}>
        {status === 'denied' ? (
          <EmptyState
            icon="eye-off-outline"
            title="Quickslot can’t see your apps"
            text="Your phone hides its app list. Under Permissions, allow Quickslot to get the list of installed apps. The list stays on this phone."
          >
            <Button label="Open settings" onPress={() => permissions.openSettings('appDetails')} />
          </EmptyState>
        ) : (
          <LoadState status={status} subject="your apps" onRetry={() => picker.openPicker()} />
        )}
      </ScrollView>
    </StackScreen>
  );
}
