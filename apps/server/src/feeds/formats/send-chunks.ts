import { Socket } from 'node:net';
import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { startedStream } from './started-stream';
import type { Chunks } from './table';

/** Streams at the client's pace, and stops reading the database when the client goes. */
export async function sendChunks(
  reply: FastifyReply,
  mediaType: string,
  chunks: Chunks,
): Promise<FastifyReply> {
  // Fastify would answer HEAD by writing the whole file and throwing it away.
  const stream = reply.request.method === 'HEAD' ? Readable.from([]) : await startedStream(chunks);
  stream.on('error', (err) => {
    const { socket } = reply.raw;
    if (!(socket instanceof Socket) || socket.destroyed) return;
    reply.log.error({ err }, 'A feed failed midway');
    // To a proxy that speaks HTTP/1.0, an ordinary close would mean that the file is whole.
    socket.resetAndDestroy();
  });
  return reply.type(mediaType).send(stream);
}
