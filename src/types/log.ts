import * as v from 'valibot';
import { dateTimeSchema, integerSchema } from './primitives';

export const logEntrySchema = v.object({
  id: integerSchema,
  createdAt: dateTimeSchema,
  message: v.string(),
});
export type LogEntry = v.InferOutput<typeof logEntrySchema>;
