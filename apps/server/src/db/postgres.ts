import pg from 'pg';
import { kyselyOver } from './connect';
import { PARSERS } from './parsers';
import { preparedName } from './prepared';
import type { Db } from './schema';

const CONNECT_TIMEOUT_MS = 10_000;

export function openPostgres(url: string, connections: number): Db {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(oid), parse);

  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    types,
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
  });
  // A broken connection fails its own query and is replaced. Unheard, the event would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  return kyselyOver({
    async connect() {
      const client = await pool.connect();
      return {
        // The driver's own promise keeps each result's rows alive long enough to slow garbage collection.
        query: (text, values) =>
          new Promise((resolve, reject) => {
            client.query({ text, values, name: preparedName(text) }, (error: Error | null, result) =>
              error ? reject(error) : resolve(result),
            );
          }),
        release: (isBroken) => {
          client.release(isBroken);
        },
      };
    },
    end: () => pool.end(),
  });
}
