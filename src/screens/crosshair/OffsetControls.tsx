import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layoutStyles';
import { SectionLabel } from '../../components/SectionLabel';
import { SliderRow } from '../../components/SliderRow';
import { TextButton } from '../../components/TextButton';
import { CROSSHAIR_OFFSET_RANGE } from '../../constants/limits';
import { colors, radii, spacing } from '../../constants/theme';
import type { Crosshair } from '../../types/crosshair';

const AXES = [
  { axis: 'offsetX', label: 'Offset X' },
  { axis: 'offsetY', label: 'Offset Y' },
] as const;

const STEPS = [
  { direction: 'left', axis: 'offsetX', deltaDp: -1 },
  { direction: 'right', axis: 'offsetX', deltaDp: 1 },
  { direction: 'up', axis: 'offsetY', deltaDp: -1 },
  { direction: 'down', axis: 'offsetY', deltaDp: 1 },
] as const;

interface OffsetControlsProps {
  crosshair: Crosshair;
  onChange: (changes: Partial<Crosshair>) => void;
}

export function OffsetControls({ crosshair, onChange }: OffsetControlsProps): ReactNode {
  function setOffset(axis: 'offsetX' | 'offsetY', offsetDp: number): void {
    onChange({ [axis]: clamp(offsetDp, CROSSHAIR_OFFSET_RANGE.min, CROSSHAIR_OFFSET_RANGE.max) });
  }

  return (
    <View>
      <SectionLabel
        title="Position"
        trailing={
          <TextButton label="Recenter" onPress={() => onChange({ offsetX: 0, offsetY: 0 })} />
        }
      />
      <Card>
        {AXES.map(({ axis, label }) => (
          <SliderRow
            key={axis}
            label={label}
            value={crosshair[axis]}
            range={CROSSHAIR_OFFSET_RANGE}
            onDrag={offsetDp => setOffset(axis, offsetDp)}
            onCommit={offsetDp => setOffset(axis, offsetDp)}
          />
        ))}
        <View style={[layout.row, styles.steps]}>
          {STEPS.map(({ direction, axis, deltaDp }) => (
            <IconButton
              key={direction}
              icon={`chevron-${direction}`}
              label={`Move ${direction} 1 dp`}
              color="text"
              onPress={() => setOffset(axis, crosshair[axis] + deltaDp)}
              style={styles.step}
            />
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { paddingTop: spacing.tiny, paddingBottom: spacing.medium },
  step: { flexGrow: 1, borderRadius: radii.control, backgroundColor: colors.control },
});
