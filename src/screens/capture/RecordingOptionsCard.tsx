import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ToggleRow } from '../../components/ToggleRow';
import { spacing } from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';

const RESOLUTIONS = [
  { value: 'native', label: 'Native' },
  { value: '720p', label: '720p' },
  { value: '480p', label: '480p' },
] as const;

const FRAME_RATES = [
  { value: 30, label: '30 fps' },
  { value: 60, label: '60 fps' },
] as const;

const ORIENTATIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'landscape', label: 'Landscape' },
  { value: 'portrait', label: 'Portrait' },
] as const;

export function RecordingOptionsCard(): ReactNode {
  const { settings } = useStores();
  const [options] = useSetting('recordingOptions');
  return (
    <Card>
      <View style={styles.segments}>
        <SegmentedControl
          label="Resolution"
          segments={RESOLUTIONS}
          value={options.resolution}
          onChange={resolution => settings.saveRecordingOptions({ resolution })}
          minWidth={166}
        />
        <SegmentedControl
          label="Frame rate"
          segments={FRAME_RATES}
          value={options.fps}
          onChange={fps => settings.saveRecordingOptions({ fps })}
          minWidth={118}
        />
        <SegmentedControl
          label="Orientation"
          segments={ORIENTATIONS}
          value={options.orientation}
          onChange={orientation => settings.saveRecordingOptions({ orientation })}
          minWidth={206}
        />
      </View>
      <ToggleRow
        icon="volume-high"
        title="Game sound"
        isOn={options.gameAudio}
        onChange={gameAudio => settings.saveRecordingOptions({ gameAudio })}
      />
      <ToggleRow
        icon="microphone-outline"
        title="Microphone"
        description={options.mic ? 'Voice chat may not hear you while you record' : undefined}
        isOn={options.mic}
        onChange={mic => settings.saveRecordingOptions({ mic })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    marginHorizontal: -spacing.tiny,
    paddingTop: 6,
  },
});
