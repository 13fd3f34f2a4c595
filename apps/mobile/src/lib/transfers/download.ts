import { readReply } from '@landslide/sync';
import { fetch } from 'expo/fetch';
import { z } from 'zod';
import { client } from '../client';
import { handOver } from './hand-over';
import { addressOf, type Route, TRANSFER_TIMEOUT_MS, unreachable } from './route';

/** Fetches a signed-in route and hands the file over once it is whole. Rejects with an `ApiError`. */
export async function download(request: Route & { fileName: string; mimeType: string }): Promise<void> {
  const response = await fetch(addressOf(request), {
    headers: { Authorization: await client.authorization() },
    signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS),
  }).catch(unreachable);
  if (!response.ok) {
    const text = await response.text().catch(unreachable);
    return readReply({ status: response.status, retryAfter: null, text }, z.never(), Date.now());
  }
  const bytes = new Uint8Array(await response.arrayBuffer().catch(unreachable));
  await handOver(bytes, request.fileName, request.mimeType);
}
