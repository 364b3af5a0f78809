import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layoutStyles';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useStores } from '../../hooks/useStores';
import { formatCount } from '../../utils/format';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const { picker } = useStores();
  const appCount = useStore(picker.state, state => state.apps.length);
  const { gutter } = useScreenLayout();
  return (
    <View style={[layout.row, styles.field, { marginHorizontal: gutter }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label="Search apps"
        placeholder={`Search ${formatCount(appCount, 'app')}`}
        placeholderTextColor={colors.textMuted}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.large,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  input: {
    ...typography.row,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.text,
  },
});
