/** A failed call answers `{ "error": <key> }` with this status. */
export const FAILURE_STATUS = {
  malformed_symbol: 400,
  malformed_name: 400,
  unknown_symbol: 404,
  not_found: 404,
  source_failed: 502,
  source_unavailable: 503,
} as const;

export type Failure = keyof typeof FAILURE_STATUS;

export interface FailureReply {
  error: Failure;
}
