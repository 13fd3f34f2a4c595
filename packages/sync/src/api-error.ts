import type { ErrorBody } from '@landslide/domain';

export type ApiFailure =
  /** No answer from our server: no link, a timeout, a captive portal or a proxy's own page. */
  | { kind: 'unreachable' }
  /** Our server answered 5xx, 408 or 429. */
  | { kind: 'later'; retryAfterMs: number | null; body: ErrorBody | null }
  | { kind: 'sign_in_required' }
  | { kind: 'refused'; status: number; body: ErrorBody };

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super('body' in failure && failure.body ? failure.body.message : failure.kind);
    this.name = 'ApiError';
  }
}
