import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { CROSSHAIR_SIZE_RANGE, PASS_THROUGH_ALPHA } from '../constants/limits';
import type { CrosshairDrawing, CrosshairShape } from '../types/crosshair';
import { layout } from './layoutStyles';

/** The largest reticle with its outline. */
const CANVAS_SIZE = CROSSHAIR_SIZE_RANGE.max + 4;

interface CrosshairViewProps {
  drawing: CrosshairDrawing;
  /** Shrinks the offset, for a preview that is smaller than the screen. */
  offsetScale?: number;
}

/** Draws the reticle at the center of its parent and takes no touches. */
export function CrosshairView({ drawing, offsetScale = 1 }: CrosshairViewProps): ReactNode {
  const transform = [
    { translateX: drawing.offsetX * offsetScale },
    { translateY: drawing.offsetY * offsetScale },
  ];
  return (
    <View aria-hidden style={[layout.decoration, layout.center]}>
      <View testID="crosshair" style={{ transform }}>
        <Svg
          width={CANVAS_SIZE}
          height={CANVAS_SIZE}
          viewBox={`${-CANVAS_SIZE / 2} ${-CANVAS_SIZE / 2} ${CANVAS_SIZE} ${CANVAS_SIZE}`}
        >
          <G opacity={(drawing.opacity / 100) * PASS_THROUGH_ALPHA}>
            {drawing.shapes.map(renderShape)}
          </G>
        </Svg>
      </View>
    </View>
  );
}

function renderShape(shape: CrosshairShape, index: number): ReactNode {
  switch (shape.type) {
    case 'disc':
      return <Circle key={index} r={shape.radius} fill={shape.color} />;
    case 'ring':
      return (
        <Circle
          key={index}
          r={shape.radius}
          fill="none"
          stroke={shape.color}
          strokeWidth={shape.strokeWidth}
        />
      );
    case 'line': {
      const { x1, y1, x2, y2, strokeWidth, color } = shape;
      return (
        <Line
          key={index}
          {...{ x1, y1, x2, y2, strokeWidth }}
          stroke={color}
          strokeLinecap="round"
        />
      );
    }
  }
}
