import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { SectionLabel } from '../../components/SectionLabel';
import { SliderRow } from '../../components/SliderRow';
import { SpringPressable } from '../../components/SpringPressable';
import { ToolTile } from '../../components/ToolTile';
import { CROSSHAIR_STYLE_INFO, CROSSHAIR_SWATCHES } from '../../constants/crosshairOptions';
import { CROSSHAIR_OPACITY_RANGE, CROSSHAIR_SIZE_RANGE } from '../../constants/limits';
import { motion, radii, sizes } from '../../constants/theme';
import { type Crosshair, CROSSHAIR_STYLES } from '../../types/crosshair';

interface LookControlsProps {
  crosshair: Crosshair;
  onChange: (changes: Partial<Crosshair>) => void;
}

export function LookControls({ crosshair, onChange }: LookControlsProps): ReactNode {
  const setSize = (sizeDp: number): void => onChange({ sizeDp });
  const setOpacity = (opacity: number): void => onChange({ opacity });
  return (
    <>
      <SectionLabel title="Style" />
      <Grid radioGroupLabel="Style">
        {CROSSHAIR_STYLES.map(style => (
          <ToolTile
            key={style}
            role="radio"
            {...CROSSHAIR_STYLE_INFO[style]}
            isOn={style === crosshair.style}
            onChange={() => onChange({ style })}
          />
        ))}
      </Grid>
      <SectionLabel title="Color" />
      <Grid radioGroupLabel="Color">
        {CROSSHAIR_SWATCHES.map(({ label, color }) => (
          <SpringPressable
            key={color}
            role="radio"
            label={label}
            aria-checked={color === crosshair.color}
            onPress={() => onChange({ color })}
            pressedScale={motion.tilePressScale}
            style={[
              layout.card,
              layout.center,
              styles.swatchTile,
              color === crosshair.color && layout.selected,
            ]}
          >
            <View style={[layout.center, styles.swatch, { backgroundColor: color }]}>
              {color === crosshair.color && <Icon name="check-bold" color="onAccent" size={16} />}
            </View>
          </SpringPressable>
        ))}
      </Grid>
      <Card>
        <SliderRow
          label="Size"
          unit=" dp"
          value={crosshair.sizeDp}
          range={CROSSHAIR_SIZE_RANGE}
          onDrag={setSize}
          onCommit={setSize}
        />
        <SliderRow
          label="Opacity"
          unit="%"
          value={crosshair.opacity}
          range={CROSSHAIR_OPACITY_RANGE}
          onDrag={setOpacity}
          onCommit={setOpacity}
        />
      </Card>
      <AppText variant="caption" color="textMuted">
        100% stays slightly see-through so taps reach the game.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  swatchTile: { height: sizes.touchTarget, paddingVertical: 0, borderRadius: radii.control },
  swatch: { width: 28, height: 28, borderRadius: radii.pill },
});
