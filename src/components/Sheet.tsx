import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { colors, motion, radii, sizes, spacing } from '../constants/theme';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { layout } from './layoutStyles';
import { useHideScreens } from './SheetHost';

interface SheetProps extends PropsWithChildren {
  label: string;
  /** Called on Back, on a press outside and after a swipe down. */
  onClose: () => void;
  /** Set to false when `onClose` may keep the sheet open. */
  closesOnSwipe?: boolean;
  /** Hides the sheet from screen readers while a dialog is above it. */
  isCovered?: boolean;
}

/** A bottom sheet that is open while it is mounted. Its children have no navigation context. */
export function Sheet({
  label,
  onClose,
  closesOnSwipe = true,
  isCovered,
  children,
}: SheetProps): ReactNode {
  const { insets, gutter } = useScreenLayout();
  useHideScreens();

  const handleBack = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-hidden={isCovered}
        aria-label={label}
        entering={FadeIn.duration(motion.fadeMs)}
        exiting={FadeOut.duration(motion.fadeMs)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable role="button" aria-label="Close sheet" onPress={onClose} style={styles.scrim} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + sizes.touchTarget}
          enablePanDownToClose={closesOnSwipe}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                layout.stack,
                { paddingHorizontal: gutter, paddingBottom: insets.bottom + spacing.gutter },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

// The library's own background and handle each announce themselves as a slider.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 12,
    marginBottom: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
