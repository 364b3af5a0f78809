import fc from 'fast-check';
import * as v from 'valibot';
import { assertProperty } from '../../test/assertProperty';
import {
  CROSSHAIR_OFFSET_RANGE,
  CROSSHAIR_OPACITY_RANGE,
  CROSSHAIR_SIZE_RANGE,
} from '../constants/limits';
import { CROSSHAIR_STYLES, crosshairDrawingSchema, DEFAULT_CROSSHAIR } from '../types/crosshair';
import { buildCrosshairDrawing } from './buildCrosshairDrawing';

const { color } = DEFAULT_CROSSHAIR;

const crosshairs = fc.record({
  style: fc.constantFrom(...CROSSHAIR_STYLES),
  color: fc.constant(color),
  sizeDp: fc.integer(CROSSHAIR_SIZE_RANGE),
  opacity: fc.integer(CROSSHAIR_OPACITY_RANGE),
  offsetX: fc.integer(CROSSHAIR_OFFSET_RANGE),
  offsetY: fc.integer(CROSSHAIR_OFFSET_RANGE),
});

function listColoredShapes(crosshair) {
  return buildCrosshairDrawing(crosshair).shapes.filter(shape => shape.color === color);
}

function getOuterRadius({ radius, x2, y2, strokeWidth = 0 }) {
  return (radius ?? Math.hypot(x2, y2)) + strokeWidth / 2;
}

test.each([
  ['dot', ['disc']],
  ['circle', ['ring']],
  ['cross', ['line', 'line', 'line', 'line']],
  ['crossDot', ['line', 'line', 'line', 'line', 'disc']],
])('style %s consists of %j', (style, expectedTypes) => {
  expect(listColoredShapes({ ...DEFAULT_CROSSHAIR, style }).map(shape => shape.type)).toEqual(
    expectedTypes,
  );
});

test('the colored part spans sizeDp', () => {
  assertProperty(crosshairs, crosshair => {
    const outerRadius = Math.max(...listColoredShapes(crosshair).map(getOuterRadius));
    expect(2 * outerRadius).toBeCloseTo(crosshair.sizeDp);
  });
});

test('the arms of a cross-dot never touch its dot', () => {
  assertProperty(crosshairs, crosshair => {
    const shapes = listColoredShapes({ ...crosshair, style: 'crossDot' });
    const [{ x1, y1, strokeWidth }] = shapes;
    expect(Math.hypot(x1, y1) - strokeWidth / 2).toBeGreaterThan(shapes.at(-1).radius);
  });
});

test('a wider black outline is painted before the colored shape', () => {
  assertProperty(crosshairs, crosshair => {
    const [outline] = buildCrosshairDrawing(crosshair).shapes;
    const [shape] = listColoredShapes(crosshair);
    expect(outline.color).toBe('#000000');
    expect(getOuterRadius(outline)).toBeGreaterThan(getOuterRadius(shape));
  });
});

test('every drawing is a valid native payload with the opacity and offset of its crosshair', () => {
  assertProperty(crosshairs, crosshair => {
    const { opacity, offsetX, offsetY } = crosshair;
    const payload = v.parse(crosshairDrawingSchema, buildCrosshairDrawing(crosshair));
    expect(payload).toMatchObject({ opacity, offsetX, offsetY });
  });
});
