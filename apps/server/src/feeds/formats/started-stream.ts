import { once } from 'node:events';
import { Readable } from 'node:stream';
import type { Chunks } from './table';

/** A stream that already holds its first chunk. Rejects if writing fails before that. */
export async function startedStream(chunks: Chunks): Promise<Readable> {
  const stream = Readable.from(chunks, { objectMode: false });
  await once(stream, 'readable');
  return stream;
}
