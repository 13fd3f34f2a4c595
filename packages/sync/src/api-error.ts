import type { ErrorBody } from '@landslide/domain';

export type ApiFailure =
  /** No answer from our server: no link, a timeout, a captive portal or a proxy's own page. */
  | { kind: 'unreachable' }
  /** Our server answered 5xx, someone answered 408 or 429, or the vault is locked. */
  | { kind: 'later'; retryAfterMs: number | null; body: ErrorBody | null; isServerError?: boolean }
  | { kind: 'sign_in_required' }
  | { kind: 'refused'; status: number; body: ErrorBody };

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super('body' in failure && failure.body ? failure.body.message : failure.kind);
    this.name = 'ApiError';
  }
}

/** Anything other than an `ApiError` is thrown on. */
export function failureOf(error: unknown): ApiFailure {
  if (error instanceof ApiError) return error.failure;
  throw error;
}
