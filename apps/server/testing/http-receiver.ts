import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

type Answer = (response: ServerResponse, body: string, request: IncomingMessage) => void;

/** A loopback server for one test, which keeps what it is sent. Replace `answer` to change its behaviour. */
export async function httpReceiver(answer: Answer = (response) => response.end()) {
  const requests: { url?: string; headers: IncomingMessage['headers']; body: string }[] = [];
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    if (body === null) return;
    requests.push({ url: request.url, headers: request.headers, body });
    receiver.answer(response, body, request);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => void server.close().closeAllConnections();
  onTestFinished(close);
  const receiver = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    answer,
    close,
  };
  return receiver;
}
