import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CrosshairView } from '../../components/CrosshairView';
import { Scenery } from '../../components/Scenery';
import { CROSSHAIR_OFFSET_RANGE } from '../../constants/limits';
import { colors } from '../../constants/theme';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import type { Crosshair } from '../../types/crosshair';
import { buildCrosshairDrawing } from '../../utils/buildCrosshairDrawing';
import { describeCrosshair } from '../../utils/describeCrosshair';

interface CrosshairPreviewProps {
  crosshair: Crosshair;
}

/** The reticle has its real size. Its offset is scaled so that the whole range stays in view. */
export function CrosshairPreview({ crosshair }: CrosshairPreviewProps): ReactNode {
  const screen = useScreenLayout();
  const height = Math.round(screen.height * (screen.isLandscape ? 0.55 : 0.22));
  const offsetScale = (height - crosshair.sizeDp) / 2 / CROSSHAIR_OFFSET_RANGE.max;
  const isOffCenter = crosshair.offsetX !== 0 || crosshair.offsetY !== 0;
  return (
    <Card
      variant="hero"
      accessible
      role="img"
      aria-label={`Preview: ${describeCrosshair(crosshair)}`}
      style={[{ height }, screen.isLandscape && styles.column]}
    >
      <Scenery />
      {isOffCenter && (
        <>
          <View style={[styles.axis, styles.horizontalAxis]} />
          <View style={[styles.axis, styles.verticalAxis]} />
          <Badge icon="arrow-collapse" text="Offset scaled to fit" />
        </>
      )}
      <CrosshairView drawing={buildCrosshairDrawing(crosshair)} offsetScale={offsetScale} />
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { width: '42%' },
  axis: { position: 'absolute', backgroundColor: colors.text, opacity: 0.3 },
  horizontalAxis: { top: '50%', width: '100%', height: 1 },
  verticalAxis: { left: '50%', width: 1, height: '100%' },
});
