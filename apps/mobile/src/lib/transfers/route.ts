import { errorBodySchema } from '@landslide/domain';
import { ApiError } from '@landslide/sync';
import { settings } from '../settings';

/** Exports and boundary files are far larger than what the usual timeout allows for. */
export const TRANSFER_TIMEOUT_MS = 10 * 60_000;

export interface Route {
  path: string;
  query?: Record<string, string>;
}

export function addressOf({ path, query }: Route): string {
  const search = new URLSearchParams(query).toString();
  return settings.serverUrl + path + (search && `?${search}`);
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function unreachable(): never {
  throw new ApiError({ kind: 'unreachable' });
}

export function refusal(status: number, text: string): ApiError {
  const body = errorBodySchema.safeParse(parseJson(text)).data;
  if (!body) return new ApiError({ kind: 'unreachable' });
  if (status === 401) return new ApiError({ kind: 'sign_in_required' });
  if (status >= 500 || status === 429) return new ApiError({ kind: 'later', retryAfterMs: null, body });
  return new ApiError({ kind: 'refused', status, body });
}
