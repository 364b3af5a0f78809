import * as z from 'zod/mini';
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

export const crosshairSchema = z.object({
  style: z.catch(z.enum(CROSSHAIR_STYLES), 'cross'),
  color: z.catch(colorSchema, '#2ed373'),
  sizeDp: z.catch(createRangeSchema(CROSSHAIR_SIZE_RANGE), 24),
  opacity: z.catch(opacitySchema, 100),
  offsetX: z.catch(offsetSchema, 0),
  offsetY: z.catch(offsetSchema, 0),
});
export type Crosshair = z.infer<typeof crosshairSchema>;

export const DEFAULT_CROSSHAIR: Crosshair = crosshairSchema.parse({});

/** Lengths are dp from the reticle's center. Lines have round caps. */
const crosshairShapeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('disc'), radius: z.number(), color: colorSchema }),
  z.object({
    type: z.literal('ring'),
    radius: z.number(),
    strokeWidth: z.number(),
    color: colorSchema,
  }),
  z.object({
    type: z.literal('line'),
    x1: z.number(),
    y1: z.number(),
    x2: z.number(),
    y2: z.number(),
    strokeWidth: z.number(),
    color: colorSchema,
  }),
]);
export type CrosshairShape = z.infer<typeof crosshairShapeSchema>;

/** `shapes` are painted in order, and `opacity` applies to them as one group. */
export const crosshairDrawingSchema = z.object({
  shapes: z.array(crosshairShapeSchema),
  opacity: opacitySchema,
  offsetX: offsetSchema,
  offsetY: offsetSchema,
});
export type CrosshairDrawing = z.infer<typeof crosshairDrawingSchema>;
