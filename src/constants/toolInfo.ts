import type { IconName } from '../types/iconName';
import type { ToolKey } from '../types/tools';

export const TOOL_INFO: Record<ToolKey, { label: string; icon: IconName }> = {
  brightness: { label: 'Brightness', icon: 'brightness-6' },
  brightnessLock: { label: 'Bright. Lock', icon: 'brightness-auto' },
  volume: { label: 'Volume', icon: 'volume-high' },
  meterInfo: { label: 'Meter Info', icon: 'speedometer' },
  gStats: { label: 'G-Stats', icon: 'chart-donut' },
  crosshair: { label: 'Crosshair', icon: 'crosshairs' },
  touchLock: { label: 'Touch Lock', icon: 'hand-back-right-off-outline' },
  rotationLock: { label: 'Rotation Lock', icon: 'screen-rotation-lock' },
  soundViz: { label: 'Sound Viz', icon: 'equalizer' },
  capture: { label: 'Capture', icon: 'record-circle-outline' },
  netOptimizer: { label: 'Net Optimizer', icon: 'dns-outline' },
  haptic: { label: 'Haptic', icon: 'vibrate' },
};
