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

export function unreachable(): never {
  throw new ApiError({ kind: 'unreachable' });
}
