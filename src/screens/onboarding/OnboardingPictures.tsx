import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Bubble } from '../../components/Bubble';
import { CrosshairView } from '../../components/CrosshairView';
import { Glow } from '../../components/Glow';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { Scenery } from '../../components/Scenery';
import { ILLUSTRATION_COLORS } from '../../constants/scenery';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { DEFAULT_CROSSHAIR } from '../../types/crosshair';
import type { IconName } from '../../types/iconName';
import { buildCrosshairDrawing } from '../../utils/buildCrosshairDrawing';

const GAME_ICONS: IconName[] = ['sword-cross', 'car-sports', 'castle', 'sprout'];
const CROSSHAIR = buildCrosshairDrawing({
  ...DEFAULT_CROSSHAIR,
  style: 'crossDot',
  color: colors.text,
  sizeDp: 34,
});

export function LauncherPicture(): ReactNode {
  return (
    <View style={[layout.decoration, layout.row, layout.center, styles.backdrop]}>
      <Glow color={colors.accent} opacity={0.35} origin="center" />
      {GAME_ICONS.map((icon, index) => (
        <View
          key={icon}
          style={[layout.center, styles.game, { backgroundColor: ILLUSTRATION_COLORS[index] }]}
        >
          <Glow color={colors.text} opacity={0.45} origin="topLeft" />
          <Icon name={icon} color="text" size={28} />
        </View>
      ))}
    </View>
  );
}

export function GameModePicture(): ReactNode {
  return (
    <>
      <Scenery />
      <CrosshairView drawing={CROSSHAIR} />
      <View style={styles.bubble}>
        <Bubble size={sizes.smallIcon} />
      </View>
    </>
  );
}

export function CapturePicture(): ReactNode {
  return (
    <View style={[layout.decoration, layout.center]}>
      <Scenery palette="sunset" />
      <Icon name="scan-helper" color="text" size={44} />
      <Badge icon="record" iconColor="error" text="REC" />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.accentFill },
  game: { width: '18%', aspectRatio: 1, borderRadius: radii.control, overflow: 'hidden' },
  bubble: { position: 'absolute', left: spacing.large, top: spacing.gutter },
});
