import type { Crosshair, CrosshairDrawing, CrosshairShape } from '../types/crosshair';

const OUTLINE_COLOR = '#000000';
const OUTLINE_DP = 0.5;
const ARM_DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

/** The shapes for both the editor's preview and the HUD. The colored part spans `sizeDp`. */
export function buildCrosshairDrawing(crosshair: Crosshair): CrosshairDrawing {
  const { opacity, offsetX, offsetY } = crosshair;
  const shapes = buildShapes(crosshair);
  return { shapes: [...shapes.map(buildOutline), ...shapes], opacity, offsetX, offsetY };
}

function buildShapes({ style, sizeDp, color }: Crosshair): CrosshairShape[] {
  const strokeWidth = Math.min(3, Math.max(1, sizeDp / 12));
  const radius = (sizeDp - strokeWidth) / 2;

  function buildArms(innerRadius: number): CrosshairShape[] {
    return ARM_DIRECTIONS.map(([x, y]) => ({
      type: 'line',
      x1: x * innerRadius,
      y1: y * innerRadius,
      x2: x * radius,
      y2: y * radius,
      strokeWidth,
      color,
    }));
  }

  switch (style) {
    case 'dot':
      return [{ type: 'disc', radius: sizeDp / 2, color }];
    case 'circle':
      return [{ type: 'ring', radius, strokeWidth, color }];
    case 'cross':
      return buildArms(0);
    case 'crossDot':
      return [...buildArms(radius * 0.55), { type: 'disc', radius: strokeWidth * 0.9, color }];
  }
}

/** A dark outline keeps the reticle visible over a scene of its own color. */
function buildOutline(shape: CrosshairShape): CrosshairShape {
  return shape.type === 'disc'
    ? { ...shape, color: OUTLINE_COLOR, radius: shape.radius + OUTLINE_DP }
    : { ...shape, color: OUTLINE_COLOR, strokeWidth: shape.strokeWidth + 2 * OUTLINE_DP };
}
