import * as z from 'zod/mini';
import { PERCENT_RANGE, type Range } from '../constants/limits';

export function createRangeSchema({ min, max }: Range): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(min), z.lte(max));
}

export const percentSchema = createRangeSchema(PERCENT_RANGE);
export const colorSchema = z.string().check(z.regex(/^#[0-9a-f]{6}$/i));
export const dateTimeSchema = z.iso.datetime();

/** SQLite stores a boolean as 0 or 1. */
export const flagSchema = z.pipe(
  z.literal([0, 1]),
  z.transform(value => value === 1),
);
