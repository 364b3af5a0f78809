import * as v from 'valibot';

/** The `code` of a rejected service call. */
export const errorCodeSchema = v.picklist([
  'NOT_INSTALLED',
  'LAUNCH_FAILED',
  'VISIBILITY_DENIED',
  'UNSUPPORTED',
  'NEEDS_PERMISSION',
  'SERVICE_FAILED',
  'NO_SESSION',
  'VPN_DENIED',
  'PRIVATE_DNS_STRICT',
  'SERVER_UNREACHABLE',
  'OFFLINE',
  'CONSENT_DENIED',
  'CONSENT_TIMEOUT',
  'BUSY',
  'LOW_STORAGE',
  'ENCODER_FAILED',
  'CAPTURE_FAILED',
  'NOT_FOUND',
  'UNKNOWN',
]);
export type ErrorCode = v.InferOutput<typeof errorCodeSchema>;

const codedErrorSchema = v.object({ code: errorCodeSchema });

export function getErrorCode(error: unknown): ErrorCode {
  return v.is(codedErrorSchema, error) ? error.code : 'UNKNOWN';
}
