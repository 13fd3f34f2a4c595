import { fetch } from 'expo/fetch';
import { client } from '../client';
import { handOver } from './hand-over';
import { addressOf, refusal, type Route, TRANSFER_TIMEOUT_MS, unreachable } from './route';

/** Fetches a signed-in route and hands the file over once it is whole. Rejects with an `ApiError`. */
export async function download(request: Route & { fileName: string; mimeType: string }): Promise<void> {
  const response = await fetch(addressOf(request), {
    headers: { Authorization: await client.authorization() },
    signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS),
  }).catch(unreachable);
  if (!response.ok) throw refusal(response.status, await response.text().catch(unreachable));
  const bytes = new Uint8Array(await response.arrayBuffer().catch(unreachable));
  await handOver(bytes, request.fileName, request.mimeType);
}
