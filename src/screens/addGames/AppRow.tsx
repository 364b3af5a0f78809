import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { CheckMark } from '../../components/CheckMark';
import { GameIcon } from '../../components/GameIcon';
import { layout } from '../../components/layoutStyles';
import { SpringPressable } from '../../components/SpringPressable';
import { sizes } from '../../constants/theme';
import { useCachedUri } from '../../hooks/useCachedUri';
import { useStores } from '../../hooks/useStores';
import type { InstalledApp } from '../../types/apps';

interface AppRowProps {
  app: InstalledApp;
}

export const AppRow = memo(({ app }: AppRowProps): ReactNode => {
  const { picker } = useStores();
  const isSelected = useStore(picker.state, state => state.selection.has(app.packageName));
  return (
    <SpringPressable
      role="checkbox"
      label={app.label}
      aria-checked={isSelected}
      onPress={() => picker.setSelected([app.packageName], !isSelected)}
      style={[layout.wideRow, styles.row]}
    >
      <AppIcon app={app} />
      <AppText variant="rowStrong" numberOfLines={2} style={layout.fill}>
        {app.label}
      </AppText>
      <CheckMark isChecked={isSelected} />
    </SpringPressable>
  );
});

function AppIcon({ app }: AppRowProps): ReactNode {
  const { picker } = useStores();
  return <GameIcon uri={useCachedUri(picker.icons, app.packageName)} size={sizes.rowIcon} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 64 },
});
