import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { SliderRow } from '../../components/SliderRow';
import { BUBBLE_OPACITY_RANGE, BUBBLE_SIZE_RANGE } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import { BubblePreview } from './BubblePreview';

export function BubbleSettings(): ReactNode {
  const [size, saveSize] = useSetting('bubbleSize');
  const [opacity, saveOpacity] = useSetting('bubbleOpacity');
  const [draft, setDraft] = useState<{ size?: number; opacity?: number }>({});
  const clearDraft = (): void => setDraft({});
  return (
    <Card variant="hero">
      <BubblePreview size={draft.size ?? size} opacityPercent={draft.opacity ?? opacity} />
      <View style={styles.sliders}>
        <SectionLabel title="Bubble" />
        <SliderRow
          label="Size"
          unit=" dp"
          value={size}
          range={BUBBLE_SIZE_RANGE}
          onDrag={value => setDraft({ size: value })}
          onCommit={value => saveSize(value).then(clearDraft)}
        />
        <SliderRow
          label="Opacity"
          unit="%"
          value={opacity}
          range={BUBBLE_OPACITY_RANGE}
          onDrag={value => setDraft({ opacity: value })}
          onCommit={value => saveOpacity(value).then(clearDraft)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sliders: { paddingHorizontal: spacing.large, paddingVertical: spacing.tiny },
});
