import * as z from 'zod/mini';
import { dateTimeSchema } from './primitives';

export const logEntrySchema = z.object({
  id: z.int(),
  createdAt: dateTimeSchema,
  message: z.string(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;
