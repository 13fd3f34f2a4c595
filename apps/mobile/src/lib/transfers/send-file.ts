import { File } from 'expo-file-system';
import { TRANSFER_TIMEOUT_MS } from './route';

export interface FileRequest {
  method: 'PUT' | 'POST';
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  onProgress: (fraction: number) => void;
}

/** Sends a file as the whole body. `fetch` is no use here, as it reports no progress. */
export function sendFile(request: FileRequest): Promise<{ status: number; body: string }> {
  return new File(request.fileUri).upload(request.url, {
    httpMethod: request.method,
    headers: request.headers,
    // A background session waits for a network for days and never fails.
    sessionType: 'foreground',
    signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS),
    onProgress: ({ bytesSent, totalBytes }) => request.onProgress(bytesSent / Math.max(1, totalBytes)),
  });
}
