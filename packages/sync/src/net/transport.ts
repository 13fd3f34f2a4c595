import { LIMITS } from '@landslide/domain';
import { ApiError } from '../api-error';
import type { ApiCall } from '../field-client';
import type { HttpReply, HttpRequest, Ports } from '../ports';
import { classifyReply } from './read-reply';

export interface Exchange<Reply> extends ApiCall<Reply> {
  jpeg?: Uint8Array;
  timeoutMs?: number;
}

function toRequest(serverUrl: string, call: Exchange<unknown>, accessToken: string | null): HttpRequest {
  const query = Object.entries(call.query ?? {}).map((pair) => pair.map(encodeURIComponent).join('='));
  const request: HttpRequest = {
    method: call.method ?? 'GET',
    url: serverUrl + call.path + (query.length > 0 ? `?${query.join('&')}` : ''),
    headers: accessToken === null ? {} : { authorization: `Bearer ${accessToken}` },
  };
  if (call.jpeg) return { ...request, body: { jpeg: call.jpeg } };
  if (call.body === undefined) return request;
  const headers = { ...request.headers, 'content-type': 'application/json' };
  return { ...request, headers, body: JSON.stringify(call.body) };
}

/** Sends one request under a timeout that runs until the whole reply is read. */
export function createTransport({ serverUrl, http, clock }: Ports, onAnswer: (elapsedMs: number) => void) {
  const underWay = new Set<() => void>();
  let isClosed = false;

  function exchange(request: HttpRequest, timeoutMs: number): Promise<HttpReply | null> {
    return new Promise((resolve) => {
      const sent = http(request);
      const finish = (reply: HttpReply | null) => {
        cancelTimer();
        underWay.delete(giveUp);
        resolve(reply);
      };
      const giveUp = () => {
        finish(null);
        sent.abort();
      };
      const cancelTimer = clock.after(timeoutMs, giveUp);
      underWay.add(giveUp);
      sent.reply.then(finish, () => finish(null));
    });
  }

  return {
    async send<Reply>(call: Exchange<Reply>, accessToken: string | null = null): Promise<Reply> {
      const startMs = clock.now();
      const request = toRequest(serverUrl, call, accessToken);
      const reply = isClosed ? null : await exchange(request, call.timeoutMs ?? LIMITS.requestTimeoutMs);
      if (!reply) throw new ApiError({ kind: 'unreachable' });

      const outcome = classifyReply(reply, call.reply, clock.now());
      if ('value' in outcome || outcome.kind !== 'unreachable') onAnswer(clock.now() - startMs);
      if ('value' in outcome) return outcome.value;
      throw new ApiError(outcome);
    },
    isClosed: () => isClosed,
    /** Ends the requests under way and refuses new ones. */
    close(): void {
      isClosed = true;
      for (const giveUp of underWay) giveUp();
    },
  };
}

export type Transport = ReturnType<typeof createTransport>;
