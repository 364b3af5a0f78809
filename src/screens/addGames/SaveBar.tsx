import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { layout } from '../../components/layoutStyles';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useStores } from '../../hooks/useStores';

export function SaveBar(): ReactNode {
  const { picker } = useStores();
  const selection = useStore(picker.state, state => state.selection);
  const { exitEditor, discardDialog } = useEditorExit(picker.hasChanges());

  async function saveAndExit(): Promise<void> {
    if (await picker.saveSelection()) {
      exitEditor();
    }
  }

  return (
    <Footer>
      <View style={layout.row}>
        <AppText variant="rowStrong" accessibilityLiveRegion="polite" style={layout.fill}>
          {`${selection.size} selected`}
        </AppText>
        <Button label="Save" onPress={saveAndExit} style={styles.save} />
      </View>
      {discardDialog}
    </Footer>
  );
}

const styles = StyleSheet.create({
  save: { width: '42%' },
});
