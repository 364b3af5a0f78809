import * as v from 'valibot';
import { captureKindSchema } from './capture';
import { dateTimeSchema, integerSchema } from './primitives';

export const captureFileSchema = v.object({
  id: v.string(),
  kind: captureKindSchema,
  uri: v.string(),
  createdAt: v.fallback(v.nullable(dateTimeSchema), null),
  durationSec: v.fallback(v.nullable(integerSchema), null),
  sizeBytes: v.fallback(v.nullable(integerSchema), null),
  sessionId: v.fallback(v.nullable(v.string()), null),
  /** Joined from the capture's session. */
  gameLabel: v.fallback(v.nullable(v.string()), null),
});
export type CaptureFile = v.InferOutput<typeof captureFileSchema>;
