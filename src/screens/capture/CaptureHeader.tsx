import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { spacing } from '../../constants/theme';
import { useStores } from '../../hooks/useStores';
import { isRecordingStatus } from '../../types/capture';
import { CaptureButtons } from './CaptureButtons';
import { RecordingCard } from './RecordingCard';
import { RecordingOptionsCard } from './RecordingOptionsCard';

const KIND_SEGMENTS = [
  { value: null, label: 'All' },
  { value: 'video', label: 'Videos' },
  { value: 'screenshot', label: 'Screenshots' },
] as const;

export function CaptureHeader(): ReactNode {
  const { capture } = useStores();
  const isRecording = useStore(capture.state, state => isRecordingStatus(state.status));
  const interruptionText = useStore(capture.state, state => state.interruptionText);
  return (
    <View style={layout.stack}>
      <TabHeader title="Capture" />
      <CaptureButtons />
      {!isRecording && interruptionText !== null && (
        <Notice
          text={interruptionText}
          action={{ label: 'OK', onPress: () => capture.dismissInterruption() }}
        />
      )}
      {isRecording ? <RecordingCard /> : <RecordingOptionsCard />}
      <KindFilter />
    </View>
  );
}

function KindFilter(): ReactNode {
  const { gallery } = useStores();
  const kind = useStore(gallery.state, state => state.kind);
  const hasCaptures = useStore(gallery.state, state => state.captures.length > 0);
  if (kind === null && !hasCaptures) {
    return null;
  }
  return (
    <View style={[layout.row, styles.filter]}>
      <AppText role="heading" variant="title">
        Gallery
      </AppText>
      <SegmentedControl
        label="Show"
        segments={KIND_SEGMENTS}
        value={kind}
        onChange={newKind => gallery.filterByKind(newKind)}
        minWidth={208}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { flexWrap: 'wrap', columnGap: 36, paddingTop: spacing.medium },
});
