import * as z from 'zod/mini';
import { captureKindSchema } from './capture';
import { dateTimeSchema } from './primitives';

export const captureFileSchema = z.object({
  id: z.string(),
  kind: captureKindSchema,
  uri: z.string(),
  createdAt: z.catch(z.nullable(dateTimeSchema), null),
  durationSec: z.catch(z.nullable(z.int()), null),
  sizeBytes: z.catch(z.nullable(z.int()), null),
  sessionId: z.catch(z.nullable(z.string()), null),
  /** Joined from the capture's session. */
  gameLabel: z.catch(z.nullable(z.string()), null),
});
export type CaptureFile = z.infer<typeof captureFileSchema>;
