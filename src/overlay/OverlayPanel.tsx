import { type ReactNode, useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { layout } from '../components/layoutStyles';
import { paperTheme } from '../constants/paperTheme';
import { colors, radii, spacing } from '../constants/theme';
import { useGame } from '../hooks/useGame';
import { useRecordFlow } from '../hooks/useRecordFlow';
import { useResolvedProfile } from '../hooks/useResolvedProfile';
import { type SessionInfo, useSessionInfo } from '../hooks/useSessionInfo';
import { useSetting } from '../hooks/useSetting';
import { StoresContext, useStores } from '../hooks/useStores';
import type { Stores } from '../stores/createStores';
import type { PanelPlacement } from '../types/session';
import { AudioPrompt } from './AudioPrompt';
import { LevelControls } from './LevelControls';
import { PanelActions } from './PanelActions';
import { PanelHeader } from './PanelHeader';
import { PanelMessage } from './PanelMessage';
import { PanelTools } from './PanelTools';
import { StatsCard } from './StatsCard';

interface OverlayPanelProps extends PanelPlacement {
  stores: Stores;
}

/**
 * The React root of the panel window. It has no activity, so nothing under it may use Modal,
 * Alert, a text input, navigation or react-native-permissions.
 */
export function OverlayPanel({ stores, edge, orientation }: OverlayPanelProps): ReactNode {
  return (
    <StoresContext value={stores}>
      <ThemeProvider theme={paperTheme}>
        <LiveSessionPanel edge={edge} orientation={orientation} />
      </ThemeProvider>
    </StoresContext>
  );
}

function LiveSessionPanel(placement: PanelPlacement): ReactNode {
  const session = useSessionInfo();
  return session && <Panel session={session} {...placement} />;
}

function Panel({
  session,
  edge,
  orientation,
}: PanelPlacement & { session: SessionInfo }): ReactNode {
  const { panel } = useStores();
  const { tools } = useResolvedProfile(useGame(session.packageName));
  const [isStatsExpanded] = useSetting('showsStatsCard');
  const recordFlow = useRecordFlow('panel');
  const showsStats = tools.gStats && isStatsExpanded;
  const isLandscape = orientation === 'landscape';

  useEffect(() => {
    panel.refreshDeviceState();
    return () => panel.clearReadings();
  }, [panel]);

  useEffect(() => {
    panel.startSampling(showsStats);
  }, [panel, showsStats]);

  return (
    <View style={[styles.window, edge === 'right' && styles.rightEdge]}>
      {/* Kotlin sees only the taps outside the window; this takes those on its transparent part. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => panel.closePanel()}
        style={StyleSheet.absoluteFill}
      />
      <View role="dialog" aria-label="Game tools" style={styles.panel}>
        <PanelHeader session={session} />
        <ScrollView style={styles.scroller} contentContainerStyle={layout.stack}>
          {recordFlow.isAudioPromptOpen ? (
            <AudioPrompt onAnswer={recordFlow.answerAudioPrompt} />
          ) : (
            <>
              <LevelControls tools={tools} />
              <PanelTools sessionId={session.sessionId} tools={tools} />
              {showsStats && !isLandscape && <StatsCard />}
            </>
          )}
        </ScrollView>
        <PanelMessage />
        <PanelActions offersCapture={tools.capture} onRecord={recordFlow.requestRecording} />
      </View>
      {showsStats && isLandscape && (
        <ScrollView style={[styles.scroller, styles.statsColumn]}>
          <StatsCard />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    // Anchored to the top, so that no tile moves when G-Stats expands.
    alignItems: 'flex-start',
    gap: spacing.medium,
    padding: spacing.medium,
  },
  rightEdge: { flexDirection: 'row-reverse' },
  panel: {
    width: 368,
    flexShrink: 1,
    maxHeight: '100%',
    padding: 12,
    paddingTop: spacing.small,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.sheet,
  },
  scroller: { flexGrow: 0 },
  statsColumn: { width: 208, flexShrink: 0, maxHeight: '100%' },
});
