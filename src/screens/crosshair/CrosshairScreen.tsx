import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Footer } from '../../components/Footer';
import { layout } from '../../components/layoutStyles';
import { StackScreen } from '../../components/StackScreen';
import { spacing } from '../../constants/theme';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useGame } from '../../hooks/useGame';
import { useResolvedProfile } from '../../hooks/useResolvedProfile';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useStores } from '../../hooks/useStores';
import type { Crosshair } from '../../types/crosshair';
import type { ScreenProps } from '../../types/routes';
import { isSameJson } from '../../utils/equality';
import { CrosshairPreview } from './CrosshairPreview';
import { LookControls } from './LookControls';
import { OffsetControls } from './OffsetControls';

export function CrosshairScreen({ route }: ScreenProps<'Crosshair'>): ReactNode {
  const { settings, games } = useStores();
  const { gutter, isLandscape } = useScreenLayout();
  const game = useGame(route.params?.packageName);
  const storedCrosshair = useResolvedProfile(game).crosshair;
  const [crosshair, setCrosshair] = useState(storedCrosshair);
  const { exitEditor, discardDialog } = useEditorExit(!isSameJson(crosshair, storedCrosshair));

  function changeCrosshair(changes: Partial<Crosshair>): void {
    setCrosshair(current => ({ ...current, ...changes }));
  }

  async function saveAndExit(): Promise<void> {
    const save = game
      ? games.saveProfile(game.id, { crosshair })
      : settings.saveCrosshair(crosshair);
    if (await save) {
      exitEditor();
    }
  }

  return (
    <StackScreen title={game ? `Crosshair · ${game.label}` : 'Crosshair'}>
      <View style={[styles.body, { paddingHorizontal: gutter }, isLandscape && styles.columns]}>
        <CrosshairPreview crosshair={crosshair} />
        <ScrollView
          style={layout.fill}
          contentContainerStyle={[layout.stack, styles.controls]}
          showsVerticalScrollIndicator={false}
        >
          <LookControls crosshair={crosshair} onChange={changeCrosshair} />
          <OffsetControls crosshair={crosshair} onChange={changeCrosshair} />
        </ScrollView>
      </View>
      <Footer>
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={exitEditor} />
          <Button label="Save" onPress={saveAndExit} />
        </ButtonRow>
      </Footer>
      {discardDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, rowGap: spacing.tiny, columnGap: spacing.gutter },
  columns: { flexDirection: 'row' },
  controls: { paddingBottom: spacing.gutter },
});
