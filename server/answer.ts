import { type Failure, FAILURE_STATUS, type FailureReply } from '@contract/failures';

/** A reply ready to send, so that a cache hit serialises nothing. */
export interface Answer {
  status: number;
  json: string;
  /** Epoch milliseconds; 0 for an answer that must not be reused. */
  freshUntil: number;
  retryAfterMs?: number;
}

export const failureAnswer = (error: Failure, freshUntil = 0): Answer => ({
  status: FAILURE_STATUS[error],
  json: JSON.stringify({ error } satisfies FailureReply),
  freshUntil,
});

export function headersOf({ json, freshUntil, retryAfterMs }: Answer, now: number): Record<string, string> {
  const seconds = Math.ceil((freshUntil - now) / 1000);
  return {
    'Content-Type': 'application/json',
    'Content-Length': String(Buffer.byteLength(json)),
    'Cache-Control': seconds > 0 ? `public, max-age=${seconds}` : 'no-store',
    'Access-Control-Allow-Origin': '*',
    ...(retryAfterMs !== undefined && {
      'Retry-After': String(Math.ceil(retryAfterMs / 1000)),
      'Access-Control-Expose-Headers': 'Retry-After',
    }),
  };
}
