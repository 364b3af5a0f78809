import { type ReactNode, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Badge } from '../../components/Badge';
import { Bubble } from '../../components/Bubble';
import { layout } from '../../components/layoutStyles';
import { Scenery } from '../../components/Scenery';
import { motion, sizes, spacing } from '../../constants/theme';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';

const PREVIEW_HEIGHT = 160;

interface BubblePreviewProps {
  size: number;
  opacityPercent: number;
}

/** Dragging the bubble here sets where it starts over a game. */
export function BubblePreview({ size, opacityPercent }: BubblePreviewProps): ReactNode {
  const { settings } = useStores();
  const [storedX] = useSetting('bubbleX');
  const [storedY] = useSetting('bubbleY');
  const xPercent = useSharedValue(storedX);
  const yPercent = useSharedValue(storedY);
  const occupiedSize = Math.max(size, sizes.touchTarget) + 2 * spacing.small;
  const travelX = useScreenLayout().contentWidth - occupiedSize;
  const travelY = PREVIEW_HEIGHT - occupiedSize;

  const moveBubble = useCallback(
    (x: number, y: number) => {
      xPercent.set(withSpring(x, motion.spring));
      yPercent.set(withSpring(y, motion.spring));
    },
    [xPercent, yPercent],
  );
  useEffect(() => moveBubble(storedX, storedY), [moveBubble, storedX, storedY]);

  async function snapAndSave(x: number, y: number): Promise<void> {
    await settings.saveSettings({ bubbleX: x < 50 ? 0 : 100, bubbleY: Math.round(y) });
    const { bubbleX, bubbleY } = settings.getSettings();
    moveBubble(bubbleX, bubbleY);
  }

  const drag = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      xPercent.set(clamp(xPercent.get() + (changeX / travelX) * 100, 0, 100));
      yPercent.set(clamp(yPercent.get() + (changeY / travelY) * 100, 0, 100));
    })
    .onEnd(() => scheduleOnRN(snapAndSave, xPercent.get(), yPercent.get()));

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (xPercent.get() / 100) * travelX },
      { translateY: (yPercent.get() / 100) * travelY },
    ],
  }));

  return (
    <View style={styles.preview}>
      <Scenery />
      <Badge icon="cursor-move" text="Drag the bubble" />
      <GestureDetector gesture={drag}>
        <Animated.View
          accessible
          role="button"
          aria-label={`Bubble on the ${storedX < 50 ? 'left' : 'right'} edge`}
          accessibilityActions={[{ name: 'activate', label: 'Move to the other edge' }]}
          onAccessibilityAction={() => snapAndSave(100 - storedX, storedY)}
          style={[layout.center, styles.target, positionStyle]}
        >
          <Bubble size={size} opacityPercent={opacityPercent} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, padding: spacing.small },
  target: { alignSelf: 'flex-start', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
