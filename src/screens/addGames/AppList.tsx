import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { useStores } from '../../hooks/useStores';
import { AppRow } from './AppRow';
import { buildPickerItems, type PickerItem } from './buildPickerItems';

interface AppListProps {
  query: string;
}

export const AppList = memo(({ query }: AppListProps): ReactNode => {
  const { picker } = useStores();
  const apps = useStore(picker.state, state => state.apps);
  const { items, gamePackages } = useMemo(() => buildPickerItems(apps, query), [apps, query]);

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    if (item === 'gamesHeader') {
      return (
        <SectionLabel
          title="Games on this phone"
          trailing={<SelectAll packageNames={gamePackages} />}
        />
      );
    }
    return item === 'othersHeader' ? <SectionLabel title="Other apps" /> : <AppRow app={item} />;
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => (typeof item === 'string' ? item : item.packageName)}
      initialNumToRender={12}
      keyboardShouldPersistTaps="handled"
      bottomEdge="footer"
      rowGap="tiny"
      ListEmptyComponent={
        apps.length === 0 ? (
          <EmptyState
            icon="apps"
            title="No apps found"
            text="Install a game, then come back to add it."
          />
        ) : (
          <EmptyState
            icon="magnify"
            title="No matching apps"
            text="Check the spelling, or try part of the name."
          />
        )
      }
    />
  );
});

function SelectAll({ packageNames }: { packageNames: string[] }): ReactNode {
  const { picker } = useStores();
  const areAllSelected = useStore(picker.state, ({ selection }) =>
    packageNames.every(name => selection.has(name)),
  );
  return (
    <TextButton
      label={areAllSelected ? 'Deselect all' : 'Select all'}
      onPress={() => picker.setSelected(packageNames, !areAllSelected)}
    />
  );
}
