import * as v from 'valibot';
import { PERCENT_RANGE, type Range } from '../constants/limits';

export const integerSchema = v.pipe(v.number(), v.safeInteger());

export function createRangeSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(integerSchema, v.minValue(min), v.maxValue(max));
}

export const percentSchema = createRangeSchema(PERCENT_RANGE);
export const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));
export const dateTimeSchema = v.pipe(v.string(), v.isoTimestamp());
export const ipv4Schema = v.pipe(v.string(), v.ipv4());

/** SQLite stores a boolean as 0 or 1. */
export const flagSchema = v.pipe(
  v.picklist([0, 1]),
  v.transform(value => value === 1),
);
