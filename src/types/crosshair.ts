import * as v from 'valibot';
import {
  CROSSHAIR_OFFSET_RANGE,
  CROSSHAIR_OPACITY_RANGE,
  CROSSHAIR_SIZE_RANGE,
} from '../constants/limits';
import { colorSchema, createRangeSchema } from './primitives';

export const CROSSHAIR_STYLES = ['dot', 'cross', 'circle', 'crossDot'] as const;
export type CrosshairStyle = (typeof CROSSHAIR_STYLES)[number];

const opacitySchema = createRangeSchema(CROSSHAIR_OPACITY_RANGE);
const offsetSchema = createRangeSchema(CROSSHAIR_OFFSET_RANGE);

export const crosshairSchema = v.object({
  style: v.fallback(v.picklist(CROSSHAIR_STYLES), 'cross'),
  color: v.fallback(colorSchema, '#2ed373'),
  sizeDp: v.fallback(createRangeSchema(CROSSHAIR_SIZE_RANGE), 24),
  opacity: v.fallback(opacitySchema, 100),
  offsetX: v.fallback(offsetSchema, 0),
  offsetY: v.fallback(offsetSchema, 0),
});
export type Crosshair = v.InferOutput<typeof crosshairSchema>;

export const DEFAULT_CROSSHAIR: Crosshair = v.parse(crosshairSchema, {});

/** Lengths are dp from the reticle's center. Lines have round caps. */
const crosshairShapeSchema = v.variant('type', [
  v.object({ type: v.literal('disc'), radius: v.number(), color: colorSchema }),
  v.object({
    type: v.literal('ring'),
    radius: v.number(),
    strokeWidth: v.number(),
    color: colorSchema,
  }),
  v.object({
    type: v.literal('line'),
    x1: v.number(),
    y1: v.number(),
    x2: v.number(),
    y2: v.number(),
    strokeWidth: v.number(),
    color: colorSchema,
  }),
]);
export type CrosshairShape = v.InferOutput<typeof crosshairShapeSchema>;

/** `shapes` are painted in order, and `opacity` applies to them as one group. */
export const crosshairDrawingSchema = v.object({
  shapes: v.array(crosshairShapeSchema),
  opacity: opacitySchema,
  offsetX: offsetSchema,
  offsetY: offsetSchema,
});
export type CrosshairDrawing = v.InferOutput<typeof crosshairDrawingSchema>;
