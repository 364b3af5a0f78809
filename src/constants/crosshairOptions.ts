import type { CrosshairStyle } from '../types/crosshair';
import type { IconName } from '../types/iconName';

export const CROSSHAIR_STYLE_INFO: Record<CrosshairStyle, { label: string; icon: IconName }> = {
  dot: { label: 'Dot', icon: 'circle-medium' },
  cross: { label: 'Cross', icon: 'plus' },
  circle: { label: 'Circle', icon: 'circle-outline' },
  crossDot: { label: 'Cross-dot', icon: 'crosshairs-gps' },
};

export const CROSSHAIR_SWATCHES = [
  { label: 'Red', color: '#ff453a' },
  { label: 'Orange', color: '#ff9f0a' },
  { label: 'Yellow', color: '#ffd60a' },
  { label: 'Green', color: '#2ed373' },
  { label: 'Cyan', color: '#40e0ff' },
  { label: 'Blue', color: '#0a84ff' },
  { label: 'Pink', color: '#ff4fd8' },
  { label: 'White', color: '#ffffff' },
] as const;
