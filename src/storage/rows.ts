import * as v from 'valibot';
import type { SqlRow, SqlValue } from '../services/DatabaseService';

/** Skips each row that `schema` rejects. The row stays in the database. */
export function parseRows<T>(schema: v.GenericSchema<unknown, T>, rows: SqlRow[]): T[] {
  return rows.flatMap(row => {
    const result = v.safeParse(schema, row);
    return result.success ? [result.output] : [];
  });
}

/** Returns null for corrupt JSON, which a record's schema replaces with its default. */
export function parseJsonColumn(value: unknown): unknown {
  try {
    return JSON.parse(String(value));
  } catch {
    return null;
  }
}

export function toSqlValue(value: SqlValue | boolean | object): SqlValue {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

export interface Page<T> {
  records: T[];
  hasMore: boolean;
}

/** `rows` must be the result of a query with `LIMIT limit + 1`. */
export function parsePage<T>(
  schema: v.GenericSchema<unknown, T>,
  rows: SqlRow[],
  limit: number,
): Page<T> {
  return { records: parseRows(schema, rows.slice(0, limit)), hasMore: rows.length > limit };
}
