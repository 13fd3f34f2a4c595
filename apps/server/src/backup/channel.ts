import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, get, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Db } from '../db/schema';
import { dumpDatabase } from './dump';

/** The dump holds the database's one connection, so a reader that stops is dropped. */
const STALL_MS = 30_000;

const addressFile = (dataDir: string) => join(dataDir, 'backup-address');

/**
 * Only one process can open the embedded database, so the server hands out its dump: on loopback, at a
 * secret address that is readable only by those who can read the data itself. Returns the closing function.
 */
export async function offerDumps(db: Db, dataDir: string): Promise<() => Promise<void>> {
  const secretPath = `/${randomUUID()}`;
  const server = createServer((request, response) => {
    if (request.url === secretPath) dumpDatabase(db, response).catch(() => response.destroy());
    else response.writeHead(404).end();
  }).setTimeout(STALL_MS);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await writeFile(addressFile(dataDir), `http://127.0.0.1:${port}${secretPath}`, { mode: 0o600 });
  return async () => {
    server.close().closeAllConnections();
    await rm(addressFile(dataDir), { force: true });
  };
}

/** The dump of the server that runs on `dataDir`, or null when none answers. */
export async function askForDump(dataDir: string): Promise<IncomingMessage | null> {
  try {
    const request = get(await readFile(addressFile(dataDir), 'utf8'), { agent: false });
    const [reply] = (await once(request, 'response')) as [IncomingMessage];
    return reply.statusCode === 200 ? reply : null;
  } catch {
    return null;
  }
}
