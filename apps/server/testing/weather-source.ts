import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DAY_MS, HOUR_MS } from '@landslide/domain';
import { onTestFinished } from 'vitest';

/** A body to send as JSON, text to send as it is, or a status to refuse with. */
type Answer = object | string | number;

/** A stand-in for an Open-Meteo server on loopback. Replace `answer` to change its behaviour. */
export async function weatherSource(answer: (url: URL) => Answer | Promise<Answer>) {
  const server = createServer(async (request, response) => {
    const url = new URL(request.url!, source.url);
    source.asked.push(url);
    const reply = await source.answer(url);
    if (typeof reply === 'number') response.writeHead(reply).end('{"error":true,"reason":"Refused"}');
    else response.end(typeof reply === 'string' ? reply : JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const source = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    asked: [] as URL[],
    answer,
  };
  return source;
}

/** Answers with every hour of the days asked for. `mmAt` takes the time at which an hour ends. */
export const hourlyRain = (mmAt: (endMs: number) => number | null) => (url: URL) => {
  const [startMs, lastDayMs] = ['start_date', 'end_date'].map((name) =>
    Date.parse(url.searchParams.get(name)!),
  );
  const length = (lastDayMs! + DAY_MS - startMs!) / HOUR_MS;
  const ends = Array.from({ length }, (_, hour) => startMs! + hour * HOUR_MS);
  return {
    utc_offset_seconds: 0,
    hourly_units: { time: 'unixtime', precipitation: 'mm' },
    hourly: { time: ends.map((ms) => ms / 1000), precipitation: ends.map(mmAt) },
  };
};
