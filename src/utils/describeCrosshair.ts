import { CROSSHAIR_STYLE_INFO, CROSSHAIR_SWATCHES } from '../constants/crosshairOptions';
import type { Crosshair } from '../types/crosshair';

/** "Red circle · 24 dp" */
export function describeCrosshair({ style, color, sizeDp }: Crosshair): string {
  const colorName = CROSSHAIR_SWATCHES.find(swatch => swatch.color === color)?.label ?? 'Custom';
  return `${colorName} ${CROSSHAIR_STYLE_INFO[style].label.toLowerCase()} · ${sizeDp} dp`;
}
