import { errorBodySchema, HOUR_MS } from '@landslide/domain';
import type { z } from 'zod';
import { ApiError, type ApiFailure } from '../api-error';
import { parseJson } from '../parse-json';
import type { HttpReply } from '../ports';

/** `Retry-After` is seconds or a date. The bound keeps a wrong clock from stopping the outbox. */
function retryAfterMs(header: string | null, nowMs: number): number | null {
  if (!header) return null;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowMs;
  return delayMs > 0 ? Math.min(delayMs, HOUR_MS) : null;
}

/** Only our own JSON counts as an answer: a portal's 200 or a proxy's 404 says nothing about a report. */
export function classifyReply<Value>(
  { status, retryAfter, text }: HttpReply,
  schema: z.ZodType<Value>,
  nowMs: number,
): { value: Value } | ApiFailure {
  if (status >= 200 && status < 300) return parseJson(schema, text) ?? { kind: 'unreachable' };

  const body = parseJson(errorBodySchema, text)?.value ?? null;
  const later = { kind: 'later', retryAfterMs: retryAfterMs(retryAfter, nowMs), body } as const;
  if (status === 408 || status === 429) return later;
  if (!body) return { kind: 'unreachable' };
  if (status >= 500) return { ...later, isServerError: true };
  return status === 401 ? { kind: 'sign_in_required' } : { kind: 'refused', status, body };
}

/** For a transfer that the app makes itself. Throws an `ApiError` unless the reply is a success. */
export function readReply<Value>(reply: HttpReply, schema: z.ZodType<Value>, nowMs: number): Value {
  const outcome = classifyReply(reply, schema, nowMs);
  if ('value' in outcome) return outcome.value;
  throw new ApiError(outcome);
}
